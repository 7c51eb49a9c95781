import {fireEvent, screen} from '@testing-library/react-native';
import {Text as SvgText} from 'react-native-svg';
import {
  createTestApp,
  flushPromises,
  openTab,
  pressButton,
} from '../../../support/renderApp';

const blankFields = {
  note: null,
  distanceKm: null,
  qualificationCode: null,
  eventTypes: [],
};
const records = [
  {
    ...blankFields,
    categoryId: 'learning',
    title: 'Left university',
    date: '2019-02-22',
    eventTypes: ['graduation'],
  },
  {
    ...blankFields,
    categoryId: 'exercise',
    title: 'River run',
    date: '2027-01-09',
    distanceKm: 4.25,
  },
  {
    ...blankFields,
    categoryId: 'exercise',
    title: 'Hill run',
    date: '2027-01-10',
    distanceKm: 3.25,
  },
  {
    ...blankFields,
    categoryId: 'travel',
    title: 'Train ride',
    date: '2027-01-10',
    distanceKm: 120,
  },
];

async function openStats(storedRecords = records) {
  const app = await createTestApp();
  await app.account.uploadRecords(storedRecords);
  await app.account.markUnlocksSeen();
  await app.launchSignedIn();
  await openTab('Stats');
}

it('invites a new account to log a record', async () => {
  await openStats([]);

  await pressButton('Log a record');

  expect(
    await screen.findByRole('heading', {name: 'New record'}),
  ).toBeVisible();
});

it.each([
  'Records: 4',
  'Active days: 3',
  'Current streak: 2',
  'Best streak: 2',
  'Exercise km: 7.5',
  'Districts: 0',
])('shows the all-time total "%s"', async label => {
  await openStats();

  expect(await screen.findByLabelText(label)).toBeVisible();
});

it('limits the totals to the chosen year', async () => {
  await openStats();

  await openTab('2019');

  expect(screen.getByLabelText('Records: 1')).toBeVisible();
});

it('describes the heat map to screen readers', async () => {
  await openStats();

  expect(
    await screen.findByLabelText('Days with a record in 2027. Jan: 2 days'),
  ).toBeVisible();
});

it('steps the heat map to the previous year that has data', async () => {
  await openStats();

  await pressButton('Previous year');

  expect(
    screen.getByLabelText('Days with a record in 2019. Feb: 1 day'),
  ).toBeVisible();
});

it('describes the monthly chart to screen readers', async () => {
  await openStats();

  await openTab('2027');

  expect(
    screen.getByLabelText('Jan: 3 records (Exercise 2, Travel 1)'),
  ).toBeVisible();
});

it('labels the chart axis in the pixel font', async () => {
  await openStats();
  const chart = await screen.findByLabelText(/^Jan: 3 records/);

  fireEvent(chart, 'layout', {nativeEvent: {layout: {width: 340}}});
  await flushPromises();

  const december = chart
    .findAllByType(SvgText)
    .find(({props}) => props.children === '12');
  expect(december?.props.fontFamily).toBe('Galmuri11-Regular');
});

it("opens an unlock's details from its record's date on the timeline", async () => {
  await openStats();

  await pressButton('Cap and Gown, 22 Feb 2019, Left university');

  expect(await screen.findByText('Unlocked by this record')).toBeVisible();
});
