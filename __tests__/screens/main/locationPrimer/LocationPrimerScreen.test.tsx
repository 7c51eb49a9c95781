import {fireEvent, screen} from '@testing-library/react-native';
import {
  createTestApp,
  emitForeground,
  flushPromises,
  openTab,
  pressButton,
} from '../../../support/renderApp';

async function launchOnPrimer() {
  const app = await createTestApp();
  await app.launchSignedIn({isPrimerShown: false});
  await screen.findByText('Collect every district');
  return app;
}

it('states the four facts before any prompt', async () => {
  const app = await launchOnPrimer();

  expect(screen.getByText('Only district names are sent')).toBeOnTheScreen();
  expect(screen.getByText('Only while the app is open')).toBeOnTheScreen();
  expect(screen.getByText('Checks once a day')).toBeOnTheScreen();
  expect(screen.getByText('Or any time you like')).toBeOnTheScreen();
  expect(app.adapters.location.permissionRequestCount).toBe(0);
});

it('registers the current district after Allow', async () => {
  const app = await launchOnPrimer();

  await pressButton('Allow');

  await screen.findByText('Achievement unlocked!');
  expect(await app.account.listVisits()).toMatchObject([{district: '종로구'}]);
});

it('prompts once for a double tap', async () => {
  const app = await launchOnPrimer();
  app.adapters.location.promptAnswer = 'requestable';
  const button = screen.getByRole('button', {name: 'Allow'});

  fireEvent.press(button);
  fireEvent.press(button);
  await flushPromises();

  expect(app.adapters.location.permissionRequestCount).toBe(1);
});

it('does not show again after Not now and a restart', async () => {
  const app = await launchOnPrimer();
  await pressButton('Not now');

  screen.unmount();
  await app.launch();

  expect(
    await screen.findByRole('button', {name: 'Regions'}),
  ).toBeOnTheScreen();
  expect(app.adapters.location.permissionRequestCount).toBe(0);
});

it('lets the Regions tab prompt after Not now', async () => {
  const app = await launchOnPrimer();
  await pressButton('Not now');
  await openTab('Regions');
  expect(screen.getByText(/^Region achievements need/)).toBeOnTheScreen();

  await pressButton('Check here now');

  expect(app.adapters.location.permissionRequestCount).toBe(1);
  expect(await app.account.listVisits()).toMatchObject([{source: 'manual'}]);
});

it.each(['blocked', 'requestable'] as const)(
  'prompts once and takes no fix when a prompt that emits foreground events ends %s',
  async answer => {
    const app = await launchOnPrimer();
    const {lifecycle, location} = app.adapters;
    location.promptAnswer = async () => {
      lifecycle.emitForeground();
      return answer;
    };

    await pressButton('Allow');
    for (let count = 0; count < 5; count++) {
      await emitForeground(app);
    }

    expect(screen.getByRole('button', {name: 'Regions'})).toBeOnTheScreen();
    expect(location.permissionRequestCount).toBe(1);
    expect(location.positionRequests).toEqual([]);
  },
);
