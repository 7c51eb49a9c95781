import {fireEvent, screen} from '@testing-library/react-native';
import {listKeystrokes} from '../../../../dev/listKeystrokes';
import {searchQualifications} from '../../../../src/domain/qualificationSearch';
import {launchNewRecord, typeText} from '../../../support/recordFormActions';
import {
  emitForeground,
  flushPromises,
  pressButton,
} from '../../../support/renderApp';

const searchLabel = 'Search qualifications';
const engineerRow = {
  name: 'Engineer Information Processing, 정보처리기사, Engineer',
};

async function launchPicker() {
  const app = await launchNewRecord('qualification');
  await pressButton(/^Qualification: /);
  return app;
}

async function searchFor(query: string) {
  typeText(searchLabel, query);
  const count = searchQualifications(query).length;
  await screen.findByText(new RegExp(`^${count} qualifications?$`));
}

it('counts all 613 qualifications and renders one screenful', async () => {
  await launchPicker();

  expect(screen.getByText('613 qualifications')).toBeOnTheScreen();
  expect(screen.getAllByRole('radio').length).toBeLessThan(30);
});

it('finds a qualification by a search alias without showing the alias', async () => {
  await launchPicker();

  await searchFor('정처기');

  expect(screen.getByRole('radio', engineerRow)).toBeOnTheScreen();
  expect(screen.queryByText(/정처기/)).toBeNull();
});

it('keeps the input and the results through Hangul composition and syncs', async () => {
  const {adapters} = await launchPicker();
  const input = screen.getByLabelText(searchLabel);

  for (const text of listKeystrokes('정보')) {
    await searchFor(text);
    await emitForeground({adapters});

    // A remounted input would lose the focus and the composing syllable.
    expect(screen.getByLabelText(searchLabel) === input).toBe(true);
    expect(input).toHaveDisplayValue(text);
    expect(screen.getAllByRole('radio')).not.toHaveLength(0);
  }
});

it('keeps the previous results until the debounce ends', async () => {
  await launchPicker();

  typeText(searchLabel, '토익');

  expect(screen.getByText('613 qualifications')).toBeOnTheScreen();
});

it('blocks saving without a selection', async () => {
  await launchNewRecord('qualification');
  typeText('Title', 'Passed');

  await pressButton('Save');

  expect(screen.getByText(/^Choose a qualification/)).toBeOnTheScreen();
});

it('removes both errors when a selection fills the empty title', async () => {
  await launchNewRecord('qualification');
  await pressButton('Save');
  await pressButton(/^Qualification: /);
  await searchFor('정보처리기사');

  fireEvent.press(screen.getByRole('radio', engineerRow));
  await flushPromises();

  expect(screen.queryAllByRole('alert')).toHaveLength(0);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue(
    'Engineer Information Processing',
  );
});

it.each([
  ['without a match', 'TOEIC 900'],
  ['from the end of the results', '정보처리기사'],
])('moves the query to a Learning record %s', async (_, query) => {
  const {account} = await launchPicker();
  await searchFor(query);

  await pressButton('Log it in Learning');
  await pressButton('Save');

  expect(await account.listRecords()).toMatchObject([
    {categoryId: 'learning', title: query, qualificationCode: null},
  ]);
});
