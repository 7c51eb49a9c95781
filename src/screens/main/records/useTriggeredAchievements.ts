import {useShallow} from 'zustand/react/shallow';
import {useAccountState} from '../../../context/useAccount';
import {findAchievement, type Achievement} from '../../../domain/catalog';

/** The achievements that the record unlocked. Re-renders only when that list changes. */
export function useTriggeredAchievements(recordId: string): Achievement[] {
  return useAccountState(
    useShallow(({unlocksById}) =>
      [...unlocksById.values()]
        .filter(({triggerId}) => triggerId === recordId)
        .flatMap(({achievementId}) => findAchievement(achievementId) ?? []),
    ),
  );
}
