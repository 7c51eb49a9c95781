import {
  addRemoteRecords,
  listRemoteTitles,
} from '../dev/sampleData/remoteWrites';
import {SampleAccount} from '../dev/sampleData/SampleAccount';
import {createI18n} from '../src/i18n/createI18n';
import {
  acknowledgeRecoveryCode,
  logOfflineRecords,
  openPasswordForm,
  openSettingsRow,
  signIn,
} from './support/authActions';
import {getBookCounter} from './support/bookActions';
import type {Phone} from './support/Phone';
import {logRecord} from './support/recordFormActions';
import {expect, test} from './support/test';
import {dismissUnlocks} from './support/unlockActions';

const unsentTitles = ['Unsent 1', 'Unsent 2', 'Unsent 3'];
const newPassword = 'harbour7kite';

async function listAccountKeys({page}: Phone): Promise<string[]> {
  const keys = await page.evaluate(() =>
    window.previewDevice.adapters.storage.getAllKeys(),
  );
  return keys.filter(key => key.includes('account/'));
}

test("a password change ends the other phone's session and keeps this one", async ({
  account,
  credentials,
  phone,
  secondPhone,
  t,
}) => {
  await addRemoteRecords(account, [{title: 'Synced'}]);
  await secondPhone.launch({credentials});
  await phone.launch({credentials});

  await openSettingsRow(phone, 'Change password');
  await phone.getTextbox('Current password').fill(credentials.password);
  await phone.getTextbox('New password').fill(newPassword);
  await phone.getTextbox('New password').press('Enter');
  await acknowledgeRecoveryCode(phone, t);
  await secondPhone.emitForeground();

  await expect(secondPhone.getText('Your session has ended')).toBeVisible();
  await phone.restart();
  await phone.openTab('settings');
  await expect(phone.getText('Everything is synced')).toBeVisible();
});

test('a recovery code from Settings recovers the account', async ({
  account,
  credentials,
  phone,
  t,
}) => {
  await phone.launch({credentials});

  await openSettingsRow(phone, 'New recovery code');
  await phone.getTextbox('Current password').fill(credentials.password);
  await phone.getButton('Get a new code').click();
  const recoveryCode = await acknowledgeRecoveryCode(phone, t);

  const {data} = await account.http.post('/auth/recover', {
    loginId: credentials.loginId,
    recoveryCode,
    newPassword,
  });
  expect(data.user.id).toBe(account.session.user.id);
});

test('signing out counts the unsent records, and the next user inherits none', async ({
  account,
  credentials,
  phone,
  server,
  t,
}) => {
  const nextCredentials = {...credentials, loginId: `${credentials.loginId}_2`};
  const nextAccount = await SampleAccount.signUp(server.url, nextCredentials);
  await addRemoteRecords(account, [{title: 'Synced'}]);
  await phone.launch({credentials});
  await logOfflineRecords(phone, t, unsentTitles);

  await openSettingsRow(phone, 'Sign out');
  await expect(phone.getText(/^3 records haven't synced yet/)).toBeVisible();
  await phone.getButton('Cancel').click();
  await expect(phone.getText('3 records waiting to sync')).toBeVisible();
  await openSettingsRow(phone, 'Sign out');
  await phone.getButton('Sign out anyway').click();
  await expect(phone.getButton('Use ID and password')).toBeVisible();
  await phone.setDeviceState({isOnline: true});
  await signIn(phone, t, nextCredentials);

  await phone.openTab('records');
  await expect(phone.getText(t('records.empty.message'))).toBeVisible();
  await phone.openTab('settings');
  await expect(phone.getText('Everything is synced')).toBeVisible();
  expect(await listRemoteTitles(nextAccount)).toEqual([]);
  expect(await listRemoteTitles(account)).toEqual(['Synced']);
});

test('unsent records upload when the same user signs in after an expired session', async ({
  account,
  credentials,
  phone,
  t,
}) => {
  await addRemoteRecords(account, [{title: 'Synced'}]);
  await phone.launch({credentials});
  await logOfflineRecords(phone, t, unsentTitles);
  await account.http.put('/account/password', {
    currentPassword: credentials.password,
    newPassword,
  });

  await phone.setDeviceState({isOnline: true});
  await expect(phone.getText(/Unsent records are kept/)).toBeVisible();
  await openPasswordForm(phone, t);
  await expect(phone.getTextbox('ID')).toHaveValue(credentials.loginId);
  await phone.getTextbox('Password').fill(newPassword);
  await phone.getButton('Sign in').click();

  await expect
    .poll(() => listRemoteTitles(account))
    .toEqual(['Synced', ...unsentTitles]);
});

test('deleting a Kakao account in Korean clears both phones and leaves nothing to inherit', async ({
  credentials,
  phone,
  secondPhone,
  t,
}) => {
  const korean = createI18n('ko').t;
  for (const device of [secondPhone, phone]) {
    await device.launch({
      isPrimerShown: true,
      deviceState: {identitySubject: credentials.loginId},
    });
    await device.getButton('Login with Kakao').click();
    await expect(getBookCounter(device, t, 0)).toBeVisible();
  }
  await logOfflineRecords(secondPhone, t, ['Unsent']);
  await dismissUnlocks(secondPhone, t);
  await logRecord(phone, t, {title: 'Synced'});
  await dismissUnlocks(phone, t);
  expect(await listAccountKeys(secondPhone)).not.toEqual([]);

  await phone.openTab('settings');
  await phone.page.getByRole('radio', {name: '한국어'}).click();
  await phone.getButton('회원 탈퇴').click();
  await phone.getTextbox('탈퇴하려면 DELETE 입력').fill('DELETE');
  await phone.getButton('탈퇴하기').click();
  await expect(phone.getText(korean('auth.deleted.title'))).toBeVisible();
  await secondPhone.setDeviceState({isOnline: true});

  await expect(secondPhone.getText('Account deleted')).toBeVisible();
  expect(await listAccountKeys(phone)).toEqual([]);
  expect(await listAccountKeys(secondPhone)).toEqual([]);
  await secondPhone.getButton('Login with Kakao').click();
  await expect(getBookCounter(secondPhone, t, 0)).toBeVisible();
  await secondPhone.openTab('records');
  await expect(secondPhone.getText(t('records.empty.message'))).toBeVisible();
});
