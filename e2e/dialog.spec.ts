import {addRemoteRecords} from '../dev/sampleData/remoteWrites';
import {launchOnRecord, openRecordMenu} from './support/recordsActions';
import {expect, test} from './support/test';

const TAB_PRESS_COUNT = 8;

test('holds the focus inside an open sheet', async ({
  account,
  credentials,
  page,
  phone,
  t,
}) => {
  await addRemoteRecords(account, [{title: 'Baked bread'}]);
  await launchOnRecord(phone, credentials, 'Baked bread');
  await openRecordMenu(phone, t, 'Baked bread');

  for (let pressCount = 0; pressCount < TAB_PRESS_COUNT; pressCount += 1) {
    await page.keyboard.press('Tab');
    await expect(
      page.getByRole('dialog').and(page.locator(':focus-within')),
    ).toBeVisible();
  }
});
