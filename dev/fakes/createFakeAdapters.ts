import type {BannerCreative} from '../../src/platform/ads/AdBanner';
import type {ProviderName} from '../../src/platform/identity/IdentityProvider';
import type {PlatformAdapters} from '../../src/platform/PlatformAdapters';
import {createUuid} from './createUuid';
import {FakeAdBanner} from './FakeAdBanner';
import {FakeAppLifecycle} from './FakeAppLifecycle';
import {FakeClipboard} from './FakeClipboard';
import {FakeClock, type FakeClockOptions} from './FakeClock';
import {FakeFileExporter} from './FakeFileExporter';
import {FakeIdentityProvider, type IdTokenIssuer} from './FakeIdentityProvider';
import {FakeKeyValueStorage} from './FakeKeyValueStorage';
import {FakeLinkOpener} from './FakeLinkOpener';
import {FakeLocationProvider} from './FakeLocationProvider';
import {FakeNetworkMonitor} from './FakeNetworkMonitor';
import {FakeNotifier} from './FakeNotifier';
import {FakeSystemAppearance} from './FakeSystemAppearance';
import {FakeTokenStorage} from './FakeTokenStorage';

export interface FakeAdapters extends PlatformAdapters {
  adBanner: FakeAdBanner;
  appearance: FakeSystemAppearance;
  clipboard: FakeClipboard;
  clock: FakeClock;
  fileExporter: FakeFileExporter;
  identityProviders: Record<ProviderName, FakeIdentityProvider>;
  lifecycle: FakeAppLifecycle;
  linkOpener: FakeLinkOpener;
  location: FakeLocationProvider;
  network: FakeNetworkMonitor;
  notifier: FakeNotifier;
  storage: FakeKeyValueStorage;
  tokenStorage: FakeTokenStorage;
}

export interface FakeAdapterOptions extends FakeClockOptions {
  bannerCreative?: BannerCreative;
  /** Defaults to the unsigned tokens that the in-memory server accepts. */
  issueIdToken?: IdTokenIssuer;
  /** Called after a method changes a fake's state. Assigning a field does not call it. */
  onChange?: () => void;
}

/** Returns one device's fakes: online, with empty storage and no permission requested yet. */
export function createFakeAdapters({
  bannerCreative,
  issueIdToken,
  onChange,
  ...clockOptions
}: FakeAdapterOptions = {}): FakeAdapters {
  return {
    adBanner: new FakeAdBanner(bannerCreative, onChange),
    appearance: new FakeSystemAppearance(),
    clipboard: new FakeClipboard(onChange),
    clock: new FakeClock(clockOptions),
    fileExporter: new FakeFileExporter(onChange),
    identityProviders: {
      kakao: new FakeIdentityProvider('kakao', issueIdToken, onChange),
      google: new FakeIdentityProvider('google', issueIdToken, onChange),
      apple: new FakeIdentityProvider('apple', issueIdToken, onChange),
    },
    lifecycle: new FakeAppLifecycle(),
    linkOpener: new FakeLinkOpener(onChange),
    location: new FakeLocationProvider(onChange),
    network: new FakeNetworkMonitor(onChange),
    notifier: new FakeNotifier(onChange),
    storage: new FakeKeyValueStorage(new Map(), onChange),
    tokenStorage: new FakeTokenStorage(null, onChange),
    createUuid: () => createUuid(),
  };
}
