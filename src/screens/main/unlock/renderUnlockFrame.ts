import type {Achievement} from '../../../domain/catalog';
import {drawRays, drawSparks} from './drawBurst';
import {drawSlot} from './drawSlot';
import {PixelBuffer} from './PixelBuffer';
import {
  CROSS_FADE_DURATION_MS,
  getIntervalProgress,
  getUnlockFrame,
  UNLOCK_DURATION_MS,
} from './unlockTimeline';

/** Returns the `PixelBuffer` bytes of the animation at `timeMs`. */
export function renderUnlockFrame(
  achievement: Achievement,
  timeMs: number,
): Uint8Array {
  const frame = getUnlockFrame(timeMs);
  const buffer = new PixelBuffer();
  if (frame.burstProgress > 0) {
    drawRays(buffer, frame.burstProgress);
    drawSparks(buffer, achievement.tier, frame.burstProgress);
  }
  drawSlot(buffer, achievement, frame);
  return buffer.bytes;
}

/** The reduced-motion version: the first frame blends into the last. */
export function renderCrossFadeFrame(
  achievement: Achievement,
  timeMs: number,
): Uint8Array {
  const ratio = getIntervalProgress(timeMs, 0, CROSS_FADE_DURATION_MS);
  const lastFrame = renderUnlockFrame(achievement, UNLOCK_DURATION_MS);
  return renderUnlockFrame(achievement, 0).map(
    (byte, index) => byte + (lastFrame[index]! - byte) * ratio,
  );
}
