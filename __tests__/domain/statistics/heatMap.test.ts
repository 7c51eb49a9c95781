import {generateHistory} from '../../../dev/sampleData/generateHistory';
import {buildHeatMap} from '../../../src/domain/statistics';
import {buildRecord, TODAY} from '../../support/builders';

function listDays(records, year) {
  return buildHeatMap(records, year).weeks.flat().filter(Boolean);
}

describe('buildHeatMap', () => {
  it.each([
    [2027, 365],
    [2028, 366],
    [1900, 365],
  ])('has a cell for each day of %i', (year, expected) => {
    expect(listDays([], year)).toHaveLength(expected);
  });

  it('starts weeks on Sunday', () => {
    const [firstWeek] = buildHeatMap([], 2027).weeks;

    expect(firstWeek.map(day => day?.date ?? null)).toEqual([
      ...Array(5).fill(null),
      '2027-01-01',
      '2027-01-02',
    ]);
  });

  it('pads the 54 weeks of a leap year that starts on Saturday', () => {
    expect(buildHeatMap([], 2028).weeks.map(week => week.length)).toEqual(
      Array(54).fill(7),
    );
  });

  it('locates the week in which each month starts', () => {
    const {weeks, monthStartWeekIndexes} = buildHeatMap([], 2028);

    expect(monthStartWeekIndexes).toEqual(
      weeks.flatMap((week, index) =>
        week.some(day => day?.date.endsWith('-01')) ? [index] : [],
      ),
    );
  });

  it('counts the records of each date in a generated history', () => {
    const records = generateHistory({recordCount: 1500, today: TODAY, seed: 5});
    const days = listDays(records, 2024);

    expect(days.map(day => day.recordCount)).toEqual(
      days.map(day => records.filter(({date}) => date === day.date).length),
    );
  });

  it('caps the level but not the count', () => {
    const records = Array(9).fill(buildRecord({date: '2027-01-01'}));

    expect(listDays(records, 2027)[0]).toEqual({
      date: '2027-01-01',
      recordCount: 9,
      level: 4,
    });
  });
});
