import once from 'lodash-es/once';
import {
  buildHangulPattern,
  compileTermPatterns,
  normalizeQuery,
} from './hangulPattern';
import {qualifications, type Qualification} from './qualifications';

const PUNCTUATION = /[().,/·'’-]/g;
const HANGUL = /[ㄱ-ㅎ가-힣]/;
const GRADE = /기술사|기능장|기사|기능사/;

/** People append "certificate" to a name (지게차 자격증); these are its keystrokes. */
const CERTIFICATE_SUFFIX = /(?:ㅈ|자|작|자겨|자격[ㅈ즈증]?)\s*$/;

/** Reduces "welder" and "electrician" to stems of "Welding" and "Electricity". */
const ENGLISH_SUFFIX = /([a-z]{4})(?:al|er|ian|ing|ity|or|s)\b/g;

/** The words of a name have at most 4 syllables, with few exceptions. */
const REST_OF_WORD = '.{0,3}';

/** The orders in which people say the parts of a name, as `replace` arguments. */
const WORD_ORDER_VARIANTS: [pattern: RegExp, replacement: string][] = [
  // 미용사(네일) → 네일미용사
  [/^(.+)\((.+?)(?:분야)?\)$/, '$2$1'],
  // 소방설비기사(전기분야) → 소방설비전기기사
  [/^(.+?)(산업기사|기사|기능사)\((.+?)(?:분야)?\)$/, '$1$3$2'],
  // 3급 청소년상담사 → 청소년상담사3급
  [/^(\d급)(.+)$/, '$2$1'],
  // 직업상담사2급 → 2급직업상담사
  [/^(.+)(\d급)$/, '$2$1'],
];

interface SearchKey {
  text: string;
  qualification: Qualification;
}

/** A key matches a rule when it matches every pattern of the rule. */
type MatchRule = RegExp[];

function removePunctuation(text: string): string {
  return text.replace(/&/g, 'and').replace(PUNCTUATION, ' ');
}

function listKeyTexts({name, nameEn, aliases}: Qualification): string[] {
  const koreanNames = [name, ...aliases].flatMap(koreanName => [
    koreanName,
    ...WORD_ORDER_VARIANTS.map(([pattern, replacement]) =>
      koreanName.replace(pattern, replacement),
    ),
  ]);
  return [...new Set([...koreanNames, nameEn])].map(text =>
    removeWhitespace(removePunctuation(text.toLowerCase())),
  );
}

/** Shortest first: of two keys that match alike, the query covers more of the shorter. */
const getSearchKeys = once((): SearchKey[] =>
  qualifications
    .flatMap(qualification =>
      listKeyTexts(qualification).map(text => ({text, qualification})),
    )
    .sort((first, second) => first.text.length - second.text.length),
);

function removeWhitespace(text: string): string {
  return text.replace(/\s/g, '');
}

/**
 * Matches the syllables of `query` in order with any text between them, except
 * that only `firstGap` may separate the first two.
 */
function buildAbbreviationPattern(query: string, firstGap: string): string {
  const syllables = removeWhitespace(query);
  const start = buildHangulPattern(syllables.slice(0, 2), {
    isComposing: true,
    gap: firstGap,
  });
  const whole = buildHangulPattern(syllables, {isComposing: true, gap: '.*'});
  return `(?=${start})${whole}`;
}

/** An abbreviation keeps the first syllable of each word: 정처기 is 정보처리기사. */
function buildAbbreviationRules(query: string): MatchRule[] {
  const abbreviation = new RegExp(
    `^${buildAbbreviationPattern(query, REST_OF_WORD)}`,
  );
  // A grade that is spelled out ranks first: 소방기사 is a 기사, not a 기술사.
  const grade = query.match(GRADE)?.[0];
  return grade
    ? [[abbreviation, new RegExp(grade)], [abbreviation]]
    : [[abbreviation]];
}

/** Returns the rules from the best match to the worst. */
function buildRankedRules(query: string): MatchRule[] {
  const compactQuery = removeWhitespace(query);
  const complete = buildHangulPattern(compactQuery, {isComposing: false});
  const composing = buildHangulPattern(compactQuery, {isComposing: true});
  return [
    [new RegExp(`^${complete}`)],
    [new RegExp(`^${composing}`)],
    [new RegExp(complete)],
    [new RegExp(composing)],
    compileTermPatterns(query),
    ...(HANGUL.test(query)
      ? buildAbbreviationRules(query)
      : [compileTermPatterns(query.replace(ENGLISH_SUFFIX, '$1'))]),
  ];
}

/** An abbreviation may start at a later word: 냉동기사 is 공조냉동기계기사. */
function buildInnerAbbreviationRules(query: string): MatchRule[] {
  return HANGUL.test(query)
    ? [[new RegExp(buildAbbreviationPattern(query, ''))]]
    : [];
}

function findMatches(
  query: string,
  buildRules: (query: string) => MatchRule[],
): readonly Qualification[] {
  const [firstCharacter] = query.trim();
  if (firstCharacter === undefined) {
    return qualifications;
  }
  // Every rule needs the first character, and most keys do not contain it.
  const firstCharacterPattern = new RegExp(
    buildHangulPattern(firstCharacter, {isComposing: true}),
  );
  const candidateKeys = getSearchKeys().filter(({text}) =>
    firstCharacterPattern.test(text),
  );
  const rankedKeys = buildRules(query).flatMap(patterns =>
    candidateKeys.filter(({text}) =>
      patterns.every(pattern => pattern.test(text)),
    ),
  );
  return [...new Set(rankedKeys.map(({qualification}) => qualification))];
}

/**
 * Returns the qualifications that match `query`, best first, or all of them in
 * catalog order when `query` is blank.
 */
export function searchQualifications(query: string): readonly Qualification[] {
  const text = removePunctuation(normalizeQuery(query));
  let matches = findMatches(text, buildRankedRules);
  // The other readings are too loose to try while anything matches.
  if (matches.length === 0) {
    matches = findMatches(text, buildInnerAbbreviationRules);
  }
  if (matches.length === 0 && CERTIFICATE_SUFFIX.test(text)) {
    matches = findMatches(
      text.replace(CERTIFICATE_SUFFIX, ''),
      buildRankedRules,
    );
  }
  return matches;
}
