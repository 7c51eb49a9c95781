import {act, fireEvent, screen} from '@testing-library/react-native';
import {version} from '../../../../package.json';
import {chooseOption, launchOnSettings} from '../../../support/accountActions';
import {flushPromises, openTab, pressButton} from '../../../support/renderApp';

function getSwitch(label: string) {
  return screen.getByRole('switch', {name: new RegExp(`^${label}`)});
}

async function toggleSwitch(label: string) {
  fireEvent.press(getSwitch(label));
  await flushPromises();
}

async function signOut() {
  await pressButton('Sign out');
  fireEvent.press(screen.getAllByRole('button', {name: 'Sign out'}).at(-1)!);
  await flushPromises();
}

it('shows who is signed in and the version', async () => {
  await launchOnSettings();

  expect(screen.getByText('walker')).toBeVisible();
  expect(screen.getByText(version)).toBeVisible();
});

it('offers no password care to a provider account', async () => {
  await launchOnSettings();
  await signOut();

  await pressButton('Login with Kakao');
  await openTab('Settings');

  expect(screen.getByText('Signed in with Kakao')).toBeVisible();
  expect(screen.queryByText(/Change password|recovery code/)).toBeNull();
});

it('changes a switch while offline', async () => {
  const {adapters} = await launchOnSettings();
  act(() => adapters.network.setOnline(false));

  await toggleSwitch('Automatic location');

  expect(getSwitch('Automatic location')).not.toBeChecked();
});

it('reports a switch that could not be stored and leaves it unchanged', async () => {
  const {adapters} = await launchOnSettings();
  adapters.storage.failNextWrite();

  await toggleSwitch('Notifications');

  expect(screen.getByText(/^Couldn't save to this phone/)).toBeVisible();
  expect(getSwitch('Notifications')).toBeChecked();
});

it('requests the location permission from its hint', async () => {
  const {adapters} = await launchOnSettings();

  await pressButton('Allow location');

  expect(adapters.location.permissionRequestCount).toBe(1);
  expect(screen.queryByText('Allow location')).toBeNull();
});

describe('after the notification prompt is denied', () => {
  async function denyNotifications() {
    const {adapters} = await launchOnSettings();
    adapters.notifier.promptAnswer = 'denied';
    await toggleSwitch('Notifications');
    await toggleSwitch('Notifications');
    return adapters;
  }

  it('links to the system settings', async () => {
    const {linkOpener} = await denyNotifications();

    await pressButton('Open Settings');

    expect(linkOpener.systemSettingsOpenCount).toBe(1);
  });

  it('removes the hint once the system allows notifications', async () => {
    const {lifecycle, notifier} = await denyNotifications();
    expect(screen.getByText(/^Notifications are off/)).toBeVisible();

    notifier.permission = 'granted';
    act(() => lifecycle.emitForeground());
    await flushPromises();

    expect(screen.queryByText(/^Notifications are off/)).toBeNull();
  });
});

it('changes the language at once', async () => {
  await launchOnSettings();

  chooseOption('한국어');

  expect(await screen.findByText('비밀번호 변경')).toBeVisible();
});

it('shows a failed sync', async () => {
  const {adapters, connection} = await launchOnSettings();
  connection.addFault({kind: 'status', status: 503}, {count: Infinity});

  act(() => adapters.lifecycle.emitForeground());

  expect(await screen.findByText(/^Couldn't sync/)).toBeVisible();
});

it('signs out while offline', async () => {
  const {adapters} = await launchOnSettings();
  act(() => adapters.network.setOnline(false));

  await signOut();

  expect(screen.getByText('Use ID and password')).toBeVisible();
  expect(adapters.tokenStorage.token).toBeNull();
});

it('deletes the cached export at sign-out', async () => {
  const {adapters} = await launchOnSettings();
  adapters.fileExporter.hasCachedFile = true;

  await signOut();

  expect(adapters.fileExporter.hasCachedFile).toBe(false);
});

it('applies the chosen theme to the system appearance', async () => {
  const {adapters} = await launchOnSettings();

  fireEvent.press(screen.getByRole('radio', {name: 'Dark'}));
  await flushPromises();

  expect(adapters.appearance.theme).toBe('dark');
});

it('stays signed in and says why when the data cannot be erased', async () => {
  const {adapters} = await launchOnSettings();
  adapters.storage.failNextWrite();

  await signOut();

  expect(screen.getByText(/^Couldn't save to this phone/)).toBeVisible();
  expect(screen.getByText('walker')).toBeVisible();
});
