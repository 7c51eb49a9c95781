import {fillAccount} from '../../dev/sampleData/createSampleAccounts';
import {addRemoteRecords} from '../../dev/sampleData/remoteWrites';
import {
  launchOnRecord,
  openCalendar,
  openRecordMenu,
  openSearch,
  swipeRowLeft,
} from '../support/recordsActions';
import {expect, test} from '../support/test';

test.use({hasTouch: true});

test('records before and after the first download', async ({
  account,
  captureScreen,
  credentials,
  page,
  phone,
  t,
}) => {
  await account.getBook();
  await phone.launch({credentials, deviceState: {isOnline: false}});
  await phone.openTab('records');
  await expect(
    phone.getText(t('records.download.pausedMessage')),
  ).toBeVisible();
  await captureScreen('records-never-loaded');

  await phone.setDeviceState({isOnline: true});
  await expect(phone.getText(t('records.empty.message'))).toBeVisible();
  await captureScreen('records-empty');

  await openCalendar(phone, t);
  await expect(page.getByText(t('records.calendar.emptyToday'))).toBeVisible();
  await captureScreen('records-calendar-empty');
});

test('records during the first download', async ({
  account,
  captureScreen,
  credentials,
  page,
  phone,
  t,
}) => {
  await addRemoteRecords(account, [{title: 'A'}, {title: 'B'}, {title: 'C'}]);
  // Pages of one record, of which only the first gets a response.
  await page.route(/\/records\?/, route => {
    const url = new URL(route.request().url());
    url.searchParams.set('limit', '1');
    return url.searchParams.has('cursor')
      ? undefined
      : route.continue({url: url.href});
  });
  await phone.launch({credentials});
  await phone.openTab('records');
  await expect(phone.getText(t('records.download.title'))).toBeVisible();
  await captureScreen('records-downloading');
});

test.describe('a filled account', () => {
  const titleByLanguage = {en: 'Han River run', ko: '한강 달리기'};

  test.beforeEach(async ({account, credentials, language, phone, server}) => {
    const title = titleByLanguage[language];
    await fillAccount(server.url, account, {
      recordCount: 40,
      language,
      getVisits: () => [],
    });
    await addRemoteRecords(account, [
      {title, categoryId: 'exercise', distanceKm: 42.195},
    ]);
    await launchOnRecord(phone, credentials, title);
  });

  test('list and row actions', async ({captureScreen, language, phone, t}) => {
    await captureScreen('records-list');

    await swipeRowLeft(phone, titleByLanguage[language]);
    await expect(phone.getButton(t('common.delete'))).toBeVisible();
    await captureScreen('records-swiped');

    await phone.getButton(t('common.delete')).click();
    await captureScreen('records-delete');
    await phone.getButton(t('common.cancel')).click();

    await openRecordMenu(phone, t, titleByLanguage[language]);
    await captureScreen('records-menu');
  });

  test('calendar and search', async ({captureScreen, language, phone, t}) => {
    await openCalendar(phone, t);
    await captureScreen('records-calendar');

    const searchBox = await openSearch(phone, t);
    await searchBox.fill(language === 'ko' ? '달리' : 'run');
    await captureScreen('records-search');

    await searchBox.fill('zzz');
    await expect(phone.getText(t('records.search.noResults'))).toBeVisible();
    await captureScreen('records-search-empty');
  });
});
