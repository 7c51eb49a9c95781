import {screen} from '@testing-library/react-native';
import {createTestApp, pressButton} from '../../support/renderApp';

it('opens the book on a retry after a failed storage read', async () => {
  const app = await createTestApp();
  await app.launchSignedIn();
  screen.unmount();
  app.adapters.storage.failNextRead();
  await app.launch();
  expect(screen.getByText(/Nothing has been erased/)).toBeVisible();

  await pressButton('Try again');

  expect(await screen.findByRole('heading', {name: 'Book'})).toBeVisible();
});
