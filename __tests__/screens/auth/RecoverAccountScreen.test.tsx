import {screen} from '@testing-library/react-native';
import {fillFields, launchOnPasswordForm} from '../../support/accountActions';
import {pressButton} from '../../support/renderApp';

beforeEach(async () => {
  await launchOnPasswordForm();
  fillFields({ID: 'walker'});
  await pressButton('Forgot password?');
});

it('starts with the ID typed on the sign-in form', () => {
  expect(screen.getByLabelText('ID')).toHaveDisplayValue('walker');
});

it('requires a code', async () => {
  fillFields({'Recovery code': '  ', 'New password': 'harbour7kite'});

  await pressButton('Reset password');

  expect(screen.getByText('Enter your recovery code.')).toBeVisible();
});

it('keeps the text after a wrong code', async () => {
  fillFields({'Recovery code': 'AAAA-BBBB', 'New password': 'harbour7kite'});

  await pressButton('Reset password');

  expect(
    screen.getByText("That ID and recovery code don't match."),
  ).toBeVisible();
  expect(screen.getByLabelText('Recovery code')).toHaveDisplayValue(
    'AAAA-BBBB',
  );
});
