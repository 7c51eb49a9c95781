import {buildFields, buildStreak} from '../__tests__/support/builders';
import {getBookCounter, getSlot} from './support/bookActions';
import {getPastDate, getToday} from './support/dates';
import {
  fillRecordForm,
  logRecord,
  saveRecord,
} from './support/recordFormActions';
import {expect, test} from './support/test';
import {dismissUnlocks, getUnlockOverlay} from './support/unlockActions';

test('shows a new account 59 locked slots and 0 / 59', async ({
  account,
  credentials,
  phone,
  t,
}) => {
  expect((await account.getBook()).unlocks).toEqual([]);

  await phone.launch({credentials});

  await expect(getBookCounter(phone, t, 0)).toHaveText('0 / 59');
  await expect(phone.getButton(/, locked/)).toHaveCount(59);
  await expect(phone.getButton(/, unlocked/)).toHaveCount(0);
});

test('unlocks First Record with an overlay and a notification', async ({
  account,
  credentials,
  page,
  phone,
  t,
}) => {
  await phone.launch({credentials});

  await logRecord(phone, t, {title: 'Watered the plants'});

  const overlay = getUnlockOverlay(phone, t);
  await expect(overlay).toContainText('First Record');
  await expect(overlay.locator('canvas')).toBeVisible();
  await expect
    .poll(() => phone.listNotifications())
    .toEqual([
      {title: 'Unlocked: First Record', body: 'Log your first record'},
    ]);
  await expect(page.locator('audio, video')).toHaveCount(0);
  await phone.getButton('OK').click();
  await phone.openTab('book');
  await expect(getBookCounter(phone, t, 1)).toBeVisible();
  await expect
    .poll(async () => (await account.getBook()).unlocks)
    .toMatchObject([{achievementId: 'first_record', seen: true}]);
});

test('unlocks the 30-day streak with a record after 29 days', async ({
  account,
  credentials,
  phone,
  t,
}) => {
  await account.uploadRecords(buildStreak(getPastDate(1), 29));
  await account.markUnlocksSeen();
  await phone.launch({credentials});
  await expect(getSlot(phone, 'streak_30')).toHaveAccessibleName(/29 of 30$/);

  await getSlot(phone, 'streak_30').click();
  await phone.getButton('Log a record').click();
  await fillRecordForm(phone, t, {categoryId: 'everyday', title: 'Day 30'});
  await saveRecord(phone, t);

  await expect(getUnlockOverlay(phone, t)).toContainText('On Fire');
  await expect
    .poll(async () => (await account.getBook()).unlocks.at(-1))
    .toMatchObject({achievementId: 'streak_30'});
});

test('keeps an entry unlocked after its record is deleted', async ({
  account,
  credentials,
  phone,
  t,
}) => {
  await account.uploadRecords([buildFields({date: getToday()})]);
  await phone.launch({credentials});
  await dismissUnlocks(phone, t);

  await getSlot(phone, 'first_record').click();
  await phone.getButton(/^Walk, /).click();
  await phone.getButton(t('recordForm.deleteRecord')).click();
  await phone.getButton(t('common.delete')).click();

  await expect(phone.getText(t('book.detail.trigger.deleted'))).toBeVisible();
  await expect
    .poll(() => account.getBook())
    .toMatchObject({
      recordCount: 0,
      unlocks: [{achievementId: 'first_record'}],
    });
  await phone.restart();
  await expect(getSlot(phone, 'first_record')).toHaveAccessibleName(
    /^First Record, unlocked/,
  );
  await phone.openTab('records');
  await expect(phone.getText(/^No records yet/)).toBeVisible();
});

test('covers the banner and holds the focus during an unlock', async ({
  account,
  credentials,
  page,
  phone,
  t,
}) => {
  await account.uploadRecords([buildFields({date: getToday()})]);
  await phone.launch({credentials});
  const overlay = getUnlockOverlay(phone, t);
  await expect(phone.getButton('OK')).toBeVisible();

  for (let pressCount = 0; pressCount < 4; pressCount++) {
    await page.keyboard.press('Tab');
  }

  await expect(overlay.locator(':focus')).toHaveCount(1);
  const isBannerOnTop = await page
    .getByRole('link', {name: /^Advertisement/})
    .evaluate(link => {
      const {x, y, width, height} = link.getBoundingClientRect();
      return link.contains(
        document.elementFromPoint(x + width / 2, y + height / 2),
      );
    });
  expect(isBannerOnTop).toBe(false);
});
