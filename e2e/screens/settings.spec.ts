import {addRemoteRecords} from '../../dev/sampleData/remoteWrites';
import {
  getSettingsRow,
  getSwitch,
  logOfflineRecords,
  openSettingsRow,
} from '../support/authActions';
import {expect, test} from '../support/test';

test.beforeEach(({account}) =>
  addRemoteRecords(account, [
    {categoryId: 'exercise', title: 'Han River run', distanceKm: 10.4},
  ]),
);

test('settings', async ({phone, t, credentials, captureScreen}) => {
  await phone.launch({credentials});
  await phone.openTab('settings');
  await expect(phone.getText(t('settings.sync.synced'))).toBeAttached();
  await captureScreen('settings');

  await phone.setDeviceState({
    locationPermission: 'blocked',
    notificationPermission: 'denied',
  });
  await phone.emitForeground();
  const notificationSwitch = getSwitch(
    phone,
    t('settings.notifications.label'),
  );
  await notificationSwitch.click();
  await expect(notificationSwitch).not.toBeChecked();
  await captureScreen('settings-location-blocked');
  await notificationSwitch.click();
  await phone
    .getText(t('settings.notifications.blocked'))
    .scrollIntoViewIfNeeded();
  await captureScreen('settings-notifications-blocked');

  await getSettingsRow(
    phone,
    t('settings.deleteAccount.title'),
  ).scrollIntoViewIfNeeded();
  await captureScreen('settings-end');

  await getSettingsRow(phone, t('settings.signOut.label')).click();
  await captureScreen('sign-out');
});

test('sign-out warning', async ({phone, t, credentials, captureScreen}) => {
  await phone.launch({credentials});
  await logOfflineRecords(phone, t, ['Walk']);
  await openSettingsRow(phone, t('settings.signOut.label'));
  await expect(
    phone.getText(t('settings.signOut.unsent', {count: 1})),
  ).toBeVisible();
  await captureScreen('sign-out-unsent');
});

test('account forms', async ({phone, t, credentials, captureScreen}) => {
  await phone.launch({credentials});
  await openSettingsRow(phone, t('settings.changePassword.title'));
  await captureScreen('change-password');
  await phone.getButton(t('common.back')).click();

  await openSettingsRow(phone, t('settings.newRecoveryCode.label'));
  await phone
    .getTextbox(t('auth.password.currentLabel'))
    .fill('wrong4password');
  await phone.getButton(t('settings.newRecoveryCode.submit')).click();
  await expect(phone.getText(t('errors.byCode.wrong_password'))).toBeVisible();
  await captureScreen('new-recovery-code');
  await phone.getButton(t('common.back')).click();

  await openSettingsRow(phone, t('settings.deleteAccount.title'));
  await captureScreen('delete-account');
});

test('export', async ({phone, t, credentials, captureScreen}) => {
  await phone.launch({credentials, deviceState: {isOnline: false}});
  await openSettingsRow(phone, t('settings.export.label'));
  await expect(phone.getText(t('settings.export.notDownloaded'))).toBeVisible();
  await captureScreen('export-incomplete');

  await phone.setDeviceState({isOnline: true});
  await expect(phone.getButton(t('settings.export.json.submit'))).toBeVisible();
  await captureScreen('export');
});

test('licences', async ({phone, t, credentials, captureScreen}) => {
  await phone.launch({credentials});
  await openSettingsRow(phone, t('settings.licenses.title'));
  await captureScreen('licenses');

  await getSettingsRow(phone, t('settings.licenses.boundaries.name')).click();
  await captureScreen('license-text');
});
