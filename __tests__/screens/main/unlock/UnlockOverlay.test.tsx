import {act, fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo, Modal, Platform, StatusBar} from 'react-native';
import {UnlockCanvas} from '../../../../src/screens/main/unlock/UnlockCanvas';
import {buildFields} from '../../../support/builders';
import {
  createTestApp,
  flushPromises,
  pressButton,
} from '../../../support/renderApp';

const heading = 'Achievement unlocked!';

/** Display frames are delivered only by `playFor`, so no test depends on the machine's speed. */
const pendingFrames = new Map<number, (timestamp: number) => void>();
let frameTimestamp = 0;

async function playFor(durationMs: number, stepMs = 100) {
  for (let elapsedMs = 0; elapsedMs <= durationMs; elapsedMs += stepMs) {
    const callbacks = [...pendingFrames.values()];
    pendingFrames.clear();
    frameTimestamp += stepMs;
    await act(async () => callbacks.forEach(run => run(frameTimestamp)));
  }
}

/** Queues Warm-Up, First 5K and First Record. */
async function launchWithUnlocks() {
  const app = await createTestApp();
  await app.account.uploadRecords([
    buildFields({categoryId: 'exercise', distanceKm: 5}),
  ]);
  await app.launchSignedIn();
  await screen.findByText(heading);
  return app;
}

function queryOkButton() {
  return screen.queryByRole('button', {name: 'OK'});
}

beforeEach(() => {
  let requestCount = 0;
  pendingFrames.clear();
  jest.spyOn(globalThis, 'requestAnimationFrame').mockImplementation(run => {
    pendingFrames.set(++requestCount, run);
    return requestCount;
  });
  jest
    .spyOn(globalThis, 'cancelAnimationFrame')
    .mockImplementation(id => void pendingFrames.delete(id!));
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(false);
});

it('announces the unlock to screen readers', async () => {
  await launchWithUnlocks();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Achievement unlocked! Warm-Up. Log your first workout',
  );
});

it('offers OK after 1.5 seconds', async () => {
  await launchWithUnlocks();

  await playFor(1400);
  expect(queryOkButton()).toBeNull();

  await playFor(0);
  expect(queryOkButton()).toBeOnTheScreen();
});

it('resumes where it was after a stall', async () => {
  await launchWithUnlocks();

  await playFor(5000, 5000);

  expect(screen.UNSAFE_getByType(UnlockCanvas).props.timeMs).toBe(80);
});

it('skips to the end on a tap', async () => {
  await launchWithUnlocks();

  fireEvent.press(screen.getByText(heading));
  await flushPromises();

  expect(queryOkButton()).toBeOnTheScreen();
});

it('plays the next unlock from its start after OK', async () => {
  await launchWithUnlocks();
  await pressButton('Skip');

  await pressButton('OK');

  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  expect(screen.getByRole('heading', {name: 'First 5K'})).toBeOnTheScreen();
  expect(queryOkButton()).toBeNull();
});

it('marks the whole queue as seen on "Skip all"', async () => {
  const {account} = await launchWithUnlocks();

  await pressButton('Skip all');

  expect(screen.queryByText(heading)).toBeNull();
  const {unlocks} = await account.getBook();
  expect(unlocks.map(({seen}) => seen)).toEqual([true, true, true]);
});

it('asks for the notification permission only after the animation', async () => {
  const {notifier} = (await launchWithUnlocks()).adapters;

  await playFor(1400);
  expect(notifier.permissionRequestCount).toBe(0);

  await playFor(0);
  await flushPromises();
  expect(notifier.permissionRequestCount).toBe(1);
});

it('cross-fades under reduced motion', async () => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);
  await launchWithUnlocks();

  await playFor(400);

  expect(screen.UNSAFE_getByType(UnlockCanvas).props.isMotionReduced).toBe(
    true,
  );
  expect(queryOkButton()).toBeOnTheScreen();
});

it('makes the status bar light', async () => {
  await launchWithUnlocks();

  expect(screen.UNSAFE_getAllByType(StatusBar).at(-1)!.props.barStyle).toBe(
    'light-content',
  );
});

it('uses no Modal on iOS, where a second one would be refused', async () => {
  await launchWithUnlocks();

  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

it('skips and then dismisses on Android back', async () => {
  await launchWithUnlocks();
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  await playFor(0);
  const pressBack = async () => {
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    await flushPromises();
  };

  await pressBack();
  await pressBack();
  platform.restore();

  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
});
