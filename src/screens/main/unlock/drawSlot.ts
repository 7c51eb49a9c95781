import {badgePixels, palette} from '../../../assets/generated/badgePixels';
import type {Achievement} from '../../../domain/catalog';
import {lightPalette, overlayPalette} from '../../../theme/palette';
import {type PixelBuffer, STAGE_CENTER} from './PixelBuffer';
import {getIntervalProgress, type UnlockFrame} from './unlockTimeline';

const SLOT_SIZE = 32;
const BADGE_SIZE = 24;
const BADGE_MARGIN = (SLOT_SIZE - BADGE_SIZE) / 2;
const INNER_SIZE = SLOT_SIZE - 2;
const SHUTTER_WIDTH = INNER_SIZE / 2;
const GLINT_WIDTH = 4;
const OUTLINE_KEY = 'k';
/** The light behind the shutters. */
const LIGHT_COLOR = getSpriteColor('Y');

const PADLOCK_POSITION = {x: 10, y: 9};
const PADLOCK_ROWS = [
  '...kkkkkk...',
  '..kllllggk..',
  '.klgkkkkggk.',
  '.klk....kgk.',
  '.klk....kgk.',
  'kkkkkkkkkkkk',
  'kYYYyyyyyydk',
  'kYyyykkyyydk',
  'kYyyykkyyydk',
  'kyyyykkyyydk',
  'kyyyyyyyyddk',
  'kddddddddddk',
  '.kkkkkkkkkk.',
];

function getSpriteColor(key: string): string {
  return palette[key]!;
}

/** Draws the frame, the badge and, until they are open, the shutters and the padlock. */
export function drawSlot(
  buffer: PixelBuffer,
  {tier, badgeAsset}: Achievement,
  frame: UnlockFrame,
): void {
  const left = STAGE_CENTER - SLOT_SIZE / 2 + frame.offsetX;
  const top = STAGE_CENTER - SLOT_SIZE / 2 + frame.offsetY;
  const {borderColor, fillColor} = {
    silhouette: {borderColor: getSpriteColor('g'), fillColor: LIGHT_COLOR},
    flash: {borderColor: overlayPalette.text, fillColor: getSpriteColor('y')},
    color: {
      borderColor: lightPalette[`${tier}Frame`],
      fillColor: lightPalette[`${tier}Fill`],
    },
  }[frame.badgeStyle];

  buffer.fillRectangle(left + 1, top + 1, INNER_SIZE, INNER_SIZE, fillColor);
  buffer.drawSprite(
    badgePixels[badgeAsset]!,
    left + BADGE_MARGIN,
    top + BADGE_MARGIN,
    (key, x, y) => getBadgeColor(key, x + y, frame),
  );
  drawShutters(buffer, left + 1, top + 1, frame);
  drawBorder(buffer, left, top, borderColor);
  if (frame.padlockOffsetY !== null) {
    buffer.drawSprite(
      PADLOCK_ROWS,
      left + PADLOCK_POSITION.x,
      top + PADLOCK_POSITION.y + frame.padlockOffsetY,
      getSpriteColor,
    );
  }
}

function getBadgeColor(
  key: string,
  diagonalIndex: number,
  {badgeStyle, burstProgress}: UnlockFrame,
): string {
  if (badgeStyle !== 'color') {
    return getSpriteColor(badgeStyle === 'flash' ? 'w' : OUTLINE_KEY);
  }
  const glintEnd =
    getIntervalProgress(burstProgress, 0.5, 1) * (2 * BADGE_SIZE + GLINT_WIDTH);
  const isInGlint =
    diagonalIndex < glintEnd && diagonalIndex >= glintEnd - GLINT_WIDTH;
  return getSpriteColor(isInGlint && key !== OUTLINE_KEY ? 'w' : key);
}

function drawBorder(
  buffer: PixelBuffer,
  left: number,
  top: number,
  color: string,
): void {
  const sideLength = SLOT_SIZE - 4;
  for (const edge of [0, SLOT_SIZE - 1]) {
    buffer.fillRectangle(left + 2, top + edge, sideLength, 1, color);
    buffer.fillRectangle(left + edge, top + 2, 1, sideLength, color);
  }
  for (const x of [1, SLOT_SIZE - 2]) {
    buffer.setPixel(left + x, top + 1, color);
    buffer.setPixel(left + x, top + SLOT_SIZE - 2, color);
  }
}

/** `seamDistance` counts columns from the shutter's inner edge, so the pattern slides with it. */
function getShutterKey(seamDistance: number, y: number): string {
  if (seamDistance === 0) {
    return OUTLINE_KEY;
  }
  const isRivet = seamDistance % 9 === 3 && (y === 2 || y === INNER_SIZE - 3);
  if (isRivet) {
    return 'l';
  }
  if (y % 6 === 5 && y < INNER_SIZE - 1) {
    return OUTLINE_KEY;
  }
  return y % 6 === 0 ? 'g' : 'G';
}

function drawShutters(
  buffer: PixelBuffer,
  left: number,
  top: number,
  {shutterProgress, seamProgress}: UnlockFrame,
): void {
  const seamX = left + SHUTTER_WIDTH;
  const gap = Math.round(shutterProgress * SHUTTER_WIDTH);
  for (let distance = 0; distance < SHUTTER_WIDTH - gap; distance++) {
    for (let y = 0; y < INNER_SIZE; y++) {
      const color = getSpriteColor(getShutterKey(distance, y));
      buffer.setPixel(seamX - 1 - gap - distance, top + y, color);
      buffer.setPixel(seamX + gap + distance, top + y, color);
    }
  }
  if (gap === 0) {
    const centerY = top + INNER_SIZE / 2;
    const radius = Math.round((seamProgress * INNER_SIZE) / 2);
    buffer.fillRectangle(
      seamX - 1,
      centerY - radius,
      2,
      2 * radius,
      LIGHT_COLOR,
    );
  }
}
