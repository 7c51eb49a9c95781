import {Appearance} from 'react-native';

import type {SystemAppearance} from './SystemAppearance';

export const nativeSystemAppearance: SystemAppearance = {
  setTheme: theme =>
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};
