import {fireEvent, screen} from '@testing-library/react-native';
import {
  deleteRemoteRecord,
  editRemoteRecord,
  listRemoteTitles,
} from '../../../../dev/sampleData/remoteWrites';
import {
  chooseFromMenu,
  deleteRecord,
  launchOnRecordsTab,
  openRecordsTab,
} from '../../../support/recordsActions';
import {
  createAppWithRecords,
  openTab,
  pressButton,
  setOnline,
  type TestApp,
} from '../../../support/renderApp';

const picnic = {title: 'Picnic', date: '2027-01-03'};
const refusal = {
  kind: 'status',
  status: 422,
  body: {code: 'record_limit_reached', message: 'Refused'},
} as const;

let app: TestApp;

async function saveTitle(title: string) {
  fireEvent.changeText(screen.getByLabelText('Title'), title);
  await pressButton('Save');
}

async function renamePicnicOffline() {
  app = await openRecordsTab([picnic]);
  await setOnline(app, false);
  await chooseFromMenu('Picnic', 'Edit');
  await saveTitle('Park picnic');
}

async function reconnectAndOpenNotice() {
  await setOnline(app, true);
  await pressButton(/1 record needs attention/);
}

async function openFromSettings() {
  await openTab('Settings');
  await pressButton(/^Sync/);
}

/** The dialog is rendered after the button with the same name that opened it. */
async function confirmDiscard() {
  await pressButton('Discard');
  fireEvent.press(screen.getAllByRole('button', {name: 'Discard'}).at(-1)!);
  await screen.findByText('All synced');
}

describe('status', () => {
  it('shows the time of the last sync when nothing is queued', async () => {
    await openRecordsTab([picnic]);
    await openFromSettings();

    expect(screen.getByText('All synced')).toBeVisible();
    expect(screen.getByText(/^Last synced: Today, \d\d:00$/)).toBeVisible();
  });

  it('lists a pending edit and disables Sync now while offline', async () => {
    await renamePicnicOffline();
    await openFromSettings();

    expect(screen.getByLabelText('Edit Park picnic')).toBeVisible();
    expect(screen.getByRole('button', {name: 'Sync now'})).toBeDisabled();
  });

  it('sends the queue on Sync now after a server error', async () => {
    await renamePicnicOffline();
    app.connection.addFault({kind: 'status', status: 503}, {count: Infinity});
    await setOnline(app, true);
    await openFromSettings();
    expect(screen.getByText("Can't sync right now")).toBeVisible();
    app.connection.clearFaults();

    await pressButton('Sync now');

    expect(await listRemoteTitles(app.account)).toEqual(['Park picnic']);
  });

  it('does not claim to be synced while a write is unreadable', async () => {
    app = await createAppWithRecords([]);
    const userId = app.account.session.user.id;
    app.adapters.storage.entries.set(`account/${userId}/outbox/1`, 'damaged');
    await launchOnRecordsTab(app);
    await openFromSettings();

    expect(screen.getByText("1 change can't be read")).toBeVisible();
    expect(screen.queryByText('All synced')).toBeNull();
  });
});

it('lists the tapped record before an older failure', async () => {
  app = await openRecordsTab([picnic, {title: 'Swim'}]);
  await setOnline(app, false);
  for (const title of ['Picnic', 'Swim']) {
    await chooseFromMenu(title, 'Edit');
    await saveTitle(`Long ${title}`);
    app.connection.addFault(refusal, {route: 'PUT /records'});
  }
  await setOnline(app, true);

  await pressButton(/^Long Swim, .*Not synced/);

  expect(
    screen.getAllByLabelText(/^Title: /).map(({props}) => props['aria-label']),
  ).toEqual(['Title: Long Swim', 'Title: Long Picnic']);
});

describe('a refused edit', () => {
  beforeEach(async () => {
    await renamePicnicOffline();
    app.connection.addFault(refusal, {route: 'PUT /records'});
    await reconnectAndOpenNotice();
  });

  it('gives the reason', () => {
    expect(screen.getByText(/^Your book is full/)).toBeVisible();
  });

  it('is sent again by Retry', async () => {
    await pressButton('Retry');

    expect(await listRemoteTitles(app.account)).toEqual(['Park picnic']);
  });

  it('is replaced by a further edit', async () => {
    await pressButton('Edit');
    await saveTitle('Lake picnic');

    expect(await listRemoteTitles(app.account)).toEqual(['Lake picnic']);
  });

  it('stays when Discard is cancelled', async () => {
    await pressButton('Discard');
    await pressButton('Cancel');

    expect(screen.getByLabelText('Title: Park picnic')).toBeVisible();
  });

  it("leaves the server's version when discarded", async () => {
    await confirmDiscard();

    expect(await listRemoteTitles(app.account)).toEqual(['Picnic']);
  });
});

describe('an edit conflict', () => {
  beforeEach(async () => {
    await renamePicnicOffline();
    await editRemoteRecord(app.account, 'Picnic', {title: 'Beach picnic'});
    await reconnectAndOpenNotice();
  });

  it('marks only the fields that differ', () => {
    expect(screen.getAllByLabelText(/, different: /)).toEqual([
      screen.getByLabelText('Title, different: Park picnic'),
      screen.getByLabelText('Title, different: Beach picnic'),
    ]);
  });

  it.each([
    ["Keep this phone's", 'Park picnic'],
    ["Keep the other device's", 'Beach picnic'],
  ])('leaves one version after "%s"', async (choice, expectedTitle) => {
    await pressButton(choice);
    await pressButton('Keep this one');

    expect(await listRemoteTitles(app.account)).toEqual([expectedTitle]);
  });

  it('leaves two records after "Keep both"', async () => {
    await pressButton('Keep both');

    expect(await listRemoteTitles(app.account)).toEqual([
      'Beach picnic',
      'Park picnic',
    ]);
  });
});

describe('an edit of a record deleted elsewhere', () => {
  beforeEach(async () => {
    await renamePicnicOffline();
    await deleteRemoteRecord(app.account, 'Picnic');
    await reconnectAndOpenNotice();
  });

  it('can be saved as a new record', async () => {
    await pressButton('Save as new');

    expect(await listRemoteTitles(app.account)).toEqual(['Park picnic']);
  });

  it('stays deleted when discarded', async () => {
    await confirmDiscard();

    expect(await listRemoteTitles(app.account)).toEqual([]);
  });
});

describe('a failed delete', () => {
  beforeEach(async () => {
    app = await openRecordsTab([picnic]);
    await setOnline(app, false);
    await deleteRecord('Picnic');
  });

  it('is pointed out on the Records tab', async () => {
    app.connection.addFault(refusal, {route: 'DELETE /records'});
    await setOnline(app, true);

    expect(screen.getByText(/^A delete didn't go through/)).toBeVisible();
  });

  it('can be withdrawn after an edit elsewhere', async () => {
    await editRemoteRecord(app.account, 'Picnic', {title: 'Beach picnic'});
    await reconnectAndOpenNotice();

    await pressButton('Keep the record');

    expect(screen.getByText('All synced')).toBeVisible();
    expect(await listRemoteTitles(app.account)).toEqual(['Beach picnic']);
  });
});
