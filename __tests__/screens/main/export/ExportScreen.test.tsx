import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {addRemoteRecords} from '../../../../dev/sampleData/remoteWrites';
import {launchOnSettings} from '../../../support/accountActions';
import {createTestApp, openTab, pressButton} from '../../../support/renderApp';

it('exports one file for a double tap', async () => {
  const {adapters} = await launchOnSettings(/^Export/);
  const button = screen.getByRole('button', {name: 'Export CSV'});

  fireEvent.press(button);
  fireEvent.press(button);
  await waitFor(() => expect(button).not.toBeBusy());

  expect(adapters.fileExporter.exportedFiles).toMatchObject([
    {name: 'dotory-records-2027-01-10.csv'},
  ]);
});

it('reports a file that could not be saved', async () => {
  const {adapters} = await launchOnSettings(/^Export/);
  adapters.fileExporter.isFailing = true;

  await pressButton('Export JSON');

  expect(await screen.findByText(/^Couldn't save the file/)).toBeVisible();
});

it('marks the export as partial until the first download ends', async () => {
  const {account, connection, launchSignedIn} = await createTestApp();
  await addRemoteRecords(account, [
    {title: 'Walk', date: '2027-01-10'},
    {title: 'Swim', date: '2027-01-10'},
  ]);
  const download = connection.holdNext('GET /records');
  await launchSignedIn();
  await openTab('Settings');
  await pressButton(/^Export/);
  expect(screen.getByText(/^This phone has 0 of your 2 records/)).toBeVisible();
  expect(
    screen.getByRole('button', {name: 'Export partial JSON'}),
  ).toBeVisible();

  download.release();

  expect(
    await screen.findByRole('button', {name: 'Export JSON'}),
  ).toBeVisible();
});
