import {act, fireEvent, screen} from '@testing-library/react-native';
import {addRemoteRecords} from '../../../../dev/sampleData/remoteWrites';
import {
  createTestApp,
  flushPromises,
  openTab,
  pressButton,
} from '../../../support/renderApp';

export type TestApp = Awaited<ReturnType<typeof createTestApp>>;
type RemoteRecords = Parameters<typeof addRemoteRecords>[1];

/** Returns an app whose account holds `records`, dated 2027-01-10 unless stated. */
export async function createAppWithRecords(records: RemoteRecords) {
  const app = await createTestApp();
  await addRemoteRecords(
    app.account,
    records.map(record => ({date: '2027-01-10', ...record})),
  );
  return app;
}

export async function launchOnRecordsTab(app: TestApp) {
  await app.launchSignedIn();
  await openTab('Records');
}

export async function openRecordsTab(records: RemoteRecords) {
  const app = await createAppWithRecords(records);
  await launchOnRecordsTab(app);
  return app;
}

export async function setOnline(app: TestApp, isOnline: boolean) {
  act(() => app.adapters.network.setOnline(isOnline));
  await flushPromises();
}

export function getRow(title: string) {
  return screen.getByRole('button', {name: new RegExp(`^${title}, `)});
}

export function listRowTitles() {
  return screen
    .queryAllByLabelText(/^More for /)
    .map(({props}) => props.accessibilityLabel.replace('More for ', ''));
}

export async function chooseFromMenu(title: string, item: string | RegExp) {
  await pressButton(`More for ${title}`);
  await pressButton(item);
}

export async function deleteRecord(title: string) {
  await chooseFromMenu(title, 'Delete');
  await pressButton('Delete');
}

export async function selectTab(name: string) {
  fireEvent.press(screen.getByRole('button', {name}));
  await flushPromises();
}
