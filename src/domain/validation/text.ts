export type TextError = 'too_long' | 'invalid_character';

// PostgreSQL rejects NUL, and a lone surrogate has no UTF-8 encoding.
const UNSTORABLE_CHARACTER = /^[\0\uD800-\uDFFF]$/;
const FULL_WIDTH_ASCII = /[\uFF01-\uFF5E]/g;
const FULL_WIDTH_OFFSET = 0xfee0;

/** Returns `text` as it is saved: trimmed and in NFC. */
export function normalizeText(text: string): string {
  return text.trim().normalize('NFC');
}

/** Counts as Python and PostgreSQL do, so an emoji outside the BMP is 1. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Returns the length that the limit applies to, for a counter beside the field. */
export function countSavedLength(text: string): number {
  return countCodePoints(normalizeText(text));
}

/** Converts full-width ASCII only. NFKC would also turn `10²` into `102`. */
export function toHalfWidth(text: string): string {
  return text.replace(FULL_WIDTH_ASCII, character =>
    String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
  );
}

export function findTextError(
  text: string,
  maxLength: number,
): TextError | undefined {
  if (countCodePoints(text) > maxLength) {
    return 'too_long';
  }
  return Array.from(text).some(character =>
    UNSTORABLE_CHARACTER.test(character),
  )
    ? 'invalid_character'
    : undefined;
}
