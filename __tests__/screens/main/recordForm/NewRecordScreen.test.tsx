import {act, fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo, Keyboard} from 'react-native';
import {FieldScroller} from '../../../../src/screens/main/recordForm/useFieldScroller';
import {
  chooseCategory,
  isFormOpen,
  launchNewRecord,
  typeText,
} from '../../../support/recordFormActions';
import {flushPromises, pressButton} from '../../../support/renderApp';
import {dismissUnlocks} from '../../../support/unlockActions';

afterEach(() => jest.restoreAllMocks());

async function launchWithTitle(...args: Parameters<typeof launchNewRecord>) {
  const app = await launchNewRecord(...args);
  typeText('Title', 'River run');
  return app;
}

function toggleChip(name: string) {
  fireEvent.press(screen.getByRole('checkbox', {name}));
}

it('shows typed text in the same render, so that Hangul composition continues', async () => {
  await launchNewRecord('everyday');

  typeText('Title', '하');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('하');
});

it('announces what saving would unlock', async () => {
  await launchWithTitle('everyday');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Saving unlocks /),
  );
});

describe('saving', () => {
  it('uploads the typed fields and closes', async () => {
    const {account} = await launchWithTitle('exercise');
    toggleChip('Mountain top');
    typeText('Distance in km', '10,5');
    typeText('Note (optional)', ' Windy ');

    await pressButton('Save');
    await dismissUnlocks();

    expect(await account.listRecords()).toMatchObject([
      {
        categoryId: 'exercise',
        title: 'River run',
        date: '2027-01-10',
        distanceKm: 10.5,
        eventTypes: ['summit'],
        note: 'Windy',
      },
    ]);
    expect(isFormOpen()).toBe(false);
  });

  it('dismisses the keyboard', async () => {
    await launchWithTitle('exercise');
    const dismiss = jest.spyOn(Keyboard, 'dismiss');

    await pressButton('Save');

    expect(dismiss).toHaveBeenCalled();
  });

  it('saves the date shown when midnight passes while the form is open', async () => {
    const {account, adapters} = await launchWithTitle('everyday', {
      now: '2027-01-09T23:59:00+09:00',
    });
    adapters.clock.setNow('2027-01-10T00:01:00+09:00');
    act(() => adapters.lifecycle.emitForeground());
    await screen.findByRole('button', {name: 'Date: Yesterday, 9 Jan'});

    await pressButton('Save');

    expect(await account.listRecords()).toMatchObject([{date: '2027-01-09'}]);
  });

  it.each(['Save', 'Save and add another'])(
    'creates one record when "%s" is tapped twice',
    async name => {
      const {account} = await launchWithTitle('everyday');
      const button = screen.getByRole('button', {name});

      fireEvent.press(button);
      fireEvent.press(button);
      await flushPromises();

      expect(await account.listRecords()).toHaveLength(1);
    },
  );

  it('reports a failed write and keeps the text', async () => {
    const {adapters} = await launchWithTitle('everyday');
    adapters.storage.failNextWrite();

    await pressButton('Save');

    expect(screen.getByText(/^Couldn't save to this phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('River run');
  });

  it('saves on the tap after a failed write', async () => {
    const {account, adapters} = await launchWithTitle('everyday');
    adapters.storage.failNextWrite();
    await pressButton('Save');

    await pressButton('Save');

    expect(await account.listRecords()).toMatchObject([{title: 'River run'}]);
  });

  it('keeps only the category and the date after "Save and add another"', async () => {
    await launchWithTitle('travel');
    toggleChip('Camping');
    await pressButton(/^Date: /);
    await pressButton('Mon 4 Jan 2027');

    await pressButton('Save and add another');
    await dismissUnlocks();

    expect(screen.getByLabelText('Category: Travel')).toBeOnTheScreen();
    expect(screen.getByLabelText('Date: 4 Jan 2027')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
    expect(screen.getByRole('checkbox', {name: 'Camping'})).not.toBeChecked();
  });
});

describe('validation', () => {
  it('names each missing field', async () => {
    await launchNewRecord(null);

    await pressButton('Save');

    expect(screen.getByText('Choose a category.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
  });

  it('reveals the topmost invalid field', async () => {
    const revealField = jest.spyOn(FieldScroller.prototype, 'revealField');
    await launchWithTitle('exercise');
    typeText('Note (optional)', '가'.repeat(501));
    typeText('Distance in km', '0');

    await pressButton('Save');

    expect(revealField.mock.calls).toEqual([['distanceKm']]);
  });

  it('removes an error once the field is valid', async () => {
    await launchNewRecord('everyday');
    await pressButton('Save');

    typeText('Title', 'Stew');
    await flushPromises();

    expect(screen.queryByText('Enter a title.')).toBeNull();
  });

  it('accepts a title of 59 syllables and an emoji', async () => {
    const {account} = await launchNewRecord('everyday');
    const title = `${'가'.repeat(59)}🎉`;
    typeText('Title', title);

    await pressButton('Save');

    expect(await account.listRecords()).toMatchObject([{title}]);
  });

  it('refuses a title of 60 syllables and an emoji, and keeps it whole', async () => {
    await launchNewRecord('everyday');
    const title = `${'가'.repeat(60)}🎉`;
    typeText('Title', title);

    await pressButton('Save');

    expect(screen.getByText('61 / 60')).toBeOnTheScreen();
    expect(screen.getByText('Use 60 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue(title);
    expect(screen.getByLabelText('Title')).not.toHaveProp('maxLength');
  });

  it.each([
    ['42,195', /^A comma could mean decimals or thousands/],
    ['0', 'Enter more than 0.'],
    ['-1', 'Enter more than 0.'],
    ['1e3', 'Enter a number, such as 10.5.'],
    ['1,2,3', 'Enter a number, such as 10.5.'],
    ['500m', 'Enter kilometres: 500 m is 0.5.'],
    ['40001', 'Enter 40,000 or less.'],
  ])('explains why the distance %s is refused', async (text, message) => {
    await launchWithTitle('exercise');
    typeText('Distance in km', text);

    await pressButton('Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance in km')).toHaveDisplayValue(text);
  });
});

describe('unlock preview', () => {
  it.each([
    ['10', true],
    ['10.0', true],
    ['10,5', true],
    ['10 km', true],
    ['１０', true],
    ['9,9', false],
    ['9.9999', false],
  ])('agrees with the server on the distance %s', async (text, isUnlocked) => {
    const {account} = await launchWithTitle('exercise');
    typeText('Distance in km', text);
    const isPreviewed = screen.queryByText('First 10K') !== null;

    await pressButton('Save');

    const {unlocks} = await account.getBook();
    expect([
      isPreviewed,
      unlocks.some(({achievementId}) => achievementId === 'exercise_10km'),
    ]).toEqual([isUnlocked, isUnlocked]);
  });

  it('lists every achievement that the draft would unlock', async () => {
    await launchNewRecord('everyday');

    toggleChip('New dish');

    expect(screen.getByRole('status')).toHaveAccessibleName(
      /^Saving unlocks 2 achievements: .*Home Chef/,
    );
  });
});

describe('switching category', () => {
  it('restores the chips of a category that is chosen again', async () => {
    await launchNewRecord('travel');
    toggleChip('Camping');

    await chooseCategory('learning');
    await chooseCategory('travel');

    expect(screen.getByRole('checkbox', {name: 'Camping'})).toBeChecked();
  });

  it('saves the text without the chips of the previous category', async () => {
    const {account} = await launchWithTitle('travel');
    toggleChip('Camping');
    await chooseCategory('learning');

    await pressButton('Save');

    expect(await account.listRecords()).toMatchObject([
      {categoryId: 'learning', title: 'River run', eventTypes: []},
    ]);
  });
});

describe('leaving', () => {
  it('closes an untouched form without a prompt', async () => {
    await launchNewRecord(null);

    await pressButton('Back');

    expect(isFormOpen()).toBe(false);
  });

  it('keeps the text after "Keep editing"', async () => {
    await launchWithTitle(null);
    await pressButton('Back');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('River run');
  });

  it('closes without saving after "Discard"', async () => {
    const {account} = await launchWithTitle('everyday');
    await pressButton('Back');

    await pressButton('Discard');

    expect(isFormOpen()).toBe(false);
    expect(await account.listRecords()).toEqual([]);
  });
});
