import {Appearance} from 'react-native';

import {nativeSystemAppearance} from '../../../src/platform/appearance/nativeSystemAppearance';

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)(
  'applies the %s theme as the colour scheme %s',
  (theme, colorScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    nativeSystemAppearance.setTheme(theme);
    expect(setColorScheme).toHaveBeenLastCalledWith(colorScheme);
  },
);
