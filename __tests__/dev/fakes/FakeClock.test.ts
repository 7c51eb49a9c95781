import {FakeClock} from '../../../dev/fakes/FakeClock';
import {formatWrittenAt} from '../../../src/domain/dates';

describe('FakeClock', () => {
  it.each([
    ['Asia/Seoul', '2027-01-10T01:00:00+09:00'],
    ['Pacific/Honolulu', '2027-01-09T06:00:00-10:00'],
    ['Asia/Kathmandu', '2027-01-09T21:45:00+05:45'],
    ['UTC', '2027-01-09T16:00:00Z'],
  ])(
    'gives the local time of %s in any process zone',
    (timeZone, expectedTime) => {
      const clock = new FakeClock({now: '2027-01-09T16:00:00Z', timeZone});
      expect(formatWrittenAt(clock.getNow())).toBe(expectedTime);
    },
  );

  it('follows a daylight saving change', () => {
    const clock = new FakeClock({
      now: '2027-03-14T01:30:00-05:00',
      timeZone: 'America/New_York',
    });
    clock.advanceTime(60 * 60 * 1000);
    expect(formatWrittenAt(clock.getNow())).toBe('2027-03-14T03:30:00-04:00');
  });
});
