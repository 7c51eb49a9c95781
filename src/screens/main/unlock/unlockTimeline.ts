export const UNLOCK_DURATION_MS = 1500;
export const CROSS_FADE_DURATION_MS = 400;

const SHAKE_END_MS = 480;
const PADLOCK_START_MS = 400;
const PADLOCK_END_MS = 680;
const SHUTTER_END_MS = 720;
const FLASH_START_MS = 840;
/** The time at which the badge takes its colours. */
export const REVEAL_TIME_MS = 920;
const HOP_END_MS = 1200;

const SHAKE_OFFSETS = [0, 0, -1, 1, 0, 0, -1, 1, -2, 2, -2, 2];
const PADLOCK_OFFSETS = [-1, -3, -3, 0, 6, 15, 27];
const HOP_OFFSETS = [-1, -2, -3, -3, -2, -1, 1];

/** Offsets are whole pixels, and each progress runs from 0 to 1. */
export interface UnlockFrame {
  offsetX: number;
  offsetY: number;
  /** Null once the padlock has fallen away. */
  padlockOffsetY: number | null;
  /** How far the light has spread along the seam of the closed shutters. */
  seamProgress: number;
  shutterProgress: number;
  badgeStyle: 'silhouette' | 'flash' | 'color';
  /** Drives the rays, the sparks and the glint. */
  burstProgress: number;
}

/** Returns the fraction of the interval from `start` to `end` that `value` has passed. */
export function getIntervalProgress(
  value: number,
  start: number,
  end: number,
): number {
  return Math.min(Math.max((value - start) / (end - start), 0), 1);
}

function getOffset(offsets: readonly number[], progress: number): number {
  return progress > 0
    ? (offsets[Math.floor(progress * offsets.length)] ?? 0)
    : 0;
}

function getBadgeStyle(timeMs: number): UnlockFrame['badgeStyle'] {
  if (timeMs < FLASH_START_MS) {
    return 'silhouette';
  }
  return timeMs < REVEAL_TIME_MS ? 'flash' : 'color';
}

export function getUnlockFrame(timeMs: number): UnlockFrame {
  const shakeProgress = getIntervalProgress(timeMs, 0, SHAKE_END_MS);
  return {
    offsetX: getOffset(SHAKE_OFFSETS, shakeProgress),
    offsetY: getOffset(
      HOP_OFFSETS,
      getIntervalProgress(timeMs, REVEAL_TIME_MS, HOP_END_MS),
    ),
    padlockOffsetY:
      timeMs < PADLOCK_END_MS
        ? getOffset(
            PADLOCK_OFFSETS,
            getIntervalProgress(timeMs, PADLOCK_START_MS, PADLOCK_END_MS),
          )
        : null,
    seamProgress: shakeProgress,
    shutterProgress: getIntervalProgress(timeMs, SHAKE_END_MS, SHUTTER_END_MS),
    badgeStyle: getBadgeStyle(timeMs),
    burstProgress: getIntervalProgress(
      timeMs,
      FLASH_START_MS,
      UNLOCK_DURATION_MS,
    ),
  };
}
