import {act, screen} from '@testing-library/react-native';
import {launchNewRecord, typeText} from '../support/recordFormActions';
import {emitForeground, pressButton} from '../support/renderApp';
import {dismissUnlocks} from '../support/unlockActions';

const unrenderableCreative = {
  imageUrl: 'https://api.test/banner/image',
  linkUrl: 'https://example.com/',
  get altText(): string {
    throw new Error('Render failure');
  },
};

it('keeps an unsent record through a render error and a restart', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await launchNewRecord('everyday');
  app.connection.addFault(
    {kind: 'lostRequest'},
    {route: 'POST /records', count: Infinity},
  );
  typeText('Title', 'Morning walk');
  await pressButton('Save');
  await dismissUnlocks();
  Object.assign(app.adapters.adBanner, {
    mode: 'creative',
    creative: unrenderableCreative,
  });
  act(() => app.adapters.lifecycle.emitForeground());
  await screen.findByText('Something went wrong');

  app.adapters.adBanner.mode = 'none';
  await pressButton('Restart');
  app.connection.clearFaults();
  await emitForeground(app);

  expect(await app.account.listRecords()).toMatchObject([
    {title: 'Morning walk'},
  ]);
});
