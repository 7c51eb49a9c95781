import {
  combineCharacter,
  disassemble,
  disassembleCompleteCharacter,
  getChoseong,
} from 'es-hangul';
import escapeRegExp from 'lodash-es/escapeRegExp';
import memoize from 'lodash-es/memoize';

/** Bounds the size of the regular expressions compiled from pasted text. */
const MAX_QUERY_LENGTH = 200;

/** The dots that a Cheonjiin keypad inserts while a vowel is incomplete. */
const CHEONJIIN_DOTS = /[\u318d\u119e\u11a2]/g;

/** Conjoining initial consonants that NFC found no vowel for. */
const CONJOINING_INITIALS = /[\u1100-\u1112]/g;

const CONSONANT = /^[ㄱ-ㅎ]/;

/**
 * Every syllable that another one can grow into follows it within this many
 * code points: 4 vowels (ㅗ ㅘ ㅙ ㅚ) of 28 final consonants each.
 */
const EXTENSION_CODE_POINT_COUNT = 4 * 28;

export interface PatternOptions {
  /** Whether the input method may still change the last syllable. */
  isComposing: boolean;
  /** Pattern source that may match between two characters of the query. */
  gap?: string;
}

/** Converts `query` to lowercase NFC, truncates it and removes input method artifacts. */
export function normalizeQuery(query: string): string {
  return query
    .trimStart()
    .normalize('NFC')
    .toLowerCase()
    .slice(0, MAX_QUERY_LENGTH)
    .replace(CHEONJIIN_DOTS, '')
    .replace(CONJOINING_INITIALS, initial => getChoseong(initial));
}

/** Each consonant matches itself or any syllable that starts with it. */
function buildInitialPatterns(consonants: string): string[] {
  return [...consonants].map(consonant => {
    const firstSyllable = combineCharacter(consonant, 'ㅏ');
    const lastSyllable = combineCharacter(consonant, 'ㅣ', 'ㅎ');
    return `[${consonant}${firstSyllable}-${lastSyllable}]`;
  });
}

/** Matches `syllable` and whatever more keystrokes turn it into: 호 → 홍, 화, 회. */
const buildExtensionPattern = memoize((syllable: string): string => {
  const typedJamo = disassemble(syllable);
  const extensions = Array.from(
    {length: EXTENSION_CODE_POINT_COUNT},
    (_, offset) => String.fromCharCode(syllable.charCodeAt(0) + offset),
  ).filter(candidate => disassemble(candidate).startsWith(typedJamo));
  return `[${extensions.join('')}]`;
});

/** Reads the final consonants of `syllable` as initials of later syllables: 철 → 처 + ㄹ. */
function buildSplitPatterns(syllable: string, gap: string): string[] {
  const {choseong, jungseong, jongseong} =
    disassembleCompleteCharacter(syllable)!;
  return [...jongseong].map((_, keptCount) =>
    [
      combineCharacter(choseong, jungseong, jongseong.slice(0, keptCount)),
      ...buildInitialPatterns(jongseong.slice(keptCount)),
    ].join(gap),
  );
}

function buildCharacterPattern(
  character: string,
  nextCharacter: string | undefined,
  {isComposing, gap = ''}: PatternOptions,
): string {
  if (CONSONANT.test(character)) {
    // Input methods merge consecutive consonants: ㄱ then ㅅ arrives as ㄳ.
    const initials = buildInitialPatterns(disassemble(character));
    return initials.length > 1
      ? `(?:${character}|${initials.join(gap)})`
      : initials[0]!;
  }
  if (disassembleCompleteCharacter(character)) {
    if (nextCharacter === undefined && isComposing) {
      const splits = buildSplitPatterns(character, gap);
      return `(?:${[buildExtensionPattern(character), ...splits].join('|')})`;
    }
    // The first of a run of initials joins the syllable before it: 정보ㅊㄹ arrives as 정봋ㄹ.
    if (nextCharacter !== undefined && CONSONANT.test(nextCharacter)) {
      return `(?:${[character, ...buildSplitPatterns(character, gap)].join('|')})`;
    }
  }
  return escapeRegExp(character);
}

/**
 * Converts the output of `normalizeQuery` to regular expression source that
 * matches text in NFC. All Hangul logic is in the pattern, so the searched text
 * never has to be disassembled.
 */
export function buildHangulPattern(
  query: string,
  options: PatternOptions,
): string {
  const characters = [...query];
  return characters
    .map((character, index) =>
      buildCharacterPattern(character, characters[index + 1], options),
    )
    .join(options.gap ?? '');
}

/**
 * Compiles one pattern for each whitespace-separated term of `query`. A pattern
 * ignores the case and the spacing of the searched text. Only the last term is
 * still being composed, and not even that one after a space.
 */
export function compileTermPatterns(query: string): RegExp[] {
  const terms = query.split(/\s+/);
  return terms.flatMap((term, index) => {
    const options = {isComposing: index === terms.length - 1, gap: '\\s*'};
    return term ? [new RegExp(buildHangulPattern(term, options), 'i')] : [];
  });
}
