import {ThemeProvider} from '@rneui/themed';
import {render} from '@testing-library/react-native';
import type {ReactElement, ReactNode} from 'react';
import {themes} from '../../src/theme/themes';

function LightTheme({children}: {children: ReactNode}) {
  return <ThemeProvider theme={themes.light}>{children}</ThemeProvider>;
}

export function renderComponent(element: ReactElement) {
  return render(element, {wrapper: LightTheme});
}
