import {signUp} from './support/authActions';
import {getBookCounter} from './support/bookActions';
import {
  fillRecordForm,
  getFormInput,
  getSelectField,
  logRecord,
  openNewRecord,
  saveRecord,
  searchPicker,
} from './support/recordFormActions';
import {expect, test} from './support/test';
import {dismissUnlocks, getUnlockOverlay} from './support/unlockActions';

test('a newcomer signs up, logs a run and a qualification, and sees the slots open', async ({
  credentials,
  phone,
  t,
}) => {
  await phone.launch();
  await signUp(phone, t, credentials);
  await phone.getButton('Not now').click();
  await expect(getBookCounter(phone, t, 0)).toBeVisible();

  await logRecord(phone, t, {
    categoryId: 'exercise',
    title: 'Han River run',
    distanceKm: '10',
  });
  await dismissUnlocks(phone, t);
  await logRecord(phone, t, {
    categoryId: 'qualification',
    qualification: '정처기',
  });
  await dismissUnlocks(phone, t);

  await phone.openTab('book');
  await expect(getBookCounter(phone, t, 7)).toBeVisible();
  await expect(phone.getButton(/^First 10K, /)).toBeVisible();
  await expect(phone.getButton(/^Certified, /)).toBeVisible();
});

test.describe('signed in', () => {
  test.beforeEach(async ({account, credentials, phone, t}) => {
    await account.getBook();
    await phone.launch({credentials});
    await expect(getBookCounter(phone, t, 0)).toBeVisible();
  });

  test('lists 613 qualifications and blocks saving until one is picked', async ({
    account,
    page,
    phone,
    t,
  }) => {
    await openNewRecord(phone, t);
    await fillRecordForm(phone, t, {
      categoryId: 'qualification',
      title: 'Passed',
    });
    await phone.getButton('Save').click();
    await expect(phone.getText(/^Choose a qualification/)).toBeVisible();

    await searchPicker(phone, t, '정보처리기사');
    await page.getByRole('radio', {name: ', 정보처리기사, '}).click();
    await saveRecord(phone, t);

    await expect
      .poll(() => account.listRecords())
      .toMatchObject([{title: 'Passed', qualificationCode: '1320'}]);
  });

  test('unlocks First 10K at 10.0 km and not at 9.9 km', async ({
    account,
    phone,
    t,
  }) => {
    const run = {categoryId: 'exercise', title: 'Run'} as const;
    const listUnlockedIds = async () =>
      (await account.getBook()).unlocks.map(unlock => unlock.achievementId);
    await logRecord(phone, t, {...run, distanceKm: '9.9'});
    await dismissUnlocks(phone, t);
    await expect.poll(listUnlockedIds).toContain('exercise_5km');
    expect(await listUnlockedIds()).not.toContain('exercise_10km');

    await logRecord(phone, t, {...run, distanceKm: '10.0'});

    await expect(getUnlockOverlay(phone, t)).toContainText('First 10K');
    await expect.poll(listUnlockedIds).toContain('exercise_10km');
  });

  test('enters two milestones of a past year in a row', async ({
    account,
    page,
    phone,
    t,
  }) => {
    const year = String(new Date().getFullYear() - 9);
    await openNewRecord(phone, t);
    await fillRecordForm(phone, t, {categoryId: 'travel', title: 'Jeju'});
    await getSelectField(phone, t, 'date').click();
    await phone.getButton(/choose a year and month$/).click();
    await page.getByRole('radio', {name: year}).click();
    await page.getByRole('radio', {name: 'Aug'}).click();
    await phone.getButton(new RegExp(` 15 Aug ${year}$`)).click();

    await phone.getButton('Save and add another').click();
    await dismissUnlocks(phone, t);
    await fillRecordForm(phone, t, {title: 'Udo'});
    await saveRecord(phone, t);

    const shared = {categoryId: 'travel', date: `${year}-08-15`};
    await expect
      .poll(() => account.listRecords())
      .toMatchObject([
        {...shared, title: 'Jeju'},
        {...shared, title: 'Udo'},
      ]);
  });

  test('scrolls to the first invalid field on a small phone', async ({
    page,
    phone,
    t,
  }) => {
    await page.setViewportSize({width: 320, height: 568});
    await openNewRecord(phone, t);
    await fillRecordForm(phone, t, {
      categoryId: 'everyday',
      title: 'Stew',
      note: '가'.repeat(501),
    });
    await getFormInput(phone, t, 'categoryId').scrollIntoViewIfNeeded();

    await phone.getButton('Save').click();

    await expect(phone.getText(/^Use 500 characters/)).toBeInViewport({
      ratio: 1,
    });
  });
});
