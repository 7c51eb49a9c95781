import {screen} from '@testing-library/react-native';
import {fillFields, launchOnSettings} from '../../../support/accountActions';
import {credentials, pressButton} from '../../../support/renderApp';

async function submitPasswords(currentPassword: string, newPassword: string) {
  fillFields({
    'Current password': currentPassword,
    'New password': newPassword,
  });
  await pressButton('Change password');
}

it.each([
  ['wrong4password', 'harbour7kite', "That isn't your current password."],
  [credentials.password, 'password1', /too easy to guess/],
])('shows the refusal of %s and %s', async (current, next, message) => {
  await launchOnSettings('Change password');

  await submitPasswords(current, next);

  expect(screen.getByText(message)).toBeVisible();
});

it('confirms the change after the new code is acknowledged', async () => {
  await launchOnSettings('Change password');
  await submitPasswords(credentials.password, 'harbour7kite');
  expect(screen.queryByText('Password changed.')).toBeNull();

  await pressButton("I've saved it");

  expect(screen.getByText('Password changed.')).toBeVisible();
  expect(screen.queryByLabelText('New password')).toBeNull();
});

it('warns that the old code is invalid when no new one is issued', async () => {
  const {connection} = await launchOnSettings('Change password');
  connection.addFault(
    {kind: 'lostRequest'},
    {route: 'POST /account/recovery-code'},
  );

  await submitPasswords(credentials.password, 'harbour7kite');

  expect(screen.getByText(/old recovery code no longer works/)).toBeVisible();
});
