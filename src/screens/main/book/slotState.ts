import type {Book} from '../../../context/useBook';
import type {Achievement} from '../../../domain/catalog';
import {countDaysBetween, toLocalDate} from '../../../domain/dates';
import {getProgress, type Progress} from '../../../domain/rules';
import type {LocalDate} from '../../../domain/types';

/** An unlock is marked as new on its own day and the next. */
const MAX_RECENT_AGE_DAY_COUNT = 1;

/** Only primitives, so that a memoised slot re-renders only when its own state changes. */
export interface SlotState extends Progress {
  isLocked: boolean;
  isRecent: boolean;
  isProvisional: boolean;
}

export function getSlotState(
  achievement: Achievement,
  {unlocksById, unlockedIds, summary}: Book,
  today: LocalDate,
): SlotState {
  const progress = getProgress(achievement, summary, unlockedIds, today);
  const unlock = unlocksById.get(achievement.id);
  if (!unlock) {
    return {...progress, isLocked: true, isRecent: false, isProvisional: false};
  }
  const unlockedOn = toLocalDate(new Date(unlock.unlockedAt));
  return {
    // An unlock outlives the records behind it, so their count no longer matters.
    current: progress.target,
    target: progress.target,
    isLocked: false,
    isRecent: countDaysBetween(unlockedOn, today) <= MAX_RECENT_AGE_DAY_COUNT,
    isProvisional: unlock.isProvisional,
  };
}
