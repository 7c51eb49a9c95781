import type {Request} from '@playwright/test';
import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {locationPresets} from '../dev/fakes/locationPresets';
import {DEVICE_STATE_KEY} from '../dev/preview/deviceState';
import {listAchievements} from '../src/domain/catalog';
import {getSwitch} from './support/authActions';
import {getBookCounter, getSlot} from './support/bookActions';
import {getToday} from './support/dates';
import type {Phone} from './support/Phone';
import {
  getFormInput,
  logRecord,
  openNewRecord,
} from './support/recordFormActions';
import {
  addSeenVisits,
  countPositionRequests,
  getCelebration,
  getCheckButton,
  getVisitRow,
} from './support/regionActions';
import {expect, test} from './support/test';
import {dismissUnlocks} from './support/unlockActions';

const DAY_MS = 86_400_000;
const jongno = {province: '서울특별시', district: '종로구'};
const grantedInMapo = {
  locationPermission: 'granted',
  coordinates: locationPresets.hongdae,
} as const;

/** Resolves after the sync pass that `action` starts, which outlasts the decision to check. */
async function waitForSync(phone: Phone, action: () => Promise<void>) {
  const response = phone.page.waitForResponse(/\/records(\?|$)/);
  await action();
  await response;
}

/** Runs in the browser. Returns every IndexedDB and Web Storage entry except `excludedKey`. */
async function dumpDeviceStorage(excludedKey: string): Promise<string> {
  const getResult = <Result>(request: IDBRequest<Result>) =>
    new Promise<Result>((resolve, reject) => {
      request.onsuccess = () => resolve(request.result);
      request.onerror = () => reject(request.error);
    });
  const contents: unknown[] = [
    Object.entries(localStorage).filter(([key]) => key !== excludedKey),
    Object.entries(sessionStorage),
  ];
  for (const {name} of await indexedDB.databases()) {
    const database = await getResult(indexedDB.open(name!));
    for (const storeName of Array.from(database.objectStoreNames)) {
      const store = database.transaction(storeName).objectStore(storeName);
      const requests = [store.getAllKeys(), store.getAll()];
      contents.push(await Promise.all(requests.map(getResult<unknown>)));
    }
    database.close();
  }
  return JSON.stringify(contents);
}

test('checks once when the app comes to the foreground twice in a day', async ({
  account,
  credentials,
  phone,
  t,
}) => {
  await phone.launch({credentials, deviceState: grantedInMapo});
  await dismissUnlocks(phone, t);

  await phone.setDeviceState({coordinates: locationPresets.haeundae});
  await waitForSync(phone, () => phone.emitForeground());
  await waitForSync(phone, () => phone.emitForeground());
  await phone.openTab('regions');

  await expect(getVisitRow(phone, 'Mapo-gu')).toBeVisible();
  await expect(phone.getText('Checked today: Mapo-gu, Seoul')).toBeVisible();
  expect(await countPositionRequests(phone)).toBe(1);
  expect(await account.listVisits()).toMatchObject([
    {district: '마포구', source: 'auto', firstVisitedOn: getToday()},
  ]);
});

test('keeps coordinates out of requests, device storage, the server log and the database', async ({
  account,
  credentials,
  page,
  phone,
  server,
  t,
}) => {
  // The lookbehind skips the seconds of a timestamp, such as 12:00:37.553.
  const coordinatePattern =
    /(?<![:\d])(37\.55|126\.92)\d|latitude|longitude|\b(lat|lon|lng)\b/i;
  const requests: Request[] = [];
  page.on('request', request => requests.push(request));
  await addSeenVisits(account, [jongno]);
  await phone.launch({credentials, deviceState: grantedInMapo});
  await phone.openTab('regions');

  await getCheckButton(phone, t).click();
  await expect(getCelebration(phone, t)).toBeVisible();

  const checkBodies = requests
    .filter(request => request.url().includes('/regions/check'))
    .filter(request => request.method() === 'POST')
    .map(request => request.postDataJSON());
  expect(checkBodies).toEqual([
    {province: '서울특별시', district: '마포구', checkedOn: getToday()},
  ]);
  const sources = {
    requests: JSON.stringify(
      requests.map(request => [
        request.url(),
        request.headers(),
        request.postData(),
      ]),
    ),
    deviceStorage: await page.evaluate(dumpDeviceStorage, DEVICE_STATE_KEY),
    databaseDump: execFileSync('pg_dump', [server.database.url], {
      encoding: 'utf8',
      maxBuffer: Infinity,
    }),
    serverLog: readFileSync(server.logFile, 'utf8'),
  };
  expect(JSON.stringify(grantedInMapo.coordinates.latitude)).toMatch(
    coordinatePattern,
  );
  for (const [name, text] of Object.entries(sources)) {
    // Each source holds the check, so an empty read cannot pass.
    expect(text, name).toMatch(/마포구|\/regions\/check/);
    expect(coordinatePattern.exec(text)?.[0], name).toBeUndefined();
  }
});

test('unlocks records but explains the locked region slots when location is denied', async ({
  account,
  credentials,
  page,
  phone,
  t,
}) => {
  await phone.launch({
    credentials,
    isPrimerShown: false,
    deviceState: {locationPromptAnswer: 'blocked'},
  });
  await phone.getButton('Allow').click();

  await logRecord(phone, t, {title: 'Baked bread'});
  await dismissUnlocks(phone, t);
  await phone.openTab('book');

  await expect(getBookCounter(phone, t, 1)).toBeVisible();
  for (const {id} of listAchievements('region')) {
    await expect(getSlot(phone, id)).toHaveAccessibleName(/, locked/i);
  }
  await getSlot(phone, 'districts_1').click();
  await expect(phone.getText('Unlocks by location')).toBeVisible();
  await expect(
    phone.getText(/^Region achievements need location/),
  ).toBeVisible();
  await phone.getButton('Open Settings').click();
  expect(
    await page.evaluate(() => {
      const {linkOpener, location} = window.previewDevice.fakes;
      return [
        linkOpener.systemSettingsOpenCount,
        location.permissionRequestCount,
      ];
    }),
  ).toEqual([1, 1]);
  expect(await countPositionRequests(phone)).toBe(0);
  await expect.poll(() => account.listRecords()).toHaveLength(1);
  expect(await account.listVisits()).toEqual([]);
});

test('checks only by hand on the day after automatic location is switched off', async ({
  account,
  credentials,
  phone,
  t,
}) => {
  await addSeenVisits(account, [jongno]);
  await phone.launch({credentials, deviceState: grantedInMapo});
  await phone.openTab('settings');
  await getSwitch(phone, 'Automatic location').click();
  await expect
    .poll(async () => (await account.http.get('/settings')).data.autoLocation)
    .toBe(false);

  await phone.setDeviceState({clockOffsetMs: DAY_MS});
  await waitForSync(phone, () => phone.restart());
  await phone.openTab('regions');
  await expect(phone.getText('Automatic location is off')).toBeVisible();
  expect(await countPositionRequests(phone)).toBe(0);

  await getCheckButton(phone, t).click();
  await expect(getVisitRow(phone, 'Mapo-gu')).toBeVisible();
  expect(await countPositionRequests(phone)).toBe(1);
});

test('keeps the focus and the text of an open form during a celebration', async ({
  account,
  credentials,
  page,
  phone,
  t,
}) => {
  await addSeenVisits(account, [jongno]);
  await phone.launch({credentials, deviceState: grantedInMapo});
  await openNewRecord(phone, t);
  const titleInput = getFormInput(phone, t, 'title');
  await titleInput.fill('Walk in');

  await phone.setDeviceState({clockOffsetMs: DAY_MS});
  await phone.emitForeground();
  await expect(getCelebration(phone, t)).toBeVisible();
  await page.keyboard.type(' Hongdae');

  await expect(titleInput).toHaveValue('Walk in Hongdae');
});

test('runs an offline check after a restart and a reconnect', async ({
  account,
  credentials,
  phone,
  t,
}) => {
  const deferredNotice = phone.getText("Will check next time you're online");
  await addSeenVisits(account, [jongno]);
  await phone.launch({credentials, deviceState: grantedInMapo});
  await phone.openTab('regions');
  await expect(getVisitRow(phone, 'Jongno-gu')).toBeVisible();
  await phone.setDeviceState({isOnline: false});
  await getCheckButton(phone, t).click();
  await expect(deferredNotice).toBeVisible();
  await phone.restart();
  await phone.openTab('regions');
  await expect(deferredNotice).toBeVisible();

  await phone.setDeviceState({isOnline: true});

  await expect(getVisitRow(phone, 'Mapo-gu')).toBeVisible();
  await expect(deferredNotice).toBeHidden();
});
