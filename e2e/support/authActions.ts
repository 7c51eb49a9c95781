import {expect, type Locator} from '@playwright/test';
import type {TFunction} from 'i18next';
import type {Credentials} from '../../dev/sampleData/SampleAccount';
import type {Phone} from './Phone';
import {logRecord} from './recordFormActions';

const RECOVERY_CODE_PATTERN = /^\w{4}(-\w{4}){4}$/;

/** Starts on the sign-in screen. */
export async function openPasswordForm(
  phone: Phone,
  t: TFunction,
  mode: 'signIn' | 'signUp' = 'signIn',
): Promise<void> {
  await phone.getButton(t('auth.methods.password')).click();
  await phone.page
    .getByRole('radio', {name: t(`auth.modes.${mode}.tab`)})
    .click();
}

/** Fills the open form and submits it with the return key. */
export async function submitCredentials(
  phone: Phone,
  t: TFunction,
  {loginId, password}: Credentials,
): Promise<void> {
  await phone.getTextbox(t('auth.loginId.label')).fill(loginId);
  const passwordField = phone.getTextbox(t('auth.password.label'));
  await passwordField.fill(password);
  await passwordField.press('Enter');
}

/** Dismisses the recovery code screen and returns the code. */
export async function acknowledgeRecoveryCode(
  phone: Phone,
  t: TFunction,
): Promise<string> {
  const recoveryCode = await phone.getText(RECOVERY_CODE_PATTERN).innerText();
  await phone.getButton(t('auth.recoveryCode.acknowledge')).click();
  return recoveryCode;
}

/** Goes from the sign-in screen to the primer, or to the Book if it was shown. Returns the recovery code. */
export async function signUp(
  phone: Phone,
  t: TFunction,
  credentials: Credentials,
): Promise<string> {
  await openPasswordForm(phone, t, 'signUp');
  await submitCredentials(phone, t, credentials);
  return acknowledgeRecoveryCode(phone, t);
}

/** Goes from the sign-in screen to the primer, or to the Book if it was shown. */
export async function signIn(
  phone: Phone,
  t: TFunction,
  credentials: Credentials,
): Promise<void> {
  await openPasswordForm(phone, t);
  await submitCredentials(phone, t, credentials);
  await expect(phone.getTextbox(t('auth.password.label'))).toHaveCount(0);
}

/** Matches by prefix, because a row's accessible name ends with its description. */
export function getSettingsRow(phone: Phone, label: string): Locator {
  return phone.getButton(new RegExp(`^${label}`));
}

/** Starts on any tab. */
export async function openSettingsRow(
  phone: Phone,
  label: string,
): Promise<void> {
  await phone.openTab('settings');
  await getSettingsRow(phone, label).click();
}

export function getSwitch(phone: Phone, label: string): Locator {
  return phone.page.getByRole('switch', {name: new RegExp(`^${label}`)});
}

/** Goes from any tab to the sign-in screen. It waits for unsent records to upload. */
export async function signOut(phone: Phone, t: TFunction): Promise<void> {
  const name = t('settings.signOut.label');
  await openSettingsRow(phone, name);
  await phone.page
    .getByRole('dialog')
    .getByRole('button', {name, exact: true})
    .click();
  await expect(phone.getButton(t('auth.methods.password'))).toBeVisible();
}

/** Finishes the first download, goes offline and logs Everyday records. Only the last may unlock an entry. */
export async function logOfflineRecords(
  phone: Phone,
  t: TFunction,
  titles: string[],
): Promise<void> {
  await phone.openTab('settings');
  await expect(phone.getText(t('settings.sync.synced'))).toBeVisible();
  await phone.setDeviceState({isOnline: false});
  for (const title of titles) {
    await logRecord(phone, t, {title});
  }
}
