import {useEffect, useState} from 'react';

/** 25 frames a second, the rate of a sprite animation. */
const FRAME_DURATION_MS = 40;
/** After a longer stall, such as loading Skia or a system dialog, the animation resumes where it was. */
const MAX_STEP_MS = 100;

export interface AnimationClock {
  /** A multiple of `FRAME_DURATION_MS`, or `durationMs` at the end. */
  timeMs: number;
  /** False until the first display frame after mounting. */
  hasStarted: boolean;
  isFinished: boolean;
  skipToEnd: () => void;
}

/** Runs from 0 to `durationMs`, and again whenever `animationId` changes. */
export function useAnimationClock(
  animationId: string,
  durationMs: number,
): AnimationClock {
  const [tick, setTick] = useState<{animationId: string; timeMs: number}>();
  const [skippedId, setSkippedId] = useState<string>();
  const isSkipped = skippedId === animationId;

  useEffect(() => {
    if (isSkipped) {
      return;
    }
    let elapsedMs = 0;
    let publishedMs: number | undefined;
    let previousTimestamp: number | undefined;
    const advance = (timestamp: number): void => {
      elapsedMs += Math.min(
        timestamp - (previousTimestamp ?? timestamp),
        MAX_STEP_MS,
      );
      previousTimestamp = timestamp;
      const timeMs =
        elapsedMs < durationMs
          ? elapsedMs - (elapsedMs % FRAME_DURATION_MS)
          : durationMs;
      if (timeMs !== publishedMs) {
        publishedMs = timeMs;
        setTick({animationId, timeMs});
      }
      if (timeMs < durationMs) {
        requestId = requestAnimationFrame(advance);
      }
    };
    let requestId = requestAnimationFrame(advance);
    return () => cancelAnimationFrame(requestId);
  }, [animationId, durationMs, isSkipped]);

  const playedMs = tick?.animationId === animationId ? tick.timeMs : 0;
  const timeMs = isSkipped ? durationMs : playedMs;
  return {
    timeMs,
    hasStarted: tick !== undefined || skippedId !== undefined,
    isFinished: timeMs >= durationMs,
    skipToEnd: () => setSkippedId(animationId),
  };
}
