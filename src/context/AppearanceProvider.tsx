import {ThemeProvider} from '@rneui/themed';
import type {ReactElement, ReactNode} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {themes} from '../theme/themes';
import {usePreferences} from './usePreferences';

export function AppearanceProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const {theme} = usePreferences();
  const systemMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const mode = theme === 'system' ? systemMode : theme;
  return (
    <ThemeProvider theme={themes[mode]}>
      <StatusBar
        barStyle={mode === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </ThemeProvider>
  );
}
