import {act, fireEvent, screen} from '@testing-library/react-native';
import {createUuid} from '../../../../dev/fakes/createUuid';
import {buildFields, buildStreak} from '../../../support/builders';
import {
  createAppWithRecords,
  createTestApp,
  openTab,
  pressButton,
  setOnline,
  type TestApp,
} from '../../../support/renderApp';
import {dismissUnlocks} from '../../../support/unlockActions';

async function openDetail(app: TestApp, category: string, caption: string) {
  await app.launchSignedIn();
  await openTab(category);
  await pressButton(new RegExp(`^${caption}, `));
}

describe('an unlocked entry', () => {
  it('shows its unlock date and the own date of its record', async () => {
    const app = await createTestApp();
    await app.account.http.post('/records', {
      id: createUuid(),
      revision: createUuid(),
      ...buildFields({date: '2016-02-19'}),
    });
    await app.account.markUnlocksSeen();

    await openDetail(app, 'Everyday', 'First Record');

    expect(screen.getByText('10 Jan 2027')).toBeOnTheScreen();
    expect(screen.getByLabelText('Walk, 19 Feb 2016')).toBeOnTheScreen();
  });

  it('opens its record', async () => {
    const app = await createAppWithRecords([buildFields()]);
    await openDetail(app, 'Everyday', 'First Record');

    await pressButton(/^Walk, /);

    expect(screen.getByDisplayValue('Walk')).toBeOnTheScreen();
  });

  it('says that its record was deleted', async () => {
    const app = await createAppWithRecords([buildFields()]);
    const [record] = await app.account.listRecords();
    await app.account.http.delete(
      `/records/${record!.id}?baseRevision=${record!.revision}`,
    );

    await openDetail(app, 'Everyday', 'First Record');

    expect(screen.getByText(/was deleted/)).toBeOnTheScreen();
  });

  it('does not report a record as deleted before it is downloaded', async () => {
    const app = await createAppWithRecords([buildFields()]);
    app.connection.holdNext('GET /records');

    await openDetail(app, 'Everyday', 'First Record');

    expect(screen.getByText(/still downloading/)).toBeOnTheScreen();
  });

  it('names its district', async () => {
    const app = await createTestApp();
    await app.account.addVisits([
      {
        province: '서울특별시',
        district: '마포구',
        firstVisitedOn: '2027-01-10',
      },
    ]);
    await app.account.markUnlocksSeen();

    await openDetail(app, 'Region', 'You Are Here');

    expect(screen.getByText('Mapo-gu, Seoul')).toBeOnTheScreen();
  });

  it('is provisional until its record syncs', async () => {
    const app = await createTestApp();
    await openDetail(app, 'Everyday', 'Log your first record');
    act(() => app.adapters.network.setOnline(false));
    await pressButton('Log a record');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Walk');
    await pressButton('Save');
    await dismissUnlocks();
    expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();

    await setOnline(app, true);

    expect(screen.getByText('Unlocked')).toBeOnTheScreen();
    expect(screen.queryByText('Waiting to sync')).toBeNull();
  });
});

describe('a locked entry', () => {
  it('shows the progress of a streak and whether today is logged', async () => {
    const app = await createAppWithRecords(buildStreak('2027-01-09', 23));

    await openDetail(app, 'Everyday', 'Log a record 30 days in a row');

    expect(screen.getByText('23 / 30')).toBeOnTheScreen();
    expect(
      screen.getByText('7 more days to go. Nothing logged today yet.'),
    ).toBeOnTheScreen();
  });

  it('opens the form on the day that broke the streak', async () => {
    const app = await createAppWithRecords(buildStreak('2027-01-10', 4));
    await openDetail(app, 'Everyday', 'Log a record 7 days in a row');

    await pressButton('Log 6 Jan');

    expect(screen.getByLabelText(/^Date: .*6 Jan/)).toBeOnTheScreen();
  });

  it('opens the form prefilled for its rule', async () => {
    const app = await createTestApp();
    await openDetail(app, 'Exercise', 'Cover 21 km in one workout');

    await pressButton('Log a record');

    expect(screen.getByDisplayValue('21')).toBeOnTheScreen();
  });

  it('lists what an all-clear needs, with the state of each entry', async () => {
    const app = await createAppWithRecords([
      buildFields({categoryId: 'travel'}),
    ]);

    await openDetail(app, 'Travel', 'Unlock the 6 other Travel entries');

    expect(screen.getAllByLabelText(/, locked$/)).toHaveLength(5);
    expect(screen.getByLabelText(/, unlocked$/)).toHaveTextContent(
      /Bags Packed/,
    );
  });

  it('explains that a region entry needs the denied location', async () => {
    const app = await createTestApp();
    app.adapters.location.permission = 'blocked';

    await openDetail(app, 'Region', 'Visit 5 districts');

    expect(
      screen.getByRole('button', {name: 'Open Settings'}),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Log a record'})).toBeNull();
  });
});
