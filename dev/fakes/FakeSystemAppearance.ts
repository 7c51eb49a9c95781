import type {
  SystemAppearance,
  ThemeName,
} from '../../src/platform/appearance/SystemAppearance';

export class FakeSystemAppearance implements SystemAppearance {
  theme: ThemeName = 'system';

  setTheme(theme: ThemeName): void {
    this.theme = theme;
  }
}
