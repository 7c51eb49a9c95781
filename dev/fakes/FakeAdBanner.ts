import type {AdBanner, BannerCreative} from '../../src/platform/ads/AdBanner';

export type BannerMode = 'creative' | 'none' | 'failure';

export class FakeAdBanner implements AdBanner {
  mode: BannerMode;
  loadCount = 0;

  /** `creative` is returned while `mode` is `creative`, which is the initial mode if it is given. */
  constructor(
    public creative: BannerCreative | null = null,
    private readonly onChange?: () => void,
  ) {
    this.mode = creative ? 'creative' : 'none';
  }

  async loadCreative(): Promise<BannerCreative | null> {
    this.loadCount += 1;
    this.onChange?.();
    if (this.mode === 'failure') {
      throw new Error('loadCreative failed because mode is "failure"');
    }
    return this.mode === 'creative' ? this.creative : null;
  }
}
