import type {LinkOpener} from '../../src/platform/links/LinkOpener';

export class FakeLinkOpener implements LinkOpener {
  readonly openedUrls: string[] = [];
  systemSettingsOpenCount = 0;

  constructor(private readonly onChange?: () => void) {}

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
    this.onChange?.();
  }

  async openSystemSettings(): Promise<void> {
    this.systemSettingsOpenCount += 1;
    this.onChange?.();
  }
}
