import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';
import {listRowTitles, openRecordsTab} from '../../../support/recordsActions';
import {flushPromises, openTab, pressButton} from '../../../support/renderApp';

async function typeQuery(query: string) {
  fireEvent.changeText(screen.getByLabelText('Search'), query);
  await flushPromises();
}

beforeEach(async () => {
  await openRecordsTab([
    {title: 'River run', categoryId: 'exercise', date: '2027-01-03'},
    {title: 'Picnic', note: 'By the river', date: '2027-01-02'},
    {title: 'Haircut', date: '2027-01-01'},
  ]);
  await pressButton('Search records');
});

afterEach(() => jest.restoreAllMocks());

it('counts the matches in titles and notes', async () => {
  await typeQuery('river');

  expect(listRowTitles()).toEqual(['River run', 'Picnic']);
  expect(screen.getByText('2 results')).toBeVisible();
});

it('filters by category without a query', async () => {
  await openTab('Everyday');

  expect(listRowTitles()).toEqual(['Picnic', 'Haircut']);
});

it('says that nothing matches', async () => {
  await typeQuery('volcano');

  expect(screen.getByText(/^No records match/)).toBeVisible();
});

it('widens a search with no match to all categories', async () => {
  await typeQuery('haircut');
  await openTab('Travel');

  await pressButton('Search all');

  expect(listRowTitles()).toEqual(['Haircut']);
});

it.each(['Clear search', 'Close'])(
  'lists every record after "%s"',
  async name => {
    await typeQuery('haircut');

    await pressButton(name);

    expect(listRowTitles()).toHaveLength(3);
  },
);

it("closes on Android's back button", async () => {
  await pressButton('Close');
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await pressButton('Search records');
  const pressBack = addListener.mock.lastCall![1] as () => boolean;

  act(() => void pressBack());

  expect(screen.queryByLabelText('Search')).toBeNull();
});
