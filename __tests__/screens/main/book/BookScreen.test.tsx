import {act, fireEvent, screen} from '@testing-library/react-native';
import {Slot} from '../../../../src/screens/main/book/Slot';
import {buildFields, buildStreak} from '../../../support/builders';
import {
  createAppWithRecords,
  createTestApp,
  emitForeground,
  openTab,
  pressButton,
  pullToRefresh,
  setOnline,
} from '../../../support/renderApp';

const invitation = 'Your story so far';

it('exposes all 59 slots without scrolling', async () => {
  await (await createTestApp()).launchSignedIn();
  await screen.findByRole('heading', {name: 'Region'});

  for (let cardCount = 1; cardCount < 6; cardCount++) {
    fireEvent(screen.getByRole('heading', {name: 'Region'}), 'layout');
  }

  expect(screen.getAllByLabelText(/, locked/)).toHaveLength(59);
});

it('shows only the selected category', async () => {
  await (await createTestApp()).launchSignedIn();

  await openTab('Exercise');

  expect(screen.getAllByLabelText(/, locked/)).toHaveLength(8);
});

it.each([
  'Warm-Up, unlocked',
  'Reach a mountain top, locked',
  'Log 30 workouts, locked, 1 of 30',
  'Cover 10 km in one workout, locked, 9.9999 of 10 km',
])('labels a slot "%s"', async name => {
  const app = await createAppWithRecords([
    buildFields({
      categoryId: 'exercise',
      distanceKm: 9.9999,
      date: '2027-01-01',
    }),
  ]);
  await app.launchSignedIn();

  await openTab('Exercise');

  expect(screen.getByRole('button', {name})).toBeOnTheScreen();
});

it.each([
  ['2027-01-09', 'First Record, unlocked, new'],
  ['2027-01-08', 'First Record, unlocked'],
])('labels an unlock of %s "%s"', async (date, label) => {
  await (await createAppWithRecords([buildFields({date})])).launchSignedIn();

  await openTab('Everyday');

  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

it('ends the streak on foreground while offline', async () => {
  const {adapters, launchSignedIn} = await createAppWithRecords(
    buildStreak('2027-01-08', 10),
    {now: '2027-01-08T21:00:00+09:00'},
  );
  await launchSignedIn();
  await screen.findByText('10 days');
  act(() => adapters.network.setOnline(false));
  const foregroundOn = async (date: string) => {
    adapters.clock.setNow(`${date}T09:00:00+09:00`);
    await emitForeground({adapters});
  };

  await foregroundOn('2027-01-09');
  expect(screen.getByLabelText('Current streak: 10 days')).toBeOnTheScreen();

  await foregroundOn('2027-01-10');
  expect(screen.getByLabelText('Current streak: 0 days')).toBeOnTheScreen();
});

it('opens the closest entry', async () => {
  const app = await createAppWithRecords(buildStreak('2027-01-10', 6));
  await app.launchSignedIn();

  await pressButton('Closest next, Full Week, 6 of 7');

  expect(screen.getByRole('heading', {name: 'Full Week'})).toBeOnTheScreen();
});

it('opens a prefilled form from the invitation', async () => {
  await (await createTestApp()).launchSignedIn();

  await pressButton('Went abroad');

  expect(screen.getByRole('checkbox', {checked: true})).toHaveTextContent(
    /Abroad/,
  );
});

it('shows no invitation once the account has a record', async () => {
  await (await createAppWithRecords([buildFields()])).launchSignedIn();

  await screen.findByLabelText('1 of 59 unlocked');

  expect(screen.queryByText(invitation)).toBeNull();
});

it('re-renders only the slots whose state changed', async () => {
  const app = await createAppWithRecords([buildFields()]);
  await app.launchSignedIn();
  await openTab('Everyday');
  // A render of a slot passes a new props object to its child.
  const readChildProps = () =>
    screen.UNSAFE_getAllByType(Slot.type).map(({props, children}) => ({
      id: props.achievement.id,
      childProps: (children[0] as {props: object}).props,
    }));
  const previousProps = readChildProps();

  await app.account.uploadRecords([buildFields()]);
  await pullToRefresh();

  const renderedIds = readChildProps()
    .filter(
      ({childProps}, index) => childProps !== previousProps[index]!.childProps,
    )
    .map(({id}) => id);
  expect(renderedIds).toEqual([
    'records_10',
    'records_50',
    'records_100',
    'records_500',
  ]);
});

describe('on a new device', () => {
  it('shows no counter while the book loads', async () => {
    const app = await createTestApp();
    app.connection.holdNext('GET /book');

    await app.launchSignedIn();

    expect(await screen.findByText('Opening your book…')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/of 59 unlocked/)).toBeNull();
  });

  it('opens the book when the connection returns', async () => {
    const app = await createTestApp();
    app.adapters.network.setOnline(false);
    await app.launchSignedIn();
    await screen.findByText(/not on this phone yet/);

    await setOnline(app, true);

    expect(await screen.findByLabelText('0 of 59 unlocked')).toBeOnTheScreen();
  });

  it('retries after a failed load', async () => {
    const app = await createTestApp();
    app.connection.addFault({kind: 'lostRequest'}, {count: Infinity});
    await app.launchSignedIn();
    await screen.findByText("Can't open your book");

    app.connection.clearFaults();
    await pressButton('Try again');

    expect(await screen.findByLabelText('0 of 59 unlocked')).toBeOnTheScreen();
  });

  it('shows the download in place of the invitation', async () => {
    const app = await createAppWithRecords(buildStreak('2027-01-10', 2));
    app.connection.holdNext('GET /records');

    await app.launchSignedIn();

    expect(await screen.findByText('0 / 2')).toBeOnTheScreen();
    expect(screen.queryByText(invitation)).toBeNull();
  });
});
