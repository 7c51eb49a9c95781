import {type Achievement, achievements} from '../catalog';
import type {LocalDate, RecordFields} from '../types';
import {compareProgress, getProgress, type Progress} from './progress';
import type {ActivitySummary} from './summary';

export interface AchievementProgress {
  achievement: Achievement;
  progress: Progress;
}

export type PrefilledFields = Pick<
  RecordFields,
  'categoryId' | 'eventTypes' | 'distanceKm'
>;

/**
 * Returns the locked entry among `candidates` with the largest completed
 * fraction, or null when none is started. An all-clear is skipped, because an
 * entry that it needs always unlocks no later.
 */
export function findClosestAchievement(
  summary: ActivitySummary,
  unlockedIds: ReadonlySet<string>,
  today: LocalDate,
  candidates: readonly Achievement[] = achievements,
): AchievementProgress | null {
  const [closest] = candidates
    .filter(
      ({id, rule}) => !unlockedIds.has(id) && rule.kind !== 'categoryAllClear',
    )
    .map(achievement => ({
      achievement,
      progress: getProgress(achievement, summary, unlockedIds, today),
    }))
    .filter(({progress}) => progress.current > 0)
    .sort((left, right) => compareProgress(left.progress, right.progress));
  return closest ?? null;
}

/** Returns the fields of a record that advances `achievement`, or null when its rule reads no record fields. */
export function getPrefilledFields({
  rule,
}: Achievement): PrefilledFields | null {
  switch (rule.kind) {
    case 'recordCount':
      return {
        categoryId: rule.categoryId ?? 'everyday',
        eventTypes: rule.eventType ? [rule.eventType] : [],
        distanceKm: null,
      };
    case 'recordDistance':
      return {
        categoryId: rule.categoryId,
        eventTypes: [],
        distanceKm: rule.minDistanceKm,
      };
    default:
      return null;
  }
}
