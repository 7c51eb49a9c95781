import {Linking} from 'react-native';

import {nativeLinkOpener} from '../../../src/platform/links/nativeLinkOpener';

it('opens a URL outside the app', async () => {
  await nativeLinkOpener.openUrl('https://dotory.example/privacy');
  expect(Linking.openURL).toHaveBeenCalledWith(
    'https://dotory.example/privacy',
  );
});

it('opens the system settings', async () => {
  await nativeLinkOpener.openSystemSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
