import {randomUUID} from 'expo-crypto';

import {createNativeAdBanner} from './ads/nativeAdBanner';
import {nativeSystemAppearance} from './appearance/nativeSystemAppearance';
import type {BuildSettings} from './buildSettings';
import {nativeClipboard} from './clipboard/nativeClipboard';
import {nativeClock} from './clock/nativeClock';
import {nativeFileExporter} from './export/nativeFileExporter';
import {createNativeAppleProvider} from './identity/nativeAppleProvider';
import {createNativeGoogleProvider} from './identity/nativeGoogleProvider';
import {createNativeKakaoProvider} from './identity/nativeKakaoProvider';
import {nativeAppLifecycle} from './lifecycle/nativeAppLifecycle';
import {nativeLinkOpener} from './links/nativeLinkOpener';
import {nativeLocationProvider} from './location/nativeLocationProvider';
import {createNativeNetworkMonitor} from './network/nativeNetworkMonitor';
import {createNativeNotifier} from './notifications/nativeNotifier';
import type {PlatformAdapters} from './PlatformAdapters';
import {createNativeKeyValueStorage} from './storage/nativeKeyValueStorage';
import {createNativeTokenStorage} from './storage/nativeTokenStorage';

export function createNativeAdapters(
  settings: BuildSettings,
): PlatformAdapters {
  return {
    adBanner: createNativeAdBanner(settings.apiUrl),
    appearance: nativeSystemAppearance,
    clipboard: nativeClipboard,
    clock: nativeClock,
    fileExporter: nativeFileExporter,
    identityProviders: {
      kakao: createNativeKakaoProvider(settings),
      google: createNativeGoogleProvider(settings),
      apple: createNativeAppleProvider(settings),
    },
    lifecycle: nativeAppLifecycle,
    linkOpener: nativeLinkOpener,
    location: nativeLocationProvider,
    network: createNativeNetworkMonitor(),
    notifier: createNativeNotifier(),
    storage: createNativeKeyValueStorage(),
    tokenStorage: createNativeTokenStorage(),
    createUuid: () => randomUUID(),
  };
}
