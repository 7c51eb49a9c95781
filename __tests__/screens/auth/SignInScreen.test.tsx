import {act, fireEvent, screen} from '@testing-library/react-native';
import {launchOnSettings, launchSignedOut} from '../../support/accountActions';
import {flushPromises, pressButton} from '../../support/renderApp';

it('shows nothing when the provider is cancelled', async () => {
  const {adapters} = await launchSignedOut();
  adapters.identityProviders.google.outcome = 'cancelled';

  await pressButton('Sign in with Google');

  expect(adapters.identityProviders.google.requestCount).toBe(1);
  expect(screen.queryByText(/Try again|isn't available/)).toBeNull();
  expect(
    screen.getByRole('button', {name: 'Sign in with Google'}),
  ).toBeEnabled();
});

it('names a provider that is not configured', async () => {
  const {adapters} = await launchSignedOut();
  adapters.identityProviders.kakao.isConfigured = false;

  await pressButton('Login with Kakao');

  expect(screen.getByText(/^Kakao sign-in isn't available/)).toBeVisible();
});

it("shows Can't connect for a provider sign-in while offline", async () => {
  const {connection} = await launchSignedOut();
  connection.isOffline = true;

  await pressButton('Sign in with Apple');

  expect(screen.getByText(/^Can't connect/)).toBeVisible();
});

it('ignores a second provider while one is in progress', async () => {
  const {adapters} = await launchSignedOut();
  const {kakao, google} = adapters.identityProviders;
  kakao.outcome = 'cancelled';

  act(() => {
    fireEvent.press(screen.getByRole('button', {name: 'Login with Kakao'}));
    fireEvent.press(screen.getByRole('button', {name: 'Sign in with Google'}));
  });
  await flushPromises();

  expect([kakao.requestCount, google.requestCount]).toEqual([1, 0]);
});

it("opens the server's privacy page", async () => {
  const {adapters} = await launchSignedOut();

  fireEvent.press(screen.getByRole('link', {name: /Privacy policy/}));

  expect(adapters.linkOpener.openedUrls).toEqual(['https://api.test/privacy']);
});

it('names the account whose session expired', async () => {
  const {adapters, server} = await launchOnSettings();

  server.revokeSessions('walker');
  act(() => adapters.lifecycle.emitForeground());

  expect(
    await screen.findByText(
      'Sign in again as walker. Unsent records are kept.',
    ),
  ).toBeVisible();
});
