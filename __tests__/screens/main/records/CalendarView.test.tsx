import {screen} from '@testing-library/react-native';
import {millisecondsInDay} from 'date-fns/constants';
import {listRowTitles, openRecordsTab} from '../../../support/recordsActions';
import {
  emitForeground,
  openTab,
  pressButton,
  type TestApp,
} from '../../../support/renderApp';

let app: TestApp;

beforeEach(async () => {
  app = await openRecordsTab([
    {title: 'Concert', date: '2026-12-20'},
    {title: 'Haircut', date: '2027-01-05'},
    {title: 'Picnic'},
  ]);
  await openTab('Calendar');
});

it("starts with today's records", () => {
  expect(listRowTitles()).toEqual(['Picnic']);
});

it('lists the records of the chosen day', async () => {
  await pressButton('Tue 5 Jan 2027, 1 record');

  expect(listRowTitles()).toEqual(['Haircut']);
});

it('says that a day has no records', async () => {
  await pressButton('Wed 6 Jan 2027');

  expect(screen.getByText(/^Nothing logged on this day/)).toBeVisible();
});

it('selects the latest day with a record in another month', async () => {
  await pressButton('Previous month');

  expect(listRowTitles()).toEqual(['Concert']);
});

it('returns from another month to today', async () => {
  await pressButton('Previous month');
  await pressButton('Back to today');

  expect(listRowTitles()).toEqual(['Picnic']);
});

it('opens the form on the chosen day', async () => {
  await pressButton('Wed 6 Jan 2027');
  await pressButton('New record on 6 Jan 2027');

  expect(screen.getByLabelText(/^Date: .*6 Jan/)).toBeVisible();
});

it('follows today across midnight', async () => {
  app.adapters.clock.offsetMs += millisecondsInDay;
  await emitForeground(app);

  expect(screen.getByLabelText('New record on 11 Jan 2027')).toBeVisible();
});
