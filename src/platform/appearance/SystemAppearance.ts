export type ThemeName = 'system' | 'light' | 'dark';

export interface SystemAppearance {
  /** Applies `theme` to what the system draws for the app: keyboard, pickers, menus and bars. */
  setTheme(theme: ThemeName): void;
}
