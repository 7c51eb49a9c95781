import {act, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {locationPresets} from '../../../dev/fakes/locationPresets';
import {
  createLocatedApp,
  launchOnRegionsTab,
} from '../../support/regionActions';
import {emitForeground, openTab, pressButton} from '../../support/renderApp';

const checkButton = {name: 'Check here now'};
const route = 'POST /regions/check';
const hidden = {includeHiddenElements: true};

async function launchApp() {
  const app = await createLocatedApp();
  await launchOnRegionsTab(app);
  return app;
}

describe('outcomes', () => {
  it('shows that it is locating until the server answers', async () => {
    const app = await launchApp();
    const request = app.connection.holdNext(route);

    await pressButton(checkButton.name);

    expect(screen.getByText('Finding your district…')).toBeOnTheScreen();
    expect(screen.getByRole('button', checkButton)).toBeBusy();
    request.release();
    await screen.findByText('Already in your book');
  });

  it('registers Sejong as one district', async () => {
    const app = await launchApp();
    app.adapters.location.coordinates = {latitude: 36.48, longitude: 127.29};

    await pressButton(checkButton.name);

    expect(await screen.findByText('Added to your book')).toBeOnTheScreen();
    expect(
      screen.getByLabelText(/^Sejong-si, first visited/),
    ).toBeOnTheScreen();
    expect(await app.account.listVisits()).toContainEqual(
      expect.objectContaining({district: '세종시'}),
    );
  });

  it('gives the first-visit date of a visited district', async () => {
    await launchApp();

    await pressButton(checkButton.name);

    expect(
      await screen.findByText('Jongno-gu, Seoul. First visited 10 Jan 2027.'),
    ).toBeOnTheScreen();
  });

  it('identifies no district in Tsushima and sends nothing', async () => {
    const app = await launchApp();
    app.adapters.location.coordinates = {latitude: 34.2, longitude: 129.29};

    await pressButton(checkButton.name);

    expect(
      await screen.findByText('Could not identify a district here'),
    ).toBeOnTheScreen();
    expect(app.connection.findRequests(route)).toEqual([]);
  });

  it('offers the system settings for an imprecise fix', async () => {
    const {adapters} = await launchApp();
    adapters.location.coordinates = locationPresets.districtBorder;
    adapters.location.accuracyMeters = 2000;

    await pressButton(checkButton.name);
    await screen.findByText('Your location is too imprecise');
    await pressButton('Open Settings');

    expect(adapters.linkOpener.systemSettingsOpenCount).toBe(1);
  });

  it.each([
    ['servicesOff', 'Location services are off'],
    ['timeout', 'Finding you took too long'],
    ['playServicesMissing', 'Google Play services are needed'],
    ['unavailable', "Couldn't get your location"],
    ['permissionDenied', 'Location is off for Dotory'],
  ] as const)(
    'explains the %s error and allows a retry',
    async (error, title) => {
      const app = await launchApp();
      app.adapters.location.error = error;

      await pressButton(checkButton.name);

      expect(await screen.findByText(title)).toBeOnTheScreen();
      expect(screen.getByRole('button', checkButton)).toBeEnabled();
    },
  );

  it.each([
    ['validation_failed', /phone's date is right/],
    ['unknown_district', /Update Dotory/],
  ])('names the cause of a %s refusal', async (code, message) => {
    const app = await launchApp();
    app.connection.addFault(
      {kind: 'status', status: 422, body: {code, message: code}},
      {route},
    );

    await pressButton(checkButton.name);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('defers an offline check and runs it on reconnect', async () => {
    const {adapters} = await launchApp();
    adapters.location.coordinates = locationPresets.hongdae;
    act(() => adapters.network.setOnline(false));
    await pressButton(checkButton.name);
    await screen.findByText("Will check next time you're online");

    act(() => adapters.network.setOnline(true));

    expect(await screen.findByText('Added to your book')).toBeOnTheScreen();
  });

  it('announces an outcome once although two panels are mounted', async () => {
    const app = await launchApp();
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
    announce.mockClear();
    app.adapters.location.error = 'timeout';

    await pressButton(checkButton.name);

    expect(announce.mock.calls).toEqual([
      ['Finding you took too long. Try again outdoors or near a window.'],
    ]);
  });

  it('clears the result when its screen loses the focus', async () => {
    await launchApp();
    await pressButton(checkButton.name);
    await screen.findByText('Already in your book');

    await openTab('Book');
    await openTab('Regions');

    expect(screen.queryByText('Already in your book', hidden)).toBeNull();
    expect(
      screen.getByText('Checked today: Jongno-gu, Seoul'),
    ).toBeOnTheScreen();
  });
});

describe('cooldown', () => {
  const countdownTimeout = {timeout: 10_000};

  it('disables the button for 60 s', async () => {
    const app = await launchApp();
    await pressButton(checkButton.name);
    await screen.findAllByText('Again in 60 s', hidden);
    expect(screen.getByRole('button', checkButton)).toBeDisabled();

    app.adapters.clock.advanceTime(60_000);

    await screen.findByRole(
      'button',
      {...checkButton, disabled: false},
      countdownTimeout,
    );
  });

  it('hides the changing seconds from screen readers', async () => {
    const app = await launchApp();
    await pressButton(checkButton.name);

    app.adapters.clock.advanceTime(18_000);
    await screen.findAllByText('Again in 42 s', {
      ...hidden,
      ...countdownTimeout,
    });

    expect(screen.queryByText('Again in 42 s')).toBeNull();
    expect(
      screen.getByLabelText('You can check again within a minute'),
    ).toBeOnTheScreen();
  });

  it('counts down from the Retry-After header', async () => {
    const app = await launchApp();
    await pressButton(checkButton.name);
    screen.unmount();
    app.adapters.clock.advanceTime(25_000);
    await app.launch();
    await openTab('Regions');

    await pressButton(checkButton.name);

    expect(
      await screen.findByText('You checked a moment ago'),
    ).toBeOnTheScreen();
    expect(screen.getAllByText('Again in 35 s', hidden)).not.toEqual([]);
  });
});

describe('blocked permission', () => {
  async function launchBlockedApp() {
    const app = await createLocatedApp();
    app.adapters.location.permission = 'blocked';
    await launchOnRegionsTab(app);
    await screen.findByText('Location is off for Dotory');
    return app;
  }

  it('opens the system settings without a prompt', async () => {
    const {adapters} = await launchBlockedApp();

    await pressButton('Open Settings');

    expect(adapters.linkOpener.systemSettingsOpenCount).toBe(1);
    expect(adapters.location.permissionRequestCount).toBe(0);
  });

  it('removes the explanation after a grant in the system settings', async () => {
    const app = await launchBlockedApp();
    await pressButton(checkButton.name);

    app.adapters.location.permission = 'granted';
    await emitForeground(app);

    expect(screen.queryByText('Location is off for Dotory', hidden)).toBeNull();
  });

  it('shows only the explanation in the Book', async () => {
    await launchBlockedApp();

    await openTab('Book');

    expect(screen.getByText(/so they stay locked/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', checkButton)).toBeNull();
  });
});
