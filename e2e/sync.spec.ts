import {fillAccount} from '../dev/sampleData/createSampleAccounts';
import {
  addRemoteRecords,
  deleteRemoteRecord,
  editRemoteRecord,
  listRemoteTitles,
} from '../dev/sampleData/remoteWrites';
import {getSlot} from './support/bookActions';
import type {Phone} from './support/Phone';
import {logRecord} from './support/recordFormActions';
import {
  deleteRecordFromList,
  editRecordFromList,
  getRecordRow,
  launchOnRecord,
  openFailureNotice,
} from './support/recordsActions';
import {expect, test} from './support/test';
import {dismissUnlocks} from './support/unlockActions';

test('an offline record is pending, then synced with its unlock confirmed', async ({
  account,
  credentials,
  phone,
  t,
}) => {
  await phone.launch({credentials});
  await phone.openTab('records');
  await expect(phone.getText(t('records.empty.message'))).toBeVisible();
  await phone.setDeviceState({isOnline: false});
  const row = getRecordRow(phone, 'Watered the plants');
  const slot = getSlot(phone, 'first_record');

  await logRecord(phone, t, {title: 'Watered the plants'});
  await dismissUnlocks(phone, t);
  await expect(row).toContainText('Pending');
  await phone.openTab('book');
  await expect(slot).toHaveAccessibleName(/waiting to sync/);
  expect(await account.listRecords()).toEqual([]);

  await phone.setDeviceState({isOnline: true});
  await expect(slot).toHaveAccessibleName(/unlocked(?!.*waiting to sync)/);
  await phone.openTab('records');
  await expect(row).not.toContainText('Pending');
  expect(await listRemoteTitles(account)).toEqual(['Watered the plants']);
  expect((await account.getBook()).unlocks).toMatchObject([
    {achievementId: 'first_record'},
  ]);
});

/** Returns the accessibility tree of each tab that shows the account's data. */
async function readTabs(phone: Phone): Promise<string[]> {
  const snapshots: string[] = [];
  for (const tab of ['records', 'regions', 'book'] as const) {
    await phone.openTab(tab);
    snapshots.push(await phone.page.locator('#root').ariaSnapshot());
  }
  return snapshots;
}

test('a second phone shows identical records, visits and unlocks', async ({
  account,
  credentials,
  phone,
  secondPhone,
  server,
  t,
}) => {
  await fillAccount(server.url, account, {
    recordCount: 0,
    getVisits: today => [
      {province: '서울특별시', district: '마포구', firstVisitedOn: today},
    ],
  });
  await phone.launch({credentials});
  await logRecord(phone, t, {
    categoryId: 'exercise',
    title: 'River run',
    distanceKm: '10.4',
  });
  await dismissUnlocks(phone, t);
  await expect
    .poll(async () => (await account.getBook()).unlocks)
    .not.toContainEqual(expect.objectContaining({seen: false}));

  await launchOnRecord(secondPhone, credentials, 'River run');

  await expect(async () => {
    const tabs = await readTabs(secondPhone);
    expect(tabs).toEqual(await readTabs(phone));
    expect(tabs.join()).toMatch(/River run.*Mapo-gu.*First 10K, unlocked/s);
  }).toPass({timeout: 40_000});
  expect(await secondPhone.listNotifications()).toEqual([]);
});

test.describe('a record changed on two devices', () => {
  test.beforeEach(async ({account, credentials, phone}) => {
    await addRemoteRecords(account, [{title: 'Picnic'}]);
    await launchOnRecord(phone, credentials, 'Picnic');
    await phone.setDeviceState({isOnline: false});
  });

  test('keeps both edits on both phones', async ({
    credentials,
    phone,
    secondPhone,
    t,
  }) => {
    await editRecordFromList(phone, t, 'Picnic', {title: 'Park picnic'});
    await launchOnRecord(secondPhone, credentials, 'Picnic');
    await editRecordFromList(secondPhone, t, 'Picnic', {title: 'Beach picnic'});
    await expect(getRecordRow(secondPhone, 'Beach picnic')).not.toContainText(
      'Pending',
    );
    await phone.setDeviceState({isOnline: true});

    await openFailureNotice(phone, t);
    await expect(phone.getText('Park picnic')).toBeVisible();
    await expect(phone.getText('Beach picnic')).toBeVisible();
    await phone.getButton('Keep both').click();
    await expect(phone.getText('All synced')).toBeVisible();

    await secondPhone.emitForeground();
    await expect(getRecordRow(secondPhone, 'Park picnic')).toBeVisible();
    await expect(getRecordRow(secondPhone, 'Beach picnic')).toBeVisible();
  });

  test('saves an edit of a record deleted elsewhere as a new record', async ({
    account,
    phone,
    t,
  }) => {
    await editRecordFromList(phone, t, 'Picnic', {title: 'Park picnic'});
    await deleteRemoteRecord(account, 'Picnic');
    await phone.setDeviceState({isOnline: true});

    await phone.getButton(/^Park picnic, .*Not synced/).click();
    await phone.getButton('Save as new').click();

    await expect.poll(() => listRemoteTitles(account)).toEqual(['Park picnic']);
  });

  test('asks again before deleting a record edited elsewhere', async ({
    account,
    phone,
    t,
  }) => {
    await deleteRecordFromList(phone, t, 'Picnic');
    await editRemoteRecord(account, 'Picnic', {title: 'Beach picnic'});
    await phone.setDeviceState({isOnline: true});

    await openFailureNotice(phone, t);
    expect(await listRemoteTitles(account)).toEqual(['Beach picnic']);
    await phone.getButton('Delete anyway').click();
    await phone.getButton('Delete').click();

    await expect.poll(() => listRemoteTitles(account)).toEqual([]);
  });
});
