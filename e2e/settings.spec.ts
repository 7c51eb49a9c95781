import {readFile} from 'node:fs/promises';
import {addRemoteRecords} from '../dev/sampleData/remoteWrites';
import {
  getSwitch,
  logOfflineRecords,
  openSettingsRow,
} from './support/authActions';
import {getToday} from './support/dates';
import type {Phone} from './support/Phone';
import {expect, test} from './support/test';

async function downloadExport(phone: Phone, buttonName: string) {
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.getButton(buttonName).click(),
  ]);
  return {
    name: download.suggestedFilename(),
    bytes: await readFile(await download.path()),
  };
}

test.beforeEach(async ({account, credentials, phone}) => {
  await addRemoteRecords(account, [{title: '한강 산책', date: '2025-05-04'}]);
  await phone.launch({credentials});
});

test('the theme and the language apply at once and survive a restart', async ({
  page,
  phone,
}) => {
  const koreanTitle = page.getByRole('heading', {name: '설정', exact: true});
  const darkAccent = 'rgb(100, 181, 246)';
  await phone.openTab('settings');

  await page.getByRole('radio', {name: 'Dark'}).click();
  await page.getByRole('radio', {name: '한국어'}).click();
  await expect(koreanTitle).toHaveCSS('color', darkAccent);

  await phone.restart();
  await page.getByRole('tab', {name: '설정'}).click();
  await expect(koreanTitle).toHaveCSS('color', darkAccent);
});

test('the switches save to the account', async ({account, phone}) => {
  await phone.openTab('settings');

  await getSwitch(phone, 'Automatic location').click();
  await getSwitch(phone, 'Notifications').click();

  await expect
    .poll(async () => (await account.http.get('/settings')).data)
    .toMatchObject({autoLocation: false, notifications: false});
});

test('the privacy link leads to a page of the server', async ({
  page,
  phone,
}) => {
  await phone.openTab('settings');

  await page.getByRole('link', {name: 'Privacy policy'}).click();

  const [url] = await page.evaluate(
    () => window.previewDevice.fakes.linkOpener.openedUrls,
  );
  const response = await fetch(url!);
  expect(response.status).toBe(200);
  expect(response.headers.get('content-type')).toContain('text/html');
});

test('exports the account as JSON while offline, with its unsent record', async ({
  credentials,
  phone,
  t,
}) => {
  await logOfflineRecords(phone, t, ['Unsent']);
  await openSettingsRow(phone, 'Export');

  const {name, bytes} = await downloadExport(phone, 'Export JSON');

  expect(name).toBe(`dotory-account-${getToday()}.json`);
  expect(JSON.parse(bytes.toString('utf8'))).toMatchObject({
    formatVersion: 1,
    user: {loginId: credentials.loginId},
    records: [
      {title: '한강 산책', syncState: 'synced'},
      {title: 'Unsent', syncState: 'pending'},
    ],
    unlocks: [{achievementId: 'first_record'}],
  });
});

test('exports CSV as UTF-8 with a byte order mark and no formula', async ({
  phone,
  t,
}) => {
  await logOfflineRecords(phone, t, ['=1+1']);
  await openSettingsRow(phone, 'Export');

  const {name, bytes} = await downloadExport(phone, 'Export CSV');

  expect(name).toBe(`dotory-records-${getToday()}.csv`);
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(bytes.toString('utf8').split('\r\n').slice(1)).toEqual([
    '"2025-05-04","Everyday","한강 산책",,,,"","Synced"',
    `"${getToday()}","Everyday","'=1+1",,,,"","Pending"`,
    '',
  ]);
});
