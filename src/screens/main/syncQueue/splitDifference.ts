export interface TextDifference {
  prefix: string;
  /** The words from the first difference through the last. */
  changed: string;
  suffix: string;
}

function countCommonTokens(tokens: string[], otherTokens: string[]): number {
  const index = tokens.findIndex(
    (token, tokenIndex) => token !== otherTokens[tokenIndex],
  );
  return index === -1 ? tokens.length : index;
}

/** Splits `text` around the words that differ from `otherText`. The parts concatenate to `text`. */
export function splitDifference(
  text: string,
  otherText: string,
): TextDifference {
  const tokens = text.split(/(\s+)/);
  const otherTokens = otherText.split(/(\s+)/);
  const start = countCommonTokens(tokens, otherTokens);
  const end =
    tokens.length -
    countCommonTokens(
      tokens.slice(start).reverse(),
      otherTokens.slice(start).reverse(),
    );
  return {
    prefix: tokens.slice(0, start).join(''),
    changed: tokens.slice(start, end).join(''),
    suffix: tokens.slice(end).join(''),
  };
}
