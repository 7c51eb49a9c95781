import {type DayNumber, fromDayNumber, toDayNumber} from './dates';
import type {LocalDate} from './types';

/** Consecutive days that each have a record. Both ends are inclusive. */
export interface DayRun {
  firstDay: DayNumber;
  lastDay: DayNumber;
}

/** Returns the maximal runs of `dates`, oldest first. Duplicates are allowed. */
export function findDayRuns(dates: Iterable<LocalDate>): DayRun[] {
  // A typed array sorts numerically without calling a comparator.
  const days = new Int32Array([...new Set(dates)].map(toDayNumber)).sort();
  const runs: DayRun[] = [];
  let run: DayRun | undefined;
  for (const day of days) {
    if (run?.lastDay === day - 1) {
      run.lastDay = day;
    } else {
      run = {firstDay: day, lastDay: day};
      runs.push(run);
    }
  }
  return runs;
}

/** Returns the maximal runs of `runs` and `dates` together, oldest first. */
export function addDatesToRuns(
  runs: readonly DayRun[],
  dates: Iterable<LocalDate>,
): DayRun[] {
  return mergeSortedRuns(
    [...runs, ...findDayRuns(dates)].sort(
      (left, right) => left.firstDay - right.firstDay,
    ),
  );
}

/**
 * Returns the number of consecutive record days that end today or yesterday.
 * Dates after `today`, which exist after travelling west, are not counted yet.
 */
export function getCurrentStreak(
  runs: readonly DayRun[],
  today: LocalDate,
): number {
  const day = toDayNumber(today);
  const run = findRunContaining(runs, day) ?? findRunContaining(runs, day - 1);
  return run ? Math.min(run.lastDay, day) - run.firstDay + 1 : 0;
}

/** Returns the length of the longest run, or 0 when `runs` is empty. */
export function getBestStreak(runs: readonly DayRun[]): number {
  return runs.reduce(
    (dayCount, run) => Math.max(dayCount, run.lastDay - run.firstDay + 1),
    0,
  );
}

/** Returns the length of the longest run that ends yesterday or later, which streak rules test. */
export function getQualifyingStreak(
  runs: readonly DayRun[],
  today: LocalDate,
): number {
  const yesterday = toDayNumber(today) - 1;
  return getBestStreak(runs.filter(run => run.lastDay >= yesterday));
}

/** Returns the most recent date before `today` that has no record. */
export function findLastMissedDate(
  runs: readonly DayRun[],
  today: LocalDate,
): LocalDate {
  const yesterday = toDayNumber(today) - 1;
  const run = findRunContaining(runs, yesterday);
  return fromDayNumber(run ? run.firstDay - 1 : yesterday);
}

export function hasRecordOn(runs: readonly DayRun[], date: LocalDate): boolean {
  return findRunContaining(runs, toDayNumber(date)) !== undefined;
}

function findRunContaining(
  runs: readonly DayRun[],
  day: DayNumber,
): DayRun | undefined {
  return runs.find(run => run.firstDay <= day && day <= run.lastDay);
}

function mergeSortedRuns(sortedRuns: readonly DayRun[]): DayRun[] {
  const mergedRuns: DayRun[] = [];
  for (const {firstDay, lastDay} of sortedRuns) {
    const previousRun = mergedRuns[mergedRuns.length - 1];
    if (previousRun && firstDay <= previousRun.lastDay + 1) {
      previousRun.lastDay = Math.max(previousRun.lastDay, lastDay);
    } else {
      mergedRuns.push({firstDay, lastDay});
    }
  }
  return mergedRuns;
}
