import {expect, test} from './support/test';

const banner = {name: /^Advertisement/};

test.beforeEach(async ({account, credentials, phone}) => {
  await account.getBook();
  await phone.launch({credentials});
  await expect(phone.page.getByRole('link', banner)).toBeVisible();
});

test('opens the advertiser link', async ({page}) => {
  await page.getByRole('link', banner).click();

  expect(
    await page.evaluate(() => window.previewDevice.fakes.linkOpener.openedUrls),
  ).toEqual(['https://example.com/']);
});

for (const bannerMode of ['none', 'failure'] as const) {
  test(`collapses the slot when bannerMode is ${bannerMode}`, async ({
    page,
    phone,
  }) => {
    await phone.setDeviceState({bannerMode});
    await phone.emitForeground();

    await expect(page.getByRole('link', banner)).toHaveCount(0);
  });
}
