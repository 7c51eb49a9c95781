const WORD_JOINER = '\u2060';

/** Inserts word joiners so that a line of `text` cannot break inside a Korean word. */
export function keepHangulWordsWhole(text: string): string {
  return text.replace(/[가-힣](?=[가-힣])/g, `$&${WORD_JOINER}`);
}
