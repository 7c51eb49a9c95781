import {getRetryDelayMs} from '../../../src/services/sync/getRetryDelayMs';

it('doubles the delay with each failure', () => {
  expect([1, 2, 3].map(count => getRetryDelayMs(count, null, 0))).toEqual([
    1000, 2000, 4000,
  ]);
});

it('adds jitter', () => {
  expect(getRetryDelayMs(1, null, 0.5)).toBe(1500);
});

it('stays below five minutes after any number of failures', () => {
  expect(getRetryDelayMs(5000, null, 0.999)).toBeLessThan(300_000);
});
