import {
  fillAccount,
  sampleHistories,
} from '../../dev/sampleData/createSampleAccounts';
import {expect, test} from '../support/test';

test.beforeEach(({account}) => account.getBook());

test('the Stats tab of a new account', async ({
  captureScreen,
  credentials,
  phone,
  t,
}) => {
  await phone.launch({credentials});
  await phone.openTab('stats');

  await expect(phone.getText(t('stats.empty.title'))).toBeVisible();
  await captureScreen('stats-empty');
});

test('the Stats tab after a year of use', async ({
  account,
  captureScreen,
  credentials,
  language,
  page,
  phone,
  server,
  t,
}) => {
  await fillAccount(server.url, account, {
    ...sampleHistories.yearOfUse,
    language,
  });
  await phone.launch({credentials});
  await phone.openTab('stats');
  await expect(
    page.getByLabel(`${t('stats.totals.records')}: 250`),
  ).toBeVisible();
  await captureScreen('stats-all-time');

  await page
    .getByRole('tablist', {name: t('stats.period')})
    .getByRole('tab')
    .nth(2)
    .click();
  await captureScreen('stats-year');

  for (const [name, title] of [
    ['stats-chart', t('stats.charts.byMonth')],
    ['stats-timeline', t('stats.timeline.title')],
  ]) {
    await phone
      .getText(title)
      .evaluate(heading =>
        heading.parentElement!.parentElement!.scrollIntoView(),
      );
    await captureScreen(name);
  }
});
