import {type Achievement, achievements} from '../catalog';
import type {LocalDate} from '../types';
import {getProgress} from './progress';
import {
  type ActivitySummary,
  addRecordToSummary,
  type RuleRecord,
} from './summary';

/** Returns the locked achievements whose rules hold, in catalog order. */
export function findNewUnlocks(
  summary: ActivitySummary,
  unlockedIds: ReadonlySet<string>,
  today: LocalDate,
): Achievement[] {
  const lockedAchievements = achievements.filter(
    ({id}) => !unlockedIds.has(id),
  );
  const filterSatisfied = (ids: ReadonlySet<string>): Achievement[] =>
    lockedAchievements.filter(achievement => {
      const {current, target} = getProgress(achievement, summary, ids, today);
      return current === target;
    });

  // The second pass lets an all-clear count the unlocks of this evaluation. No
  // rule depends on an all-clear, so a third pass would add nothing.
  const firstPassIds = filterSatisfied(unlockedIds).map(({id}) => id);
  return filterSatisfied(new Set([...unlockedIds, ...firstPassIds]));
}

/**
 * Returns what saving `record` would unlock. For an edit, `summary` must leave
 * out the edited record. Summarize once per form and call this per keystroke.
 */
export function previewUnlocks(
  summary: ActivitySummary,
  record: RuleRecord,
  unlockedIds: ReadonlySet<string>,
  today: LocalDate,
): Achievement[] {
  return findNewUnlocks(
    addRecordToSummary(summary, record),
    unlockedIds,
    today,
  );
}
