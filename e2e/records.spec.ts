import {
  addRemoteRecords,
  listRemoteTitles,
} from '../dev/sampleData/remoteWrites';
import {getPastDate} from './support/dates';
import {fillRecordForm, saveRecord} from './support/recordFormActions';
import {
  getRecordRow,
  launchOnRecord,
  openCalendar,
  openRecordMenu,
  openSearch,
  swipeRowLeft,
} from './support/recordsActions';
import {expect, test} from './support/test';

test.use({hasTouch: true});

test.beforeEach(async ({account, credentials, phone}) => {
  await addRemoteRecords(account, [
    {
      title: '정보처리기사 공부',
      categoryId: 'learning',
      date: getPastDate(400),
    },
    {
      title: 'River run',
      categoryId: 'exercise',
      date: getPastDate(1),
      distanceKm: 3.2,
      note: 'Windy',
    },
    {title: 'Baked bread'},
  ]);
  await launchOnRecord(phone, credentials, 'River run');
});

test('deletes a swiped record after confirmation', async ({
  account,
  page,
  phone,
}) => {
  await swipeRowLeft(phone, 'River run');
  await phone.getButton('Delete').click();
  await page.getByRole('dialog').getByRole('button', {name: 'Delete'}).click();

  await expect(getRecordRow(phone, 'River run')).toBeHidden();
  await expect.poll(() => listRemoteTitles(account)).not.toContain('River run');
});

test('logs a record again for today in two taps', async ({
  account,
  phone,
  t,
}) => {
  await openRecordMenu(phone, t, 'River run');
  await phone.getButton('Log again today').click();

  await expect(phone.getButton(/^River run, Today/)).toBeVisible();
  await expect
    .poll(() => account.listRecords())
    .toContainEqual(
      expect.objectContaining({
        title: 'River run',
        date: getPastDate(0),
        distanceKm: 3.2,
      }),
    );
});

test('dates a new record on the day chosen in the calendar', async ({
  account,
  phone,
  t,
}) => {
  await openCalendar(phone, t);
  await phone.getButton('Previous month').click();
  await phone.getButton(/^\w+ 15 \w+ \d+/).click();
  await phone.getButton(/^New record on 15 /).click();
  await fillRecordForm(phone, t, {categoryId: 'everyday', title: 'Haircut'});
  await saveRecord(phone, t);

  await expect(getRecordRow(phone, 'Haircut')).toBeVisible();
  await expect
    .poll(() => account.listRecords())
    .toContainEqual(
      expect.objectContaining({
        title: 'Haircut',
        date: expect.stringMatching(/-15$/),
      }),
    );
});

test('keeps the match and the typed text while Hangul is composed', async ({
  phone,
  t,
}) => {
  const searchBox = await openSearch(phone, t);

  for (const text of ['ㅈ', '저', '정', '정ㅂ', '정보']) {
    await searchBox.fill(text);
    await phone.emitForeground();

    await expect(phone.getText('1 result')).toBeVisible();
    await expect(getRecordRow(phone, '정보처리기사 공부')).toBeVisible();
    await expect(searchBox).toHaveValue(text);
    await expect(searchBox).toBeFocused();
  }
});
