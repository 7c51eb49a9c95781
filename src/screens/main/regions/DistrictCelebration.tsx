import {useEffect, useState, type ReactElement} from 'react';
import {useAccount} from '../../../context/useAccount';
import {useRegionCheck} from '../../../context/useRegionCheck';
import {useUnlockQueue} from '../../../context/useUnlockQueue';
import type {Visit} from '../../../domain/types';
import {useReducedMotion} from '../../../utils/useReducedMotion';
import {CelebrationCard} from './CelebrationCard';

/** The overlay for the visit's own unlocks opens a storage write after `newVisit` is set. */
const START_DELAY_MS = 400;
const DISPLAY_DURATION_MS = 6000;

/** Shows a card for a new district whenever the unlock overlay is closed. It takes no focus. */
export function DistrictCelebration(): ReactElement | null {
  const {regions} = useAccount();
  const {newVisit} = useRegionCheck();
  const isOverlayOpen = useUnlockQueue().current !== null;
  const isMotionReduced = useReducedMotion();
  const [shownVisit, setShownVisit] = useState<Visit | null>(null);
  const dueVisit = isOverlayOpen ? null : newVisit;

  useEffect(() => {
    if (dueVisit === null) {
      return;
    }
    let timer = setTimeout(() => {
      setShownVisit(dueVisit);
      timer = setTimeout(
        () => regions.acknowledgeNewVisit(),
        DISPLAY_DURATION_MS,
      );
    }, START_DELAY_MS);
    return () => clearTimeout(timer);
  }, [dueVisit, regions]);

  return dueVisit !== null && dueVisit === shownVisit ? (
    <CelebrationCard
      visit={dueVisit}
      isMotionReduced={isMotionReduced}
      onDismiss={() => regions.acknowledgeNewVisit()}
    />
  ) : null;
}
