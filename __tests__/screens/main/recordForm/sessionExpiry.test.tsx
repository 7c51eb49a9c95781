import {screen} from '@testing-library/react-native';
import {launchNewRecord, typeText} from '../../../support/recordFormActions';
import {
  credentials,
  emitForeground,
  pressButton,
} from '../../../support/renderApp';

async function expireSessionWhileTyping() {
  const app = await launchNewRecord('everyday');
  typeText('Title', 'Morning walk');
  app.server.revokeSessions(credentials.loginId);
  await emitForeground(app);
  return app;
}

it('keeps the typed text when the session expires', async () => {
  await expireSessionWhileTyping();

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Morning walk');
});

it('stores the record and then asks for sign-in', async () => {
  const {adapters} = await expireSessionWhileTyping();

  await pressButton('Save');

  expect(
    await screen.findByRole('button', {name: 'Use ID and password'}),
  ).toBeVisible();
  expect([...adapters.storage.entries.values()].join()).toContain(
    'Morning walk',
  );
});
