import {createTheme, useTheme} from '@rneui/themed';
import {darkPalette, lightPalette, type Palette} from './palette';

declare module '@rneui/themed' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
  export interface Colors extends Palette {}
}

const colorOptions = {lightColors: lightPalette, darkColors: darkPalette};

export const themes = {
  light: createTheme({...colorOptions, mode: 'light'}),
  dark: createTheme({...colorOptions, mode: 'dark'}),
};

export function useColors(): Palette {
  return useTheme().theme.colors;
}
