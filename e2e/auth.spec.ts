import {SampleAccount} from '../dev/sampleData/SampleAccount';
import {
  acknowledgeRecoveryCode,
  openPasswordForm,
  signIn,
  signOut,
  signUp,
  submitCredentials,
} from './support/authActions';
import {getBookCounter} from './support/bookActions';
import {expect, test} from './support/test';

const METHODS = ['kakao', 'google', 'apple', 'password'] as const;

test('shows four equal buttons on a 320 × 568 phone without scrolling', async ({
  page,
  phone,
  t,
}) => {
  await page.setViewportSize({width: 320, height: 568});
  await phone.launch();

  for (const method of METHODS) {
    const button = phone.getButton(t(`auth.methods.${method}`));
    await expect(button).toBeInViewport({ratio: 1});
    expect(await button.boundingBox()).toMatchObject({width: 288, height: 52});
  }
});

test('signs in and out with each provider', async ({phone, t, credentials}) => {
  await phone.launch({
    isPrimerShown: true,
    deviceState: {identitySubject: credentials.loginId},
  });

  for (const provider of ['kakao', 'google', 'apple'] as const) {
    await phone.getButton(t(`auth.methods.${provider}`)).click();
    await phone.openTab('settings');
    await expect(
      phone.getText(`Signed in with ${t(`auth.providers.${provider}`)}`),
    ).toBeVisible();
    await signOut(phone, t);
  }
});

test('shows a message for a provider refusal and none for a cancellation', async ({
  page,
  phone,
  t,
}) => {
  const button = phone.getButton(t('auth.methods.apple'));
  await phone.launch({deviceState: {identityOutcome: 'refused'}});
  await button.click();
  await expect(page.getByRole('alert')).toHaveText(
    "Apple didn't sign you in. Try again.",
  );

  await phone.setDeviceState({identityOutcome: 'cancelled'});
  await button.click();

  await page.waitForFunction(
    () => window.previewDevice.fakes.identityProviders.apple.requestCount === 2,
  );
  await expect(button).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('signs up, signs out and signs in with the ID in another case', async ({
  phone,
  t,
  credentials,
}) => {
  await phone.launch({isPrimerShown: true});
  await signUp(phone, t, credentials);
  await signOut(phone, t);

  await signIn(phone, t, {
    ...credentials,
    loginId: ` ${credentials.loginId.toUpperCase()} `,
  });

  await expect(getBookCounter(phone, t, 0)).toBeVisible();
});

test("shows each of the server's refusals inline", async ({
  account,
  phone,
  t,
  credentials,
}) => {
  const loginId = account.session.user.loginId!;
  await phone.launch();
  await openPasswordForm(phone, t);
  await submitCredentials(phone, t, {loginId, password: 'wrong4password'});
  await expect(
    phone.getText(t('errors.byCode.invalid_credentials')),
  ).toBeVisible();

  await phone.page.getByRole('radio', {name: 'Sign up'}).click();
  await submitCredentials(phone, t, credentials);
  await expect(phone.getText(t('errors.byCode.login_id_taken'))).toBeVisible();

  await submitCredentials(phone, t, {
    loginId: `${loginId}_2`,
    password: 'password1',
  });
  await expect(
    phone.getText(t('errors.byCode.password_too_common')),
  ).toBeVisible();
});

test('recovers an account with its code, which then stops working', async ({
  phone,
  server,
  t,
  credentials,
}) => {
  const {loginId} = credentials;
  const newPassword = 'harbour7kite';
  await phone.launch({isPrimerShown: true});
  const recoveryCode = await signUp(phone, t, credentials);
  await signOut(phone, t);

  await openPasswordForm(phone, t);
  await phone.getTextbox('ID').fill(loginId);
  await phone.getButton('Forgot password?').click();
  await phone
    .getTextbox('Recovery code')
    .fill(recoveryCode.toLowerCase().replaceAll('-', ' '));
  await phone.getTextbox('New password').fill(newPassword);
  await phone.getButton('Reset password').click();

  expect(await acknowledgeRecoveryCode(phone, t)).not.toBe(recoveryCode);
  await expect(getBookCounter(phone, t, 0)).toBeVisible();
  const {http} = await SampleAccount.signIn(server.url, {
    loginId,
    password: newPassword,
  });
  await expect(
    http.post('/auth/recover', {loginId, recoveryCode, newPassword}),
  ).rejects.toMatchObject({response: {data: {code: 'invalid_recovery_code'}}});
});
