import round from 'lodash-es/round';
import sumBy from 'lodash-es/sumBy';
import {mapRecordCategories} from '../catalog';
import {getMonthIndex, getYear} from '../dates';
import {findDayRuns, getBestStreak, getCurrentStreak} from '../streak';
import type {LifeRecord, LocalDate, RecordCategoryId} from '../types';
import {MAX_DISTANCE_DECIMAL_COUNT} from '../validation/distance';
import {filterByPeriod, type History, type Period} from './history';

export type CategoryCounts = Record<RecordCategoryId, number>;

export interface YearCounts {
  year: number;
  counts: CategoryCounts;
}

export interface Statistics {
  recordCount: number;
  activeDayCount: number;
  /** Independent of the period. */
  currentStreakDayCount: number;
  /** A run that crosses a year boundary counts only its days inside the period. */
  bestStreakDayCount: number;
  exerciseDistanceKm: number;
  /** Districts first visited in the period. */
  districtCount: number;
  categoryCounts: CategoryCounts;
  /** Twelve entries from January. For all time, each sums that month of every year. */
  monthlyCounts: CategoryCounts[];
  /** The period's years that have records, oldest first. */
  yearlyCounts: YearCounts[];
}

export function computeStatistics(
  {records, visits}: Pick<History, 'records' | 'visits'>,
  period: Period,
  today: LocalDate,
): Statistics {
  const periodRecords = filterByPeriod(records, period, ({date}) => date);
  const activeDates = new Set(periodRecords.map(({date}) => date));
  const allRuns = findDayRuns(records.map(({date}) => date));
  const exerciseDistanceKm = sumBy(periodRecords, ({categoryId, distanceKm}) =>
    categoryId === 'exercise' ? (distanceKm ?? 0) : 0,
  );
  return {
    recordCount: periodRecords.length,
    activeDayCount: activeDates.size,
    currentStreakDayCount: getCurrentStreak(allRuns, today),
    bestStreakDayCount: getBestStreak(
      period === 'all' ? allRuns : findDayRuns(activeDates),
    ),
    // Rounding to the input precision removes only floating-point error.
    exerciseDistanceKm: round(exerciseDistanceKm, MAX_DISTANCE_DECIMAL_COUNT),
    districtCount: filterByPeriod(visits, period, visit => visit.firstVisitedOn)
      .length,
    ...countByCategory(periodRecords),
  };
}

function countByCategory(
  records: readonly LifeRecord[],
): Pick<Statistics, 'categoryCounts' | 'monthlyCounts' | 'yearlyCounts'> {
  const categoryCounts = createCategoryCounts();
  const monthlyCounts = Array.from({length: 12}, createCategoryCounts);
  const countsByYear = new Map<number, CategoryCounts>();

  for (const {categoryId, date} of records) {
    const year = getYear(date);
    const yearCounts = countsByYear.get(year) ?? createCategoryCounts();
    countsByYear.set(year, yearCounts);
    yearCounts[categoryId] += 1;
    monthlyCounts[getMonthIndex(date)]![categoryId] += 1;
    categoryCounts[categoryId] += 1;
  }

  const yearlyCounts = [...countsByYear]
    .map(([year, counts]) => ({year, counts}))
    .sort((left, right) => left.year - right.year);
  return {categoryCounts, monthlyCounts, yearlyCounts};
}

function createCategoryCounts(): CategoryCounts {
  return mapRecordCategories(() => 0);
}
