import {
  type Achievement,
  listAchievements,
  provinces,
  type RuleOfKind,
} from '../catalog';
import {getQualifyingStreak} from '../streak';
import type {CategoryId, LocalDate} from '../types';
import type {ActivitySummary} from './summary';

/** A rule holds when `current` equals `target`. Distance rules count kilometres. */
export interface Progress {
  current: number;
  target: number;
}

/** Returns the progress towards `achievement`, with `current` capped at `target`. */
export function getProgress(
  achievement: Achievement,
  summary: ActivitySummary,
  unlockedIds: ReadonlySet<string>,
  today: LocalDate,
): Progress {
  const {rule} = achievement;
  switch (rule.kind) {
    case 'recordCount':
      return createProgress(countRecords(rule, summary), rule.minCount);
    case 'recordDistance':
      return createProgress(
        summary.maxDistancesKmByCategory.get(rule.categoryId) ?? 0,
        rule.minDistanceKm,
      );
    case 'districtCount':
      return createProgress(summary.districtCount, rule.minCount);
    case 'provinceCount':
      return createProgress(
        summary.districtCountsByProvince.size,
        rule.minCount,
      );
    case 'provinceComplete':
      return getProvinceProgress(rule, summary);
    case 'streak':
      return createProgress(
        getQualifyingStreak(summary.dayRuns, today),
        rule.minDayCount,
      );
    case 'categoryAllClear': {
      const requirements = listAllClearRequirements(rule.categoryId);
      return createProgress(
        requirements.filter(({id}) => unlockedIds.has(id)).length,
        requirements.length,
      );
    }
  }
}

/** Returns the entries that the all-clear of `categoryId` needs, in catalog order. */
export function listAllClearRequirements(
  categoryId: CategoryId,
): Achievement[] {
  return listAchievements(categoryId).filter(({type}) => type !== 'cumulative');
}

/** Sorts the larger completed fraction first, then the smaller target. */
export function compareProgress(left: Progress, right: Progress): number {
  return (
    right.current / right.target - left.current / left.target ||
    left.target - right.target
  );
}

function createProgress(current: number, target: number): Progress {
  return {current: Math.min(current, target), target};
}

// An event type or a grade belongs to one category, so it implies `categoryId`.
function countRecords(
  {categoryId, eventType, grades}: RuleOfKind<'recordCount'>,
  summary: ActivitySummary,
): number {
  if (eventType) {
    return summary.countsByEventType.get(eventType) ?? 0;
  }
  if (grades) {
    return grades.reduce(
      (count, grade) => count + (summary.countsByGrade.get(grade) ?? 0),
      0,
    );
  }
  if (categoryId) {
    return summary.countsByCategory.get(categoryId) ?? 0;
  }
  return summary.recordCount;
}

/** Returns the progress of the eligible province that is nearest to completion. */
function getProvinceProgress(
  {province, minDistrictCount = 1}: RuleOfKind<'provinceComplete'>,
  summary: ActivitySummary,
): Progress {
  return provinces
    .filter(({name, districts}) =>
      province ? name.ko === province : districts.length >= minDistrictCount,
    )
    .map(({name, districts}) =>
      createProgress(
        summary.districtCountsByProvince.get(name.ko) ?? 0,
        districts.length,
      ),
    )
    .sort(compareProgress)[0]!;
}
