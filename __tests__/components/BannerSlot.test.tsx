import {fireEvent, screen} from '@testing-library/react-native';
import {Image} from 'expo-image';
import {createTestApp, emitForeground, pressButton} from '../support/renderApp';

const bannerCreative = {
  imageUrl: 'https://api.test/banner/image',
  linkUrl: 'https://example.com/',
  altText: 'Trail shoes',
};
const banner = {name: 'Advertisement: Trail shoes'};

it('labels the creative as an ad', async () => {
  const app = await createTestApp({bannerCreative});
  await app.launchSignedIn();

  expect(await screen.findByRole('link', banner)).toHaveTextContent('AD');
});

it('loads no creative while signed out', async () => {
  const app = await createTestApp({bannerCreative});
  await app.launch();

  expect(app.adapters.adBanner.loadCount).toBe(0);
});

it('loads no creative during the location primer', async () => {
  const app = await createTestApp({bannerCreative});
  await app.launchSignedIn({isPrimerShown: false});

  expect(app.adapters.adBanner.loadCount).toBe(0);
});

it('is not on the record form', async () => {
  const app = await createTestApp({bannerCreative});
  await app.launchSignedIn();
  await screen.findByRole('link', banner);

  await pressButton('Log a record');

  expect(screen.getByLabelText('Title')).toBeOnTheScreen();
  expect(screen.queryByRole('link', banner)).toBeNull();
});

it('collapses when the creative fails to load', async () => {
  const app = await createTestApp({bannerCreative});
  await app.launchSignedIn();
  await screen.findByRole('link', banner);

  app.adapters.adBanner.mode = 'failure';
  await emitForeground(app);

  expect(screen.queryByRole('link', banner)).toBeNull();
});

it('collapses when the image fails to load', async () => {
  const app = await createTestApp({bannerCreative});
  await app.launchSignedIn();
  const link = await screen.findByRole('link', banner);

  fireEvent(link.findByType(Image), 'error');

  expect(screen.queryByRole('link', banner)).toBeNull();
});
