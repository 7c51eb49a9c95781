import {fireEvent, screen} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {fillFields, launchOnPasswordForm} from '../../support/accountActions';
import {credentials, pressButton} from '../../support/renderApp';

async function signUp() {
  const app = await launchOnPasswordForm('Sign up');
  fillFields({ID: 'runner', Password: credentials.password});
  await pressButton('Create account');
  return {...app, recoveryCode: app.server.getAccount('runner').recoveryCode!};
}

it('copies the code and confirms it', async () => {
  const {adapters, recoveryCode} = await signUp();

  await pressButton('Copy code');

  expect(adapters.clipboard.copiedTexts).toEqual([recoveryCode]);
  expect(screen.getByRole('button', {name: 'Copied'})).toBeVisible();
});

it('reports a failed copy', async () => {
  const {adapters} = await signUp();
  jest.spyOn(adapters.clipboard, 'copyText').mockRejectedValue(new Error());

  await pressButton('Copy code');

  expect(screen.getByText(/Write the code down/)).toBeVisible();
});

it('stays open with a reminder on Android back', async () => {
  const {recoveryCode} = await signUp();

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(screen.getByText(recoveryCode)).toBeVisible();
  expect(screen.getByText(/^Save the code first/)).toBeVisible();
});

it('closes when the code is acknowledged', async () => {
  const {recoveryCode} = await signUp();

  await pressButton("I've saved it");

  expect(screen.queryByText(recoveryCode)).toBeNull();
});
