import {screen} from '@testing-library/react-native';
import {
  addRemoteRecords,
  deleteRemoteRecord,
  editRemoteRecord,
} from '../../../../dev/sampleData/remoteWrites';
import type {RecordFields} from '../../../../src/domain/types';
import {isFormOpen, typeText} from '../../../support/recordFormActions';
import {
  createTestApp,
  emitForeground,
  openTab,
  pressButton,
} from '../../../support/renderApp';

const run: RecordFields = {
  categoryId: 'exercise',
  title: 'River run',
  date: '2027-01-03',
  note: 'Windy',
  distanceKm: 6.5,
  qualificationCode: null,
  eventTypes: [],
};

async function launchEditor(records = [run]) {
  const app = await createTestApp();
  await addRemoteRecords(app.account, records);
  await app.launchSignedIn();
  await openTab('Records');
  await pressButton(/^River run, /);
  return {
    ...app,
    async pullChanges() {
      await emitForeground(app);
    },
  };
}

async function saveTitle(title: string) {
  typeText('Title', title);
  await pressButton('Save');
}

/** Goes through the menu, because the row of a failed record opens the sync queue. */
async function editFailedRecord() {
  await pressButton('More for Mine');
  await pressButton('Edit');
}

it('changes only the edited field', async () => {
  const {account} = await launchEditor();

  await saveTitle('Night run');

  expect(await account.listRecords()).toMatchObject([
    {...run, title: 'Night run'},
  ]);
});

it('closes without a write when nothing was edited', async () => {
  const {connection} = await launchEditor();

  await pressButton('Save');

  expect(isFormOpen()).toBe(false);
  expect(connection.findRequests('PUT /records')).toEqual([]);
});

it('does not count the edited record twice in the preview', async () => {
  const otherRecords = Array(8).fill({...run, title: 'Other'});
  await launchEditor([run, ...otherRecords]);

  expect(screen.queryByText(/^Saving unlocks/)).toBeNull();
});

it('previews the unlock of a longer distance', async () => {
  await launchEditor();

  typeText('Distance in km', '10');

  expect(screen.getByRole('status')).toHaveAccessibleName(
    'Saving unlocks 1 achievement: First 10K',
  );
});

it('logs the record again for today, without its note', async () => {
  const {account} = await launchEditor();
  await pressButton('Log again today');

  await pressButton('Save');

  expect(await account.listRecords()).toMatchObject([
    run,
    {...run, date: '2027-01-10', note: null},
  ]);
});

describe('deleting', () => {
  it('asks first and says that unlocks stay', async () => {
    const {account} = await launchEditor();

    await pressButton('Delete record');

    expect(screen.getByText(/stay in your book/)).toBeOnTheScreen();
    expect(await account.listRecords()).toHaveLength(1);
  });

  it('closes an edited form without a discard prompt', async () => {
    const {account} = await launchEditor();
    typeText('Title', 'Night run');
    await pressButton('Delete record');

    await pressButton('Delete');

    expect(isFormOpen()).toBe(false);
    expect(await account.listRecords()).toEqual([]);
  });

  it('reports a failed write', async () => {
    const {adapters} = await launchEditor();
    await pressButton('Delete record');
    adapters.storage.failNextWrite();

    await pressButton('Delete');

    expect(screen.getByText(/^Couldn't save to this phone/)).toBeOnTheScreen();
  });
});

describe('after an edit on another device', () => {
  async function launchOutdatedEditor() {
    const app = await launchEditor();
    typeText('Title', 'Mine');
    await editRemoteRecord(app.account, run.title, {title: 'Theirs'});
    await app.pullChanges();
    return app;
  }

  it('says so and keeps the typed text', async () => {
    await launchOutdatedEditor();

    expect(screen.getByText('Changed since you opened it')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Mine');
  });

  it('opens the newer version once the changes are discarded', async () => {
    await launchOutdatedEditor();

    await pressButton('Open the newer version');
    await pressButton('Discard');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Theirs');
  });

  it('saves a conflict instead of overwriting', async () => {
    const {account} = await launchOutdatedEditor();

    await pressButton('Save');
    await editFailedRecord();

    expect(await account.listRecords()).toMatchObject([{title: 'Theirs'}]);
    expect(screen.getByText(/^It was also changed on/)).toBeOnTheScreen();
  });
});

describe('after a delete on another device', () => {
  it('saves the typed text as a new record', async () => {
    const {account, pullChanges} = await launchEditor();
    typeText('Title', 'Mine');
    await deleteRemoteRecord(account, run.title);
    await pullChanges();

    await pressButton('Save as new');

    expect(await account.listRecords()).toMatchObject([{title: 'Mine'}]);
  });

  it('turns the failed edit into one new record', async () => {
    const {account} = await launchEditor();
    await deleteRemoteRecord(account, run.title);
    await saveTitle('Mine');
    await editFailedRecord();
    typeText('Note (optional)', 'Kept');

    await pressButton('Save as new');

    expect(await account.listRecords()).toMatchObject([
      {title: 'Mine', note: 'Kept'},
    ]);
    expect(screen.getAllByRole('button', {name: /^Mine, /})).toHaveLength(1);
  });
});

describe('a refused record', () => {
  async function launchRefusedEditor() {
    const app = await launchEditor();
    app.connection.addFault(
      {
        kind: 'status',
        status: 422,
        body: {code: 'validation_failed', message: 'Invalid request'},
      },
      {route: 'PUT /records'},
    );
    await saveTitle('Mine');
    await editFailedRecord();
    return app;
  }

  it('shows the reason', async () => {
    await launchRefusedEditor();

    expect(screen.getByText(/wasn't accepted/)).toBeOnTheScreen();
  });

  it('links to the sync queue', async () => {
    await launchRefusedEditor();

    await pressButton('Review in Sync');

    expect(screen.getByRole('heading', {name: 'Sync'})).toBeOnTheScreen();
  });

  it('is sent again by Save', async () => {
    const {account} = await launchRefusedEditor();

    await pressButton('Save');

    expect(await account.listRecords()).toMatchObject([{title: 'Mine'}]);
  });
});
