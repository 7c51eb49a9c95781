import {nativeClock} from '../../../src/platform/clock/nativeClock';

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

it('returns the system time', () => {
  const now = new Date('2026-03-01T09:00:00+09:00');
  jest.useFakeTimers({now});
  expect(nativeClock.getNow()).toEqual(now);
});

it('reads the time zone again on each call', () => {
  nativeClock.getTimeZone();
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({timeZone: 'Pacific/Honolulu'});
  expect(nativeClock.getTimeZone()).toBe('Pacific/Honolulu');
});
