import {palette} from '../../../assets/generated/badgePixels';
import type {Tier} from '../../../domain/catalog';
import {overlayPalette} from '../../../theme/palette';
import {type PixelBuffer, STAGE_CENTER, STAGE_SIZE} from './PixelBuffer';

const RAY_COUNT = 12;
/** The distance from the centre to the slot's edge, where the burst starts. */
const START_RADIUS = 15;
const DITHER_LENGTH = 9;
const DITHER_THRESHOLDS = [0.1, 0.6, 0.85, 0.35];

const SMALL_SPARK_ROWS = ['.....', '..e..', '.ece.', '..e..', '.....'];
const LARGE_SPARK_ROWS = ['..e..', '..m..', 'emcme', '..m..', '..e..'];
const SPARK_RADIUS = 2;

const goldSparkColors = {e: palette.d, m: palette.y, c: palette.Y};
const blueSparkColors = {e: palette.b, m: palette.c, c: palette.w};

/** Final positions relative to the centre. A higher tier shows more of the list. */
const SPARKS = [
  {x: -23, y: -14, isLarge: true, colors: goldSparkColors},
  {x: 13, y: -25, isLarge: true, colors: blueSparkColors},
  {x: 23, y: 13, isLarge: true, colors: goldSparkColors},
  {x: -18, y: 23, isLarge: false, colors: blueSparkColors},
  {x: -11, y: -24, isLarge: false, colors: blueSparkColors},
  {x: 24, y: -12, isLarge: false, colors: goldSparkColors},
  {x: 11, y: 25, isLarge: false, colors: blueSparkColors},
  {x: -26, y: 9, isLarge: true, colors: blueSparkColors},
  {x: -8, y: 27, isLarge: false, colors: goldSparkColors},
  {x: 26, y: -24, isLarge: false, colors: blueSparkColors},
  {x: -25, y: -26, isLarge: false, colors: goldSparkColors},
  {x: 24, y: 25, isLarge: true, colors: goldSparkColors},
  {x: 1, y: -29, isLarge: false, colors: goldSparkColors},
  {x: -28, y: 21, isLarge: false, colors: goldSparkColors},
];

const sparkCountByTier: Record<Tier, number> = {
  bronze: 8,
  silver: 11,
  gold: SPARKS.length,
};

/** The pixels that a ray can cover. `phase` is the angle, measured in rays. */
const rayPixels = Array.from({length: STAGE_SIZE * STAGE_SIZE}, (_, index) => {
  const x = index % STAGE_SIZE;
  const y = Math.floor(index / STAGE_SIZE);
  const deltaX = x + 0.5 - STAGE_CENTER;
  const deltaY = y + 0.5 - STAGE_CENTER;
  return {
    x,
    y,
    radius: Math.hypot(deltaX, deltaY),
    phase: (Math.atan2(deltaY, deltaX) / (2 * Math.PI) + 1) * RAY_COUNT,
    threshold: DITHER_THRESHOLDS[(y % 2) * 2 + (x % 2)]!,
  };
}).filter(({radius}) => radius > START_RADIUS && radius < STAGE_CENTER);

function easeOut(progress: number): number {
  return 1 - (1 - progress) ** 3;
}

/** The rays grow and turn by one ray's angle. Their tips fade by ordered dithering. */
export function drawRays(buffer: PixelBuffer, progress: number): void {
  const easedProgress = easeOut(progress);
  const length =
    START_RADIUS + easedProgress * (STAGE_CENTER + 1 - START_RADIUS);
  for (const {x, y, radius, phase, threshold} of rayPixels) {
    const isInRay = (phase - easedProgress + 0.25) % 1 < 0.5;
    if (isInRay && (length - radius) / DITHER_LENGTH > threshold) {
      buffer.setPixel(x, y, overlayPalette.ray);
    }
  }
}

/** The sparks leave the slot, twinkle on the way and come to rest. */
export function drawSparks(
  buffer: PixelBuffer,
  tier: Tier,
  progress: number,
): void {
  const distanceRatio = 0.5 + easeOut(progress) / 2;
  const twinkleCount = Math.ceil((1 - progress) * 6);
  for (const spark of SPARKS.slice(0, sparkCountByTier[tier])) {
    const isLarge = spark.isLarge === (twinkleCount % 2 === 0);
    buffer.drawSprite(
      isLarge ? LARGE_SPARK_ROWS : SMALL_SPARK_ROWS,
      STAGE_CENTER + Math.round(spark.x * distanceRatio) - SPARK_RADIUS,
      STAGE_CENTER + Math.round(spark.y * distanceRatio) - SPARK_RADIUS,
      key => spark.colors[key as keyof typeof spark.colors]!,
    );
  }
}
