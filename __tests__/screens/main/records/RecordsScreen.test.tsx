import {act, fireEvent, screen} from '@testing-library/react-native';
import {SwipeRow} from 'react-native-swipe-list-view';
import {
  addRemoteRecords,
  listRemoteTitles,
} from '../../../../dev/sampleData/remoteWrites';
import {
  chooseFromMenu,
  deleteRecord,
  getRow,
  launchOnRecordsTab,
  listRowTitles,
  openRecordsTab,
} from '../../../support/recordsActions';
import {
  createAppWithRecords,
  flushPromises,
  pressButton,
  pullToRefresh,
  setOnline,
} from '../../../support/renderApp';

const emptyMessage = 'No records yet — log your first one.';
const run = {
  title: 'River run',
  categoryId: 'exercise',
  date: '2027-01-03',
  distanceKm: 3.2,
  note: 'Windy',
} as const;

describe('list', () => {
  it('invites a new account to log its first record', async () => {
    await openRecordsTab([]);

    expect(screen.getByText(emptyMessage)).toBeVisible();
  });

  it('lists records newest first under their months', async () => {
    await openRecordsTab([
      {title: 'Middle', date: '2027-01-02'},
      {title: 'Oldest', date: '2017-01-31'},
      {title: 'Newest'},
    ]);

    expect(listRowTitles()).toEqual(['Newest', 'Middle', 'Oldest']);
    expect(
      screen.getAllByText(/^January \d+$/).map(({props}) => props.children),
    ).toEqual(['January 2027', 'January 2017']);
  });

  it('shows the date, category and distance of a record', async () => {
    await openRecordsTab([run]);

    expect(screen.getByText('3 Jan · Exercise · 3.2 km')).toBeVisible();
  });

  it('names an unlock only on the record that triggered it', async () => {
    await openRecordsTab([{title: 'First'}, {title: 'Second'}]);

    expect(getRow('First')).toHaveAccessibleName(/Unlocked/);
    expect(getRow('Second')).not.toHaveAccessibleName(/Unlocked/);
  });

  it('mounts only the first rows of a long list', async () => {
    await openRecordsTab(
      Array.from({length: 200}, (_, index) => ({title: `Walk ${index}`})),
    );

    expect(screen.getByText('200 records')).toBeVisible();
    expect(listRowTitles().length).toBeLessThan(30);
  });

  it('pulls a record from another device on refresh', async () => {
    const {account} = await openRecordsTab([run]);
    await addRemoteRecords(account, [{title: 'Picnic', date: '2027-01-10'}]);

    await pullToRefresh();

    expect(listRowTitles()).toEqual(['Picnic', 'River run']);
  });

  it('reports a failed refresh', async () => {
    const {connection} = await openRecordsTab([run]);
    connection.addFault({kind: 'lostRequest'});

    await pullToRefresh();

    expect(screen.getByText(/^Can't connect/)).toBeVisible();
  });
});

describe('first download', () => {
  it('does not call an account empty before it has loaded', async () => {
    const app = await createAppWithRecords([run]);
    app.adapters.network.setOnline(false);
    await launchOnRecordsTab(app);

    expect(screen.queryByText(emptyMessage)).toBeNull();
    expect(screen.getByText(/will appear here once Dotory/)).toBeVisible();
  });

  it('shows how many records have arrived', async () => {
    const app = await createAppWithRecords([run, {title: 'Picnic'}]);
    const request = app.connection.holdNext('GET /records');
    await launchOnRecordsTab(app);

    expect(screen.getByText('0 / 2')).toBeVisible();
    request.release();
    await flushPromises();
    expect(screen.queryByText('Downloading your records')).toBeNull();
  });

  it('retries after a failure', async () => {
    const app = await createAppWithRecords([run]);
    app.connection.addFault({kind: 'lostRequest'}, {count: Infinity});
    await launchOnRecordsTab(app);
    app.connection.clearFaults();

    await pressButton('Try again');

    expect(listRowTitles()).toEqual(['River run']);
  });
});

describe('log again', () => {
  it('copies a record to today without its note', async () => {
    const {account} = await openRecordsTab([run]);

    await chooseFromMenu('River run', 'Log again today');

    expect(await account.listRecords()).toMatchObject([
      run,
      {...run, date: '2027-01-10', note: null},
    ]);
  });

  it('saves one record for a double tap', async () => {
    await openRecordsTab([run]);
    const action = {nativeEvent: {actionName: 'Log again'}};

    fireEvent(getRow('River run'), 'accessibilityAction', action);
    fireEvent(getRow('River run'), 'accessibilityAction', action);
    await flushPromises();

    expect(listRowTitles()).toEqual(['River run', 'River run']);
  });

  it('marks the copy as pending until it is uploaded', async () => {
    const app = await openRecordsTab([run]);
    await setOnline(app, false);

    await chooseFromMenu('River run', 'Log again today');
    expect(screen.getByText('Pending')).toBeVisible();

    await setOnline(app, true);
    expect(screen.queryByText('Pending')).toBeNull();
  });
});

describe('delete', () => {
  it('removes the record after confirmation', async () => {
    const {account} = await openRecordsTab([run]);

    await deleteRecord('River run');

    expect(listRowTitles()).toEqual([]);
    expect(await listRemoteTitles(account)).toEqual([]);
  });

  it('keeps the record when the confirmation is cancelled', async () => {
    await openRecordsTab([run]);

    await chooseFromMenu('River run', 'Delete');
    await pressButton('Cancel');

    expect(listRowTitles()).toEqual(['River run']);
  });

  it('is revealed by a swipe', async () => {
    await openRecordsTab([run]);
    expect(screen.queryByRole('button', {name: 'Delete'})).toBeNull();

    act(() => screen.UNSAFE_getByType(SwipeRow).props.swipeGestureBegan());
    await pressButton('Delete');

    expect(screen.getByText('Delete this record?')).toBeVisible();
  });

  it('is offered to screen readers as an action of the row', async () => {
    await openRecordsTab([run]);

    fireEvent(getRow('River run'), 'accessibilityAction', {
      nativeEvent: {actionName: 'Delete'},
    });

    expect(screen.getByText('Delete this record?')).toBeVisible();
  });

  it('reports a storage failure and keeps the record', async () => {
    const {adapters} = await openRecordsTab([run]);
    adapters.storage.failNextWrite();

    await deleteRecord('River run');

    expect(screen.getByText(/^Couldn't save to this phone/)).toBeVisible();
    expect(listRowTitles()).toEqual(['River run']);
  });
});
