import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {locationPresets} from '../../../dev/fakes/locationPresets';
import {
  createLocatedApp,
  launchOnRegionsTab,
} from '../../support/regionActions';
import {emitForeground, openTab} from '../../support/renderApp';

const DAY_MS = 86_400_000;

async function createAppOnNextDay() {
  const app = await createLocatedApp();
  app.adapters.clock.advanceTime(DAY_MS);
  return app;
}

it('names the district of a 2,000 m fix deep inside it', async () => {
  const app = await createAppOnNextDay();
  app.adapters.location.coordinates = locationPresets.gyeongju;
  app.adapters.location.accuracyMeters = 2000;

  await launchOnRegionsTab(app);

  expect(
    await screen.findByText('Checked today: Gyeongju-si, Gyeongsangbuk-do'),
  ).toBeOnTheScreen();
  expect(await app.account.listVisits()).toHaveLength(2);
});

it('suggests precise location and leaves the day unchecked for a 2,000 m fix near a border', async () => {
  const app = await createAppOnNextDay();
  const {location} = app.adapters;
  location.coordinates = locationPresets.districtBorder;
  location.accuracyMeters = 2000;

  await launchOnRegionsTab(app);

  expect(await screen.findByText(/Turn on precise location/)).toBeOnTheScreen();
  expect(app.connection.findRequests('POST /regions')).toEqual([]);
  location.accuracyMeters = 15;
  await emitForeground(app);
  expect(await screen.findByText(/^Checked today: /)).toBeOnTheScreen();
});

it('keeps a failed automatic check out of the Book and of announcements', async () => {
  const app = await createAppOnNextDay();
  app.adapters.location.error = 'servicesOff';
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await launchOnRegionsTab(app);
  await screen.findByText(/^Location services are off/);
  await openTab('Book');

  expect(screen.queryByText(/^Location services are off/)).toBeNull();
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

it('says that today was checked after a restart', async () => {
  const app = await createAppOnNextDay();
  await launchOnRegionsTab(app);
  await screen.findByText('Checked today: Jongno-gu, Seoul');

  screen.unmount();
  await app.launch();
  await openTab('Regions');

  expect(screen.getByText("Today's automatic check is done")).toBeOnTheScreen();
});

it("does not present yesterday's result as today's", async () => {
  const app = await createAppOnNextDay();
  await launchOnRegionsTab(app);
  await screen.findByText('Checked today: Jongno-gu, Seoul');
  await app.account.http.put('/settings', {autoLocation: false});
  await emitForeground(app);

  app.adapters.clock.advanceTime(DAY_MS);
  await emitForeground(app);

  expect(
    await screen.findByText('Automatic location is off'),
  ).toBeOnTheScreen();
});
