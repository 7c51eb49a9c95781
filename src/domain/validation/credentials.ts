import type {ParseResult} from './result';
import {
  countCodePoints,
  findTextError,
  normalizeText,
  type TextError,
  toHalfWidth,
} from './text';

export const MIN_LOGIN_ID_LENGTH = 4;
export const MAX_LOGIN_ID_LENGTH = 20;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

export type LoginIdError =
  'required' | 'too_short' | 'contains_hangul' | TextError;

export type PasswordError =
  'required' | 'too_short' | 'missing_letter' | 'missing_digit' | TextError;

/** Drops the spaces that autocomplete adds and converts full-width characters. Case is kept. */
export function parseLoginId(text: string): ParseResult<string, LoginIdError> {
  const loginId = toHalfWidth(normalizeText(text));
  const error = findLoginIdError(loginId);
  return error ? {isValid: false, error} : {isValid: true, value: loginId};
}

/** Applies the server's rules to `loginId` as given. */
export function findLoginIdError(loginId: string): LoginIdError | undefined {
  if (loginId === '') {
    return 'required';
  }
  // The usual cause is a keyboard left in Korean mode, which has its own message.
  if (/\p{Script=Hangul}/u.test(loginId)) {
    return 'contains_hangul';
  }
  if (/\W/.test(loginId)) {
    return 'invalid_character';
  }
  if (loginId.length < MIN_LOGIN_ID_LENGTH) {
    return 'too_short';
  }
  return findTextError(loginId, MAX_LOGIN_ID_LENGTH);
}

/** Checks a password typed to sign in or to confirm an action. Spaces are significant. */
export function findCurrentPasswordError(
  password: string,
): PasswordError | undefined {
  return password === ''
    ? 'required'
    : findTextError(password.normalize('NFC'), MAX_PASSWORD_LENGTH);
}

/** Checks a password being chosen. Letters and decimal digits of any script count. */
export function findNewPasswordError(
  password: string,
): PasswordError | undefined {
  const error = findCurrentPasswordError(password);
  if (error) {
    return error;
  }
  if (countCodePoints(password.normalize('NFC')) < MIN_PASSWORD_LENGTH) {
    return 'too_short';
  }
  if (!/\p{Letter}/u.test(password)) {
    return 'missing_letter';
  }
  return /\p{Decimal_Number}/u.test(password) ? undefined : 'missing_digit';
}
