import {screen} from '@testing-library/react-native';
import {fillFields, launchOnSettings} from '../../../support/accountActions';
import {pressButton} from '../../../support/renderApp';

async function confirmDeletion(text: string) {
  fillFields({'Type DELETE to confirm': text});
  await pressButton('Delete for good');
}

it.each(['', 'delete', '삭제'])('sends nothing for "%s"', async text => {
  const {connection} = await launchOnSettings('Delete account');

  await confirmDeletion(text);

  expect(screen.getByText('Type DELETE in capital letters.')).toBeVisible();
  expect(connection.findRequests('DELETE /account')).toEqual([]);
});

it('accepts the space that a keyboard suggestion appends', async () => {
  await launchOnSettings('Delete account');

  await confirmDeletion('DELETE ');

  expect(screen.getByText('Account deleted')).toBeVisible();
});

it('keeps the session when the server is unreachable', async () => {
  const {adapters, connection} = await launchOnSettings('Delete account');
  connection.isOffline = true;

  await confirmDeletion('DELETE');

  expect(screen.getByText(/^Can't connect/)).toBeVisible();
  expect(adapters.tokenStorage.token).not.toBeNull();
});

it('offers an export first', async () => {
  await launchOnSettings('Delete account');

  await pressButton('Export a copy first');

  expect(screen.getByRole('button', {name: 'Export JSON'})).toBeVisible();
});
