import {useShallow} from 'zustand/react/shallow';
import type {ActivitySummary} from '../domain/rules';
import {
  getStreakDayCount,
  type UnlockView,
} from '../services/account/accountState';
import {useAccountState} from './useAccount';
import {useToday} from './useToday';

export interface Book extends UnlockView {
  /** False on a new device until the first pull; `unlocksById` is then empty but not known to be. */
  isLoaded: boolean;
  /** The input of `getProgress`. For an edit form's preview, use `useAccount().data.summarizeWithoutRecord`. */
  summary: ActivitySummary;
  streakDayCount: number;
}

export function useBook(): Book {
  const today = useToday();
  return useAccountState(
    useShallow(state => ({
      isLoaded: state.book !== null,
      unlocksById: state.unlocksById,
      unlockedIds: state.unlockedIds,
      summary: state.summary,
      streakDayCount: getStreakDayCount(state, today),
    })),
  );
}
