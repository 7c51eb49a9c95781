import type {AdBanner} from './ads/AdBanner';
import type {SystemAppearance} from './appearance/SystemAppearance';
import type {Clipboard} from './clipboard/Clipboard';
import type {Clock} from './clock/Clock';
import type {FileExporter} from './export/FileExporter';
import type {IdentityProvider, ProviderName} from './identity/IdentityProvider';
import type {AppLifecycle} from './lifecycle/AppLifecycle';
import type {LinkOpener} from './links/LinkOpener';
import type {LocationProvider} from './location/LocationProvider';
import type {NetworkMonitor} from './network/NetworkMonitor';
import type {Notifier} from './notifications/Notifier';
import type {KeyValueStorage} from './storage/KeyValueStorage';
import type {TokenStorage} from './storage/TokenStorage';

/** Every device capability that the app uses. An entry point creates them and passes them in. */
export interface PlatformAdapters {
  adBanner: AdBanner;
  appearance: SystemAppearance;
  clipboard: Clipboard;
  clock: Clock;
  fileExporter: FileExporter;
  identityProviders: Record<ProviderName, IdentityProvider>;
  lifecycle: AppLifecycle;
  linkOpener: LinkOpener;
  location: LocationProvider;
  network: NetworkMonitor;
  notifier: Notifier;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  createUuid(): string;
}
