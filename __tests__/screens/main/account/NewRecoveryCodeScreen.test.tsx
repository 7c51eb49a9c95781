import {screen} from '@testing-library/react-native';
import {fillFields, launchOnSettings} from '../../../support/accountActions';
import {credentials, pressButton} from '../../../support/renderApp';

it('shows the code that the server issued', async () => {
  const {server} = await launchOnSettings('New recovery code');
  fillFields({'Current password': credentials.password});

  await pressButton('Get a new code');

  expect(
    screen.getByText(server.getAccount('walker').recoveryCode!),
  ).toBeVisible();
});
