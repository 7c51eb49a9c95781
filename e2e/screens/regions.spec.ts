import kebabCase from 'lodash-es/kebabCase';
import {locationPresets} from '../../dev/fakes/locationPresets';
import type {DeviceState} from '../../dev/preview/deviceState';
import {addPastVisits} from '../../dev/sampleData/createSampleAccounts';
import {districts, findProvince} from '../../src/domain/catalog';
import {addCalendarDays} from '../../src/domain/dates';
import {getToday} from '../support/dates';
import {
  addSeenVisits,
  getCelebration,
  getCheckButton,
} from '../support/regionActions';
import {expect, test} from '../support/test';

const seoulDistricts = findProvince('서울특별시')!.districts.slice(0, 4);
const pastVisits = [
  ...findProvince('제주특별자치도')!.districts,
  ...seoulDistricts.slice(1),
].map((district, index) => ({
  ...district,
  firstVisitedOn: addCalendarDays(getToday(), 9 * index - 50),
}));
const jongno = {province: '서울특별시', district: '종로구'};
const granted = {locationPermission: 'granted'} as const;

// The celebration and the locating state end on timeouts, which a capture can outlast.
test.beforeEach(({page}) =>
  page.addInitScript(maxDelayMs => {
    const {setTimeout} = window;
    Object.assign(window, {
      setTimeout: (handler: TimerHandler, delayMs = 0, ...args: unknown[]) =>
        delayMs > maxDelayMs ? 0 : setTimeout(handler, delayMs, ...args),
    });
  }, 5000),
);

test('primer, empty tab and permission states', async ({
  account,
  captureScreen,
  credentials,
  phone,
  t,
}) => {
  await account.getBook();
  await phone.launch({
    credentials,
    isPrimerShown: false,
    deviceState: {locationPromptAnswer: 'blocked'},
  });
  await expect(phone.getText(t('regions.primer.title'))).toBeVisible();
  await captureScreen('location-primer');

  await phone.getButton(t('regions.primer.skip')).click();
  await phone.openTab('regions');
  await expect(phone.getText(t('regions.empty.title'))).toBeVisible();
  await captureScreen('regions-empty');

  await getCheckButton(phone, t).click();
  await expect(phone.getButton(t('common.openSettings'))).toBeVisible();
  await captureScreen('regions-denied');

  await phone.openTab('book');
  await expect(phone.getText(t('regions.outcomes.denied.title'))).toBeVisible();
  await captureScreen('regions-denied-in-book');
});

test('provinces and a check in flight', async ({
  account,
  captureScreen,
  credentials,
  page,
  phone,
  server,
  t,
}) => {
  await addPastVisits(server.url, account, pastVisits);
  await addSeenVisits(account, seoulDistricts.slice(0, 1));
  await phone.launch({
    credentials,
    deviceState: {...granted, coordinates: locationPresets.hongdae},
  });
  await phone.openTab('regions');
  await expect(phone.getText(t('regions.lastCheck.done'))).toBeVisible();
  await captureScreen('regions');

  await phone.getButton(t('regions.province.remaining', {total: 21})).click();
  await page.mouse.wheel(0, 380);
  await captureScreen('regions-remaining');

  await page.route('**/regions/check*', () => {}, {times: 1});
  await getCheckButton(phone, t).click();
  await expect(phone.getText(t('regions.check.locating'))).toBeVisible();
  await captureScreen('regions-locating');
});

test('repeated checks', async ({
  account,
  captureScreen,
  credentials,
  phone,
  t,
}) => {
  await addSeenVisits(account, [jongno]);
  await phone.launch({credentials, deviceState: granted});
  await phone.openTab('regions');
  await getCheckButton(phone, t).click();
  await expect(
    phone.getText(t('regions.outcomes.visited.title')),
  ).toBeVisible();
  await captureScreen('regions-visited');

  // The phone's cooldown ends, and another device of the account starts the next one.
  await phone.setDeviceState({clockOffsetMs: 60_000});
  await account.http.post('/regions/check?source=manual', {
    ...jongno,
    checkedOn: getToday(),
  });
  await getCheckButton(phone, t).click();
  await expect(
    phone.getText(t('regions.outcomes.rateLimited.title')),
  ).toBeVisible();
  await captureScreen('regions-rate-limited');
});

const celebrations = [
  {name: 'regions-new-district', coordinates: locationPresets.hongdae},
  {name: 'regions-province-complete', coordinates: locationPresets.sejong},
];
for (const {name, coordinates} of celebrations) {
  test(name, async ({account, captureScreen, credentials, phone, t}) => {
    await addSeenVisits(account, seoulDistricts.slice(0, 2));
    await phone.launch({credentials, deviceState: {...granted, coordinates}});
    await phone.openTab('regions');
    await getCheckButton(phone, t).click();
    await expect(getCelebration(phone, t)).toBeVisible();
    await captureScreen(name);
  });
}

test('unsuccessful checks', async ({
  account,
  captureScreen,
  credentials,
  phone,
  t,
}) => {
  const outcomes = [
    ['outside', {coordinates: locationPresets.tsushima}],
    [
      'imprecise',
      {coordinates: locationPresets.districtBorder, accuracyMeters: 2000},
    ],
    ['timeout', {positionError: 'timeout'}],
    ['playServicesMissing', {positionError: 'playServicesMissing'}],
    ['deferred', {isOnline: false}],
  ] as const satisfies [string, Partial<DeviceState>][];
  await account.getBook();
  await phone.launch({
    credentials,
    deviceState: {...granted, positionError: 'servicesOff'},
  });
  await phone.openTab('regions');
  await expect(
    phone.getText(new RegExp(t('regions.outcomes.servicesOff.title'))),
  ).toBeVisible();
  await captureScreen('regions-automatic-failure');

  await phone.setDeviceState({positionError: null});
  for (const [status, deviceState] of outcomes) {
    await phone.setDeviceState(deviceState);
    await getCheckButton(phone, t).click();
    await expect(
      phone.getText(t(`regions.outcomes.${status}.title`)),
    ).toBeVisible();
    await captureScreen(`regions-${kebabCase(status)}`);
  }
});

test('every district visited', async ({
  account,
  captureScreen,
  credentials,
  phone,
  t,
}) => {
  await addSeenVisits(account, districts);
  await phone.launch({credentials, deviceState: {...granted, isOnline: false}});
  await phone.openTab('regions');
  await expect(phone.getText(t('book.firstLoad.offline'))).toBeVisible();
  await captureScreen('regions-first-load-offline');

  await phone.setDeviceState({isOnline: true});
  await expect(phone.getText(t('regions.totals.complete'))).toBeVisible();
  await captureScreen('regions-complete');
});
