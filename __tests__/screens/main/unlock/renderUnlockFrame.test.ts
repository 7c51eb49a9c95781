import {
  badgePixels,
  palette,
} from '../../../../src/assets/generated/badgePixels';
import {achievements, findAchievement} from '../../../../src/domain/catalog';
import {STAGE_SIZE} from '../../../../src/screens/main/unlock/PixelBuffer';
import {
  renderCrossFadeFrame,
  renderUnlockFrame,
} from '../../../../src/screens/main/unlock/renderUnlockFrame';
import {
  CROSS_FADE_DURATION_MS,
  getUnlockFrame,
  REVEAL_TIME_MS,
  UNLOCK_DURATION_MS,
} from '../../../../src/screens/main/unlock/unlockTimeline';
import {overlayPalette} from '../../../../src/theme/palette';

const BADGE_ORIGIN = 20;
const shoe = findAchievement('exercise_10km')!;
const times = Array.from({length: 76}, (_, index) => index * 20);

function listColors(bytes: Uint8Array) {
  return Buffer.from(bytes)
    .toString('hex')
    .match(/.{8}/g)!
    .map(rgba => `#${rgba.slice(0, 6)}`);
}

/** Returns the frame's colours at the badge's opaque pixels, with the sprite's own. */
function readBadge(achievement = shoe, timeMs: number) {
  const colors = listColors(renderUnlockFrame(achievement, timeMs));
  const pixels = badgePixels[achievement.badgeAsset]!.flatMap((row, y) =>
    [...row].map((key, x) => ({
      key,
      index: (BADGE_ORIGIN + y) * STAGE_SIZE + BADGE_ORIGIN + x,
    })),
  ).filter(({key}) => key !== '.');
  return {
    drawnColors: pixels.map(({index}) => colors[index]),
    spriteColors: pixels.map(({key}) => palette[key]),
  };
}

it('hides the badge behind the shutters at the start', () => {
  const acorn = findAchievement('first_record')!;

  expect(renderUnlockFrame(shoe, 0)).toEqual(renderUnlockFrame(acorn, 0));
});

it('shakes to both sides while the shutters are closed', () => {
  const offsets = times
    .map(getUnlockFrame)
    .filter(({shutterProgress}) => shutterProgress === 0)
    .map(({offsetX}) => offsetX);

  expect(new Set(offsets)).toEqual(new Set([-2, -1, 0, 1, 2]));
});

it('shows a one-colour silhouette once the shutters are open', () => {
  expect(new Set(readBadge(shoe, 800).drawnColors)).toEqual(
    new Set([palette.k]),
  );
});

it('flashes once, between the silhouette and the colours', () => {
  const styles = times
    .map(timeMs => getUnlockFrame(timeMs).badgeStyle)
    .filter((style, index, all) => style !== all[index - 1]);

  expect(styles).toEqual(['silhouette', 'flash', 'color']);
});

it.each([
  [800, false],
  [REVEAL_TIME_MS + 200, true],
])('at %i ms, has rays: %s', (timeMs, hasRays) => {
  const colors = listColors(renderUnlockFrame(shoe, timeMs));

  expect(colors.includes(overlayPalette.ray)).toBe(hasRays);
});

it('draws only opaque and transparent pixels', () => {
  const alphas = times.flatMap(timeMs => [
    ...new Set(
      renderUnlockFrame(shoe, timeMs).filter((_, index) => index % 4 === 3),
    ),
  ]);

  expect(new Set(alphas)).toEqual(new Set([0, 255]));
});

it('ends on the exact pixels of every badge', () => {
  for (const achievement of achievements) {
    const badge = readBadge(achievement, UNLOCK_DURATION_MS);

    expect(badge.drawnColors).toEqual(badge.spriteColors);
  }
});

it('stays on the last frame after the end', () => {
  expect(renderUnlockFrame(shoe, 60_000)).toEqual(
    renderUnlockFrame(shoe, UNLOCK_DURATION_MS),
  );
});

it.each([0, 0.5, 1])('cross-fades without movement at ratio %d', ratio => {
  const lastFrame = renderUnlockFrame(shoe, UNLOCK_DURATION_MS);
  const expectedBytes = renderUnlockFrame(shoe, 0).map(
    (byte, index) => byte * (1 - ratio) + lastFrame[index]! * ratio,
  );

  expect(renderCrossFadeFrame(shoe, CROSS_FADE_DURATION_MS * ratio)).toEqual(
    expectedBytes,
  );
});
