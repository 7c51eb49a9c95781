import {
  findCurrentPasswordError,
  findNewPasswordError,
  parseLoginId,
} from '../../../src/domain/validation';

describe('parseLoginId', () => {
  it.each([
    ['Acorn_01', 'Acorn_01'],
    [' acorn ', 'acorn'],
    ['ａｃｏｒｎ＿１\u3000', 'acorn_1'],
    ['abcd', 'abcd'],
    ['a'.repeat(20), 'a'.repeat(20)],
  ])('reads "%s" as %s', (text, value) => {
    expect(parseLoginId(text)).toEqual({isValid: true, value});
  });

  it.each([
    [' ', 'required'],
    ['abc', 'too_short'],
    ['a'.repeat(21), 'too_long'],
    ['도토리', 'contains_hangul'],
    ['ㅁㅊㅐㄱㅜ', 'contains_hangul'],
    ['my acorn', 'invalid_character'],
    ['me@example.com', 'invalid_character'],
    ['café', 'invalid_character'],
  ])('refuses "%s" with %s', (text, error) => {
    expect(parseLoginId(text)).toEqual({isValid: false, error});
  });
});

describe('findNewPasswordError', () => {
  it.each(['abcdefg1', '도토리를모아요1', 'ｐａｓｓ１２３４', ' acorn1 '])(
    'accepts "%s"',
    password => {
      expect(findNewPasswordError(password)).toBeUndefined();
    },
  );

  it.each([
    ['', 'required'],
    ['abcdef1', 'too_short'],
    ['🎉🎉🎉🎉a1', 'too_short'],
    ['도토리123'.normalize('NFD'), 'too_short'],
    ['12345678', 'missing_letter'],
    ['abcdefgh', 'missing_digit'],
    ['abcdefg1\uD83C', 'invalid_character'],
  ])('refuses %j with %s', (password, error) => {
    expect(findNewPasswordError(password)).toBe(error);
  });

  it.each([
    [128, undefined],
    [129, 'too_long'],
  ])(
    'applies the length limit to %i composed characters',
    (length, expected) => {
      expect(
        findNewPasswordError(`${'강'.repeat(length - 1)}1`.normalize('NFD')),
      ).toBe(expected);
    },
  );
});

describe('findCurrentPasswordError', () => {
  it('leaves a short password for the server to judge', () => {
    expect(findCurrentPasswordError('abc')).toBeUndefined();
  });

  it('requires a password', () => {
    expect(findCurrentPasswordError('')).toBe('required');
  });
});
