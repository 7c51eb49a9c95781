import {createI18n} from '../../src/i18n/createI18n';
import {describeError} from '../../src/i18n/describeError';
import {ApiError} from '../../src/services/api/ApiError';
import {StorageError} from '../../src/services/storage/StorageError';

const {t} = createI18n('en');

it('describes an unreachable server as "Can\'t connect"', () => {
  expect(describeError(t, new ApiError('unreachable'))).toMatch(
    /^Can't connect/,
  );
});

it('rounds the wait of a rate limit up to whole minutes', () => {
  const error = new ApiError('rate_limited', {retryAfterSeconds: 61});

  expect(describeError(t, error)).toContain('2 minutes');
});

it("names the phone's storage after a failed write", () => {
  expect(describeError(t, new StorageError('write failed'))).toContain(
    "Couldn't save to this phone",
  );
});

it('never shows an unknown code', () => {
  expect(describeError(t, new ApiError('constructor'))).toBe(
    'Something went wrong. Try again.',
  );
});
