import {
  fillAccount,
  sampleHistories,
} from '../../dev/sampleData/createSampleAccounts';
import {generateHistory} from '../../dev/sampleData/generateHistory';
import {findCategory} from '../../src/domain/catalog';
import {getBookCounter, getSlot} from '../support/bookActions';
import {getToday} from '../support/dates';
import {fillRecordForm, saveRecord} from '../support/recordFormActions';
import {expect, test} from '../support/test';
import {dismissUnlocks, skipUnlockAnimation} from '../support/unlockActions';

test('a new account and its first unlocks', async ({
  account,
  captureScreen,
  credentials,
  phone,
  t,
}) => {
  await account.getBook();
  await phone.launch({credentials});
  await expect(getBookCounter(phone, t, 0)).toBeVisible();
  await captureScreen('book-new-account');

  await phone.setDeviceState({isOnline: false});
  await phone.getButton(t('book.addRecord')).click();
  await fillRecordForm(phone, t, {
    categoryId: 'exercise',
    title: 'Han River run',
    distanceKm: '10.4',
  });
  await saveRecord(phone, t);
  await skipUnlockAnimation(phone, t);
  await captureScreen('unlock-overlay');

  await dismissUnlocks(phone, t);
  await getSlot(phone, 'exercise_42km').scrollIntoViewIfNeeded();
  await captureScreen('book-provisional');

  await getSlot(phone, 'exercise_10km').click();
  await expect(phone.getText(t('book.detail.provisional.title'))).toBeVisible();
  await captureScreen('detail-provisional');
});

test('a year of use', async ({
  account,
  captureScreen,
  credentials,
  language,
  phone,
  server,
  t,
}) => {
  await fillAccount(server.url, account, {
    ...sampleHistories.yearOfUse,
    recordCount: 80,
    language,
  });
  const {unlocks} = await account.getBook();
  const {triggerId} = unlocks.find(
    ({achievementId}) => achievementId === 'records_10',
  )!;
  const {revision} = (await account.listRecords()).find(
    ({id}) => id === triggerId,
  )!;
  await account.http.delete(`/records/${triggerId}?baseRevision=${revision}`);
  await phone.launch({
    credentials,
    deviceState: {locationPermission: 'blocked'},
  });
  await expect(phone.getButton(new RegExp(t('book.closest')))).toBeVisible();
  await expect(phone.getText(t('book.download'))).toBeHidden();
  await captureScreen('book');

  const name = findCategory('everyday')!.name[language];
  await phone.page.getByRole('tab', {name}).click();
  await getSlot(phone, 'streak_3').scrollIntoViewIfNeeded();
  await captureScreen('book-category');

  await phone.page.getByRole('tab', {name: t('common.all')}).click();
  for (const [screenName, achievementId] of Object.entries({
    'detail-district': 'districts_5',
    'detail-location-denied': 'districts_50',
    'detail-one-step': 'everyday_new_home',
    'detail-all-clear': 'exercise_all_clear',
    'detail-deleted-record': 'records_10',
    'detail-streak': 'streak_30',
  })) {
    await getSlot(phone, achievementId).click();
    await expect(phone.getButton(t('common.back'))).toBeVisible();
    await captureScreen(screenName);
    await phone.getButton(t('common.back')).click();
  }
});

test('the first load on a new device', async ({
  account,
  captureScreen,
  credentials,
  page,
  phone,
  t,
}) => {
  await account.uploadRecords(
    generateHistory({recordCount: 12, today: getToday(), seed: 1}),
  );
  await account.markUnlocksSeen();
  await phone.launch({credentials, deviceState: {isOnline: false}});
  await expect(phone.getText(t('book.firstLoad.offline'))).toBeVisible();
  await captureScreen('book-offline');

  const isBookRequest = (url: URL) => url.pathname === '/book';
  await page.route(isBookRequest, () => {});
  await phone.setDeviceState({isOnline: true});
  await expect(phone.getText(t('book.firstLoad.loading'))).toBeVisible();
  await captureScreen('book-loading');

  await page.route(isBookRequest, route => route.abort());
  await phone.restart();
  await expect(phone.getText(t('book.firstLoad.errorTitle'))).toBeVisible();
  await captureScreen('book-error');

  await page.unroute(isBookRequest);
  await page.route(
    url => url.pathname === '/records',
    route => route.abort(),
  );
  await phone.restart();
  await expect(phone.getText(t('book.download'))).toBeVisible();
  await captureScreen('book-downloading');
});
