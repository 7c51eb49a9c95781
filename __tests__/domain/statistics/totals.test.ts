import {eachDayOfInterval, format, getMonth, parseISO, subDays} from 'date-fns';
import {
  generateStoredRecords,
  generateVisits,
} from '../../../dev/sampleData/generateHistory';
import {computeStatistics} from '../../../src/domain/statistics';
import {buildRecord, listDatesEndingAt, TODAY} from '../../support/builders';

const formatDate = date => format(date, 'yyyy-MM-dd');

function countCategories(records) {
  const counts = {
    qualification: 0,
    exercise: 0,
    learning: 0,
    travel: 0,
    everyday: 0,
  };
  records.forEach(({categoryId}) => (counts[categoryId] += 1));
  return counts;
}

/** A reference that steps through `Date` objects one day at a time. */
function computeExpected({records, visits}, period, today) {
  const prefix = period === 'all' ? '' : `${period}-`;
  const included = records.filter(({date}) => date.startsWith(prefix));
  const allDates = new Set(records.map(({date}) => date));

  let activeDayCount = 0;
  let runLength = 0;
  let bestStreakDayCount = 0;
  for (const day of eachDayOfInterval({
    start: parseISO(records[0].date),
    end: parseISO(today),
  })) {
    const date = formatDate(day);
    const isActive = allDates.has(date) && date.startsWith(prefix);
    activeDayCount += Number(isActive);
    runLength = isActive ? runLength + 1 : 0;
    bestStreakDayCount = Math.max(bestStreakDayCount, runLength);
  }

  const streakEnd = subDays(parseISO(today), allDates.has(today) ? 0 : 1);
  let currentStreakDayCount = 0;
  while (allDates.has(formatDate(subDays(streakEnd, currentStreakDayCount)))) {
    currentStreakDayCount += 1;
  }

  const exerciseMeters = included
    .filter(({categoryId}) => categoryId === 'exercise')
    .reduce((sum, {distanceKm}) => sum + Math.round(distanceKm * 1000), 0);
  const days = included.map(({date}) => parseISO(date));

  return {
    recordCount: included.length,
    activeDayCount,
    currentStreakDayCount,
    bestStreakDayCount,
    exerciseDistanceKm: exerciseMeters / 1000,
    districtCount: visits.filter(visit =>
      visit.firstVisitedOn.startsWith(prefix),
    ).length,
    categoryCounts: countCategories(included),
    monthlyCounts: Array.from({length: 12}, (_, monthIndex) =>
      countCategories(
        included.filter((_, index) => getMonth(days[index]) === monthIndex),
      ),
    ),
    yearlyCounts: [...new Set(days.map(day => day.getFullYear()))].map(
      year => ({
        year,
        counts: countCategories(
          included.filter((_, index) => days[index].getFullYear() === year),
        ),
      }),
    ),
  };
}

describe('computeStatistics', () => {
  describe.each([
    {recordCount: 250, today: '2024-03-05', seed: 1},
    {recordCount: 250, today: '2025-01-01', seed: 2},
    {recordCount: 900, today: '2024-12-31', seed: 3},
    {recordCount: 10_000, today: '2027-01-10', seed: 4},
  ])('on $recordCount generated records ending $today', options => {
    const history = {
      records: generateStoredRecords(options),
      visits: generateVisits(options),
    };
    const reversedHistory = {
      ...history,
      records: [...history.records].reverse(),
    };

    it.each(['all', 2023, 2024, 2025])(
      'equals the reference for %s',
      period => {
        expect(
          computeStatistics(reversedHistory, period, options.today),
        ).toEqual(computeExpected(history, period, options.today));
      },
    );
  });

  it('reports zeros for a new account', () => {
    expect(
      computeStatistics({records: [], visits: []}, 'all', TODAY),
    ).toMatchObject({
      recordCount: 0,
      bestStreakDayCount: 0,
      exerciseDistanceKm: 0,
      yearlyCounts: [],
    });
  });

  it.each([
    [2026, 5],
    [2027, 10],
    ['all', 15],
  ])('limits the best streak to the period %s', (period, expected) => {
    const records = listDatesEndingAt(TODAY, 15).map(date =>
      buildRecord({date}),
    );

    expect(
      computeStatistics({records, visits: []}, period, TODAY)
        .bestStreakDayCount,
    ).toBe(expected);
  });

  it('sums distances without floating-point error', () => {
    const records = [0.1, 0.2].map(distanceKm =>
      buildRecord({categoryId: 'exercise', distanceKm}),
    );

    expect(
      computeStatistics({records, visits: []}, 2027, TODAY).exerciseDistanceKm,
    ).toBe(0.3);
  });
});
