import fc from 'fast-check';
import {listKeystrokes} from '../../dev/listKeystrokes';
import {
  compileTermPatterns,
  normalizeQuery,
} from '../../src/domain/hangulPattern';

const matchesText = (query, text) =>
  compileTermPatterns(normalizeQuery(query)).every(pattern =>
    pattern.test(text),
  );

it.each([
  ['initial consonants', 'ㅎㄱ', '한강'],
  ['a missing final consonant', '한가', '한강'],
  ['an incomplete compound vowel', '사호', '사회'],
  ['an incomplete compound final', '달', '닭'],
  ['a final that becomes the next initial', '철', '처리'],
  ['a compound final whose second half moves on', '닭', '달걀'],
  ['two initials merged into one character', 'ㄳ', '기사'],
  ['initials that attached to the syllable before them', '정봋ㄹ', '정보처리'],
  ['two initials that became a compound final', '처릯', '처리기사'],
  ['the vowel dot of a Cheonjiin keypad', '한ㄱㆍ', '한강'],
  ['a conjoining initial', '한\u1100', '한강'],
  ['literal consonants', 'ㅋㅋ', '재밌다ㅋㅋ'],
  ['regular expression syntax as text', 'c++ (1)', 'C++(1)'],
  ['an emoji', '🎉', '합격🎉'],
])('matches %s', (_, query, text) => {
  expect(matchesText(query, text)).toBe(true);
});

it.each([
  ['a different vowel', '사하', '사회'],
  ['a tense consonant for a plain one', 'ㄱ', '꽃'],
  ['an incomplete syllable before the last', '하강', '한강'],
  ['an incomplete syllable that a space has ended', '한가 ', '한강'],
  ['a dot as a wildcard', 'a.c', 'abc'],
])('does not match %s', (_, query, text) => {
  expect(matchesText(query, text)).toBe(false);
});

it('matches any Hangul text at every keystroke of typing it', () => {
  const syllable = fc
    .integer({min: 0xac00, max: 0xd7a3})
    .map(code => String.fromCharCode(code));
  fc.assert(
    fc.property(fc.string({unit: syllable, minLength: 1, maxLength: 4}), text =>
      listKeystrokes(text).every(query => matchesText(query, text)),
    ),
    {seed: 1, numRuns: 200},
  );
});

it('compiles a pattern for any input', () => {
  const jamo = fc
    .integer({min: 0x3131, max: 0x318e})
    .map(code => String.fromCharCode(code));
  const character = fc.oneof(jamo, fc.string({unit: 'binary', maxLength: 1}));
  fc.assert(
    fc.property(fc.string({unit: character}), query => {
      expect(() => compileTermPatterns(normalizeQuery(query))).not.toThrow();
    }),
    {seed: 1, numRuns: 500},
  );
});
