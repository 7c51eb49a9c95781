import {ZonedDate} from '../../dev/fakes/ZonedDate';
import {
  addCalendarDays,
  countDaysBetween,
  formatWrittenAt,
  getWeekday,
  isLocalDate,
  listDates,
  parseLocalDate,
  toLocalDate,
} from '../../src/domain/dates';

const instant = Date.parse('2027-01-10T03:00:00Z');

describe('toLocalDate', () => {
  it.each([
    ['Asia/Seoul', '2027-01-10'],
    ['Pacific/Honolulu', '2027-01-09'],
  ])('returns the date in %s', (timeZone, expected) => {
    expect(toLocalDate(new ZonedDate(instant, timeZone))).toBe(expected);
  });

  it('inverts parseLocalDate', () => {
    expect(toLocalDate(parseLocalDate('2027-03-14'))).toBe('2027-03-14');
  });
});

describe('formatWrittenAt', () => {
  it.each([
    ['Asia/Seoul', '2027-01-10T12:00:00+09:00'],
    ['Pacific/Honolulu', '2027-01-09T17:00:00-10:00'],
    ['Asia/Kathmandu', '2027-01-10T08:45:00+05:45'],
  ])('keeps the local time and offset of %s', (timeZone, expected) => {
    expect(formatWrittenAt(new ZonedDate(instant, timeZone))).toBe(expected);
  });
});

describe('calendar arithmetic', () => {
  it.each([
    ['2026-12-31', '2027-01-01'],
    ['2028-02-28', '2028-02-29'],
    ['1900-02-28', '1900-03-01'],
    ['1969-12-31', '1970-01-01'],
  ])('follows %s with %s', (date, expected) => {
    expect(addCalendarDays(date, 1)).toBe(expected);
  });

  it('counts 366 days in a leap year', () => {
    expect(countDaysBetween('2028-01-01', '2029-01-01')).toBe(366);
  });

  it('lists both ends of a date range', () => {
    expect(listDates('2026-12-31', '2027-01-01')).toEqual([
      '2026-12-31',
      '2027-01-01',
    ]);
  });

  it('numbers Sunday as 0', () => {
    expect(getWeekday('2027-01-10')).toBe(0);
  });
});

describe('isLocalDate', () => {
  it('accepts a leap day', () => {
    expect(isLocalDate('2024-02-29')).toBe(true);
  });

  it.each([
    '2027-02-29',
    '2026-04-31',
    '2026-13-01',
    '2026-1-1',
    '2026-01-01T00:00',
    '',
  ])('rejects "%s"', text => {
    expect(isLocalDate(text)).toBe(false);
  });
});
