import {screen} from '@testing-library/react-native';
import {
  createAppWithRecords,
  openTab,
  pressButton,
  type RemoteRecords,
  type TestApp,
} from './renderApp';

export async function launchOnRecordsTab(app: TestApp) {
  await app.launchSignedIn();
  await openTab('Records');
}

export async function openRecordsTab(records: RemoteRecords) {
  const app = await createAppWithRecords(records);
  await launchOnRecordsTab(app);
  return app;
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
