import fc from 'fast-check';
import {ZonedDate} from '../../dev/fakes/ZonedDate';
import {addCalendarDays, toLocalDate} from '../../src/domain/dates';
import {
  addDatesToRuns,
  findDayRuns,
  findLastMissedDate,
  getBestStreak,
  getCurrentStreak,
} from '../../src/domain/streak';
import {listDatesEndingAt, TODAY} from '../support/builders';

function createRuns(lastDate, dayCount) {
  return findDayRuns(listDatesEndingAt(lastDate, dayCount));
}

function getDateInZone(instant, timeZone) {
  return toLocalDate(new ZonedDate(Date.parse(instant), timeZone));
}

describe('getCurrentStreak', () => {
  it('is 0 without records', () => {
    expect(getCurrentStreak([], TODAY)).toBe(0);
  });

  it('survives the day after the last record', () => {
    expect(getCurrentStreak(createRuns('2027-01-08', 10), '2027-01-09')).toBe(
      10,
    );
  });

  it('ends two days after the last record', () => {
    expect(getCurrentStreak(createRuns('2027-01-08', 10), '2027-01-10')).toBe(
      0,
    );
  });

  it.each([
    ['2027-01-10T03:00:00Z', 2],
    ['2027-01-10T10:00:00Z', 3],
  ])(
    'counts a Seoul date only once it arrives in Honolulu (%s)',
    (instant, expected) => {
      const today = getDateInZone(instant, 'Pacific/Honolulu');

      expect(getCurrentStreak(createRuns('2027-01-10', 3), today)).toBe(
        expected,
      );
    },
  );

  it('survives a 23-hour day in New York', () => {
    const today = getDateInZone(
      '2027-03-15T00:30:00-04:00',
      'America/New_York',
    );

    expect(getCurrentStreak(createRuns('2027-03-14', 2), today)).toBe(2);
  });

  it('ignores a separate run after today', () => {
    const runs = findDayRuns(['2027-01-08', '2027-01-09', '2027-01-11']);

    expect(getCurrentStreak(runs, TODAY)).toBe(2);
  });
});

describe('getBestStreak', () => {
  it('finds the longest run at any date', () => {
    const runs = findDayRuns([TODAY, ...listDatesEndingAt('2020-03-02', 5)]);

    expect(getBestStreak(runs)).toBe(5);
  });
});

describe('findLastMissedDate', () => {
  it('is yesterday when yesterday has no record', () => {
    expect(findLastMissedDate(findDayRuns([TODAY]), TODAY)).toBe('2027-01-09');
  });

  it('is the day before the run that includes yesterday', () => {
    expect(findLastMissedDate(createRuns('2027-01-09', 3), TODAY)).toBe(
      '2027-01-06',
    );
  });
});

describe('addDatesToRuns', () => {
  it('gives the same runs as finding them from all dates', () => {
    const dates = fc.array(
      fc.nat(20).map(offset => addCalendarDays(TODAY, -offset)),
    );

    fc.assert(
      fc.property(dates, dates, (earlierDates, addedDates) => {
        expect(addDatesToRuns(findDayRuns(earlierDates), addedDates)).toEqual(
          findDayRuns([...earlierDates, ...addedDates]),
        );
      }),
      {seed: 1},
    );
  });
});
