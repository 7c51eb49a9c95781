import type {ReactElement} from 'react';
import {useUnlockQueue} from '../../../context/useUnlockQueue';
import {findAchievement} from '../../../domain/catalog';
import {useReducedMotion} from '../../../utils/useReducedMotion';
import {UnlockPresentation} from './UnlockPresentation';

/** Plays the unlock queue. It stays mounted, so the motion setting is known before the first frame. */
export function UnlockOverlay(): ReactElement | null {
  const {current, index, totalCount} = useUnlockQueue();
  const isMotionReduced = useReducedMotion();
  const achievement = current && findAchievement(current.achievementId);
  return achievement ? (
    <UnlockPresentation
      achievement={achievement}
      index={index}
      totalCount={totalCount}
      isMotionReduced={isMotionReduced}
    />
  ) : null;
}
