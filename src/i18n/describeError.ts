import type {TFunction} from 'i18next';
import {ApiError} from '../services/api/ApiError';
import {StorageError} from '../services/storage/StorageError';
import {errors} from './en/errors';

function hasMessage(code: string): code is keyof typeof errors.byCode {
  return Object.hasOwn(errors.byCode, code);
}

/** Returns the user's text for an `ApiError` code. */
export function describeErrorCode(
  t: TFunction,
  code: string,
  retryAfterSeconds: number | null = null,
): string {
  switch (code) {
    case 'unreachable':
    case 'unexpected_response':
      return t('errors.unreachable');
    case 'service_unavailable':
      return t('errors.service_unavailable');
    case 'rate_limited':
      return t('errors.rate_limited', {
        count: Math.ceil((retryAfterSeconds ?? 1) / 60),
      });
    default:
      return hasMessage(code)
        ? t(`errors.byCode.${code}`)
        : t('errors.unknown');
  }
}

/** Returns the user's text for whatever a service rejected with. */
export function describeError(t: TFunction, error: unknown): string {
  if (error instanceof ApiError) {
    return describeErrorCode(t, error.code, error.retryAfterSeconds);
  }
  return t(error instanceof StorageError ? 'errors.storage' : 'errors.unknown');
}
