import mapValues from 'lodash-es/mapValues';
import type {Schemas} from './apiTypes';
import type {HttpResponse} from './httpMessages';

const statusesByCode = {
  invalid_credentials: 401,
  invalid_recovery_code: 401,
  invalid_id_token: 401,
  session_expired: 401,
  account_deleted: 401,
  wrong_password: 403,
  password_not_set: 403,
  not_found: 404,
  record_not_found: 404,
  login_id_taken: 409,
  revision_conflict: 409,
  record_deleted: 409,
  cursor_invalid: 410,
  body_too_large: 413,
  validation_failed: 422,
  password_too_common: 422,
  record_limit_reached: 422,
  unknown_district: 422,
  rate_limited: 429,
} satisfies Partial<Record<Schemas['ErrorCode'], number>>;

/** The API's field codes are coarser than the form's. A code that is not listed is the same in both. */
const apiCodesByFormCode: Record<string, string> = {
  contains_hangul: 'invalid_character',
  missing_digit: 'letter_and_digit_required',
  missing_letter: 'letter_and_digit_required',
};

export class HttpError extends Error {
  readonly response: HttpResponse;

  constructor(
    code: keyof typeof statusesByCode,
    details: Pick<Schemas['ErrorResponse'], 'fieldErrors' | 'record'> = {},
    headers?: Record<string, string>,
  ) {
    super(`The request was refused with ${code}`);
    const body = {code, message: this.message, ...details};
    this.response = {status: statusesByCode[code], body, headers};
  }
}

export function createValidationError(
  codesByField: Record<string, string>,
): HttpError {
  const fieldErrors = mapValues(
    codesByField,
    code => apiCodesByFormCode[code] ?? code,
  );
  return new HttpError('validation_failed', {fieldErrors});
}

export function createRateLimitError(retryAfterMs: number): HttpError {
  const headers = {'retry-after': String(Math.ceil(retryAfterMs / 1000))};
  return new HttpError('rate_limited', {}, headers);
}
