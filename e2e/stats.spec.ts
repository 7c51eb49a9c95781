import {expect, test} from './support/test';

const blankFields = {
  note: null,
  distanceKm: null,
  qualificationCode: null,
  eventTypes: [],
};

test.beforeEach(async ({account, credentials, page, phone}) => {
  await account.uploadRecords([
    {
      ...blankFields,
      categoryId: 'exercise',
      title: 'Leap day run',
      date: '2024-02-29',
      distanceKm: 10.5,
    },
    {
      ...blankFields,
      categoryId: 'travel',
      title: 'Spring trip',
      date: '2024-03-01',
    },
    {
      ...blankFields,
      categoryId: 'everyday',
      title: 'New year soup',
      date: '2025-01-01',
    },
  ]);
  await account.markUnlocksSeen();
  await phone.launch({credentials});
  await phone.openTab('stats');
  await expect(page.getByLabel('Records: 3', {exact: true})).toBeVisible();
});

test("computes a year's totals while offline", async ({page, phone}) => {
  await phone.setDeviceState({isOnline: false});

  await page.getByRole('tab', {name: '2024'}).click();

  for (const label of [
    'Records: 2',
    '2024 best streak: 2',
    'Exercise km: 10.5',
  ]) {
    await expect(page.getByLabel(label, {exact: true})).toBeVisible();
  }
});

test('draws the monthly chart with a text equivalent', async ({page}) => {
  await page.getByRole('tab', {name: '2024'}).click();

  const chart = page.getByRole('img', {
    name: 'Feb: 1 record (Exercise 1). Mar: 1 record (Travel 1)',
    exact: true,
  });
  await expect(chart.locator('svg')).toContainText('12');
});

test('links a timeline entry to its achievement', async ({phone}) => {
  await phone.getButton('First 10K, 29 Feb 2024, Leap day run').click();

  await expect(phone.getText('Cover 10 km in one workout')).toBeVisible();
});
