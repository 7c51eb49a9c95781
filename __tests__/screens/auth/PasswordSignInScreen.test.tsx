import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  chooseOption,
  fillFields,
  launchOnPasswordForm,
} from '../../support/accountActions';
import {credentials, flushPromises, pressButton} from '../../support/renderApp';

const {loginId, password} = credentials;

afterEach(() => jest.useRealTimers());

it.each([
  ['ID', '', 'Enter your ID.'],
  ['ID', 'abc', 'Use at least 4 characters.'],
  ['ID', 'a'.repeat(21), 'Use 20 characters or fewer.'],
  ['ID', 'me@example.com', 'Use only letters, digits and underscores.'],
  ['ID', '도토리', /^Switch your keyboard to English/],
  ['Password', 'acorn1', 'Use at least 8 characters.'],
  ['Password', 'acornacorn', 'Add at least one digit.'],
  ['Password', '20270110', 'Add at least one letter.'],
])('refuses the %s "%s" without a request', async (label, text, message) => {
  const {connection} = await launchOnPasswordForm('Sign up');
  fillFields({ID: 'runner', Password: password, [label]: text});

  await pressButton('Create account');

  expect(screen.getByText(message)).toBeVisible();
  expect(connection.requests).toEqual([]);
});

it('drops the strength rules on a switch to sign-in', async () => {
  await launchOnPasswordForm('Sign up');
  fillFields({ID: loginId, Password: 'short'});
  await pressButton('Create account');

  chooseOption('Sign in');
  await pressButton('Sign in');

  expect(screen.getByText("That ID and password don't match.")).toBeVisible();
});

it('sends one request for a double submit', async () => {
  const {connection} = await launchOnPasswordForm();
  fillFields({ID: loginId, Password: password});

  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  await flushPromises();

  expect(connection.findRequests('POST /auth/password')).toHaveLength(1);
});

it("shows a spinner for 15 s, then Can't connect with the text kept", async () => {
  const {connection} = await launchOnPasswordForm();
  connection.holdNext('POST /auth/password');
  fillFields({ID: loginId, Password: password});
  // Animated keeps an immediate between tests, and Node stalls when asked to clear a fake one.
  jest.useFakeTimers({doNotFake: ['setImmediate', 'clearImmediate']});

  fireEvent.press(screen.getByRole('button', {name: 'Sign in'}));
  await act(() => jest.advanceTimersByTimeAsync(14_999));
  expect(screen.getByRole('button', {name: 'Sign in'})).toBeBusy();
  await act(() => jest.advanceTimersByTimeAsync(1));

  expect(screen.getByText(/^Can't connect/)).toBeVisible();
  expect(screen.getByRole('button', {name: 'Sign in'})).toBeEnabled();
  expect(screen.getByLabelText('ID')).toHaveDisplayValue(loginId);
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(password);
});

it('signs in on a retry after a network error', async () => {
  const {adapters, connection} = await launchOnPasswordForm();
  connection.addFault({kind: 'lostRequest'});
  fillFields({ID: loginId, Password: password});
  await pressButton('Sign in');

  await pressButton('Sign in');

  expect(adapters.tokenStorage.token).not.toBeNull();
});

it('says how long to wait after too many attempts', async () => {
  const {connection} = await launchOnPasswordForm();
  connection.addFault({
    kind: 'status',
    status: 429,
    body: {code: 'rate_limited'},
    headers: {'retry-after': '840'},
  });
  fillFields({ID: loginId, Password: password});

  await pressButton('Sign in');

  expect(screen.getByText(/Try again in 14 minutes/)).toBeVisible();
});

it('reveals the password on request', async () => {
  await launchOnPasswordForm();
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});

it.each([
  ['Sign in', 'current-password'],
  ['Sign up', 'new-password'],
])('marks the fields of %s for password managers', async (mode, expected) => {
  await launchOnPasswordForm(mode);

  expect(screen.getByLabelText('ID')).toHaveProp('autoComplete', 'username');
  expect(screen.getByLabelText('Password')).toHaveProp(
    'autoComplete',
    expected,
  );
});

it('warns when sign-up succeeds without a recovery code', async () => {
  const {connection} = await launchOnPasswordForm('Sign up');
  connection.addFault(
    {kind: 'lostRequest'},
    {route: 'POST /account/recovery-code'},
  );
  fillFields({ID: 'runner', Password: password});

  await pressButton('Create account');

  expect(
    await screen.findByText(/couldn't make a recovery code/),
  ).toBeVisible();
});
