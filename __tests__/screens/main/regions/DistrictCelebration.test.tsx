import {act, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {locationPresets} from '../../../../dev/fakes/locationPresets';
import {
  createLocatedApp,
  launchOnRegionsTab,
} from '../../../support/regionActions';
import {pressButton} from '../../../support/renderApp';
import {dismissUnlocks} from '../../../support/unlockActions';

const celebration = {name: /^New district!/, includeHiddenElements: true};

beforeEach(() => jest.useFakeTimers({advanceTimers: true}));
afterEach(() => jest.useRealTimers());

function advanceTimers(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function checkAt(presetName: keyof typeof locationPresets) {
  const app = await createLocatedApp();
  app.adapters.location.coordinates = locationPresets[presetName];
  await launchOnRegionsTab(app);
  await pressButton('Check here now');
  await advanceTimers(500);
}

it('celebrates a new district that unlocks nothing', async () => {
  await checkAt('hongdae');

  expect(screen.getByRole('button', celebration)).toHaveTextContent(
    'New district!Mapo-gu, Seoul2 / 25',
  );
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'New district! Mapo-gu, Seoul',
  );
});

it('does not celebrate a visited district', async () => {
  await checkAt('gyeongbokgung');

  expect(screen.getByText('Already in your book')).toBeOnTheScreen();
  expect(screen.queryByRole('button', celebration)).toBeNull();
});

it('celebrates the last district of a province as its completion', async () => {
  await checkAt('sejong');

  expect(screen.getByText('Province complete!')).toBeOnTheScreen();
});

it('closes on a tap', async () => {
  await checkAt('hongdae');

  await pressButton(celebration.name);

  expect(screen.queryByRole('button', celebration)).toBeNull();
});

it('closes by itself', async () => {
  await checkAt('hongdae');
  expect(screen.getByRole('button', celebration)).toBeOnTheScreen();

  await advanceTimers(6000);

  expect(screen.queryByRole('button', celebration)).toBeNull();
});

it('waits for the unlock overlay, however long that stays open', async () => {
  const app = await createLocatedApp([]);
  await app.launchSignedIn();
  await screen.findByText('Achievement unlocked!');
  await advanceTimers(10_000);
  expect(screen.queryByRole('button', celebration)).toBeNull();

  await dismissUnlocks();
  await advanceTimers(500);

  expect(screen.getByRole('button', celebration)).toBeOnTheScreen();
});
