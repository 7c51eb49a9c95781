import {Linking} from 'react-native';

import type {LinkOpener} from './LinkOpener';

export const nativeLinkOpener: LinkOpener = {
  openUrl: url => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
};
