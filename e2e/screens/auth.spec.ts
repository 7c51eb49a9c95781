import {openPasswordForm, submitCredentials} from '../support/authActions';
import {expect, test} from '../support/test';

test('sign-in', async ({phone, t, captureScreen}) => {
  await phone.launch({deviceState: {identityOutcome: 'refused'}});
  await expect(phone.getButton(t('auth.methods.kakao'))).toBeVisible();
  await captureScreen('sign-in');

  await phone.getButton(t('auth.methods.kakao')).click();
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await captureScreen('sign-in-refused');
});

test('password form', async ({phone, t, credentials, captureScreen}) => {
  await phone.launch();
  await openPasswordForm(phone, t);
  await captureScreen('password-sign-in');

  await phone.setDeviceState({isOnline: false});
  await submitCredentials(phone, t, credentials);
  await expect(phone.getText(t('errors.unreachable'))).toBeVisible();
  await captureScreen('password-sign-in-offline');

  await phone.getButton(t('auth.recover.link')).click();
  await expect(phone.getButton(t('auth.recover.submit'))).toBeVisible();
  await captureScreen('recover-account');
});

test('sign-up', async ({phone, t, credentials, captureScreen}) => {
  await phone.launch();
  await openPasswordForm(phone, t, 'signUp');
  await captureScreen('sign-up');

  await submitCredentials(phone, t, {loginId: '도토리', password: 'acorns'});
  await expect(phone.page.getByRole('alert')).toHaveCount(2);
  await captureScreen('sign-up-invalid');

  await submitCredentials(phone, t, credentials);
  await expect(phone.getText(t('auth.recoveryCode.title'))).toBeVisible();
  await captureScreen('recovery-code');
});

test('expired session', async ({
  phone,
  t,
  account,
  credentials,
  captureScreen,
}) => {
  await phone.launch({credentials});
  await account.http.put('/account/password', {
    currentPassword: credentials.password,
    newPassword: 'harbour7kite',
  });
  await phone.restart();
  await expect(phone.getText(t('auth.expired.title'))).toBeVisible();
  await captureScreen('sign-in-expired');
});

test('deleted account', async ({
  phone,
  t,
  account,
  credentials,
  captureScreen,
}) => {
  await phone.launch({credentials});
  await account.http.delete('/account');
  await phone.restart();
  await expect(phone.getText(t('auth.deleted.title'))).toBeVisible();
  await captureScreen('sign-in-deleted');
});
