import {assemble, disassemble} from 'es-hangul';

/**
 * Returns the value of a text field after each keystroke while `text` is typed
 * on a two-set Korean keyboard: 정보 gives ㅈ, 저, 정, 정ㅂ, 정보.
 */
export function listKeystrokes(text: string): string[] {
  const keys = [...disassemble(text)];
  return keys.map((_, index) => assemble(keys.slice(0, index + 1)));
}
