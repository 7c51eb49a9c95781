import type {IdentityResult} from '../../src/platform/identity/IdentityProvider';
import type {
  LocationPermission,
  PositionError,
} from '../../src/platform/location/LocationProvider';
import type {NotificationPermission} from '../../src/platform/notifications/Notifier';
import type {FakeAdapters} from '../fakes/createFakeAdapters';
import type {BannerMode} from '../fakes/FakeAdBanner';
import type {Coordinates} from '../fakes/locationPresets';

/** The simulated phone's condition, which the control panel and the browser tests set. */
export interface DeviceState {
  isOnline: boolean;
  clockOffsetMs: number;
  coordinates: Coordinates;
  accuracyMeters: number;
  positionError: PositionError | null;
  locationPermission: LocationPermission;
  locationPromptAnswer: LocationPermission;
  notificationPermission: NotificationPermission;
  notificationPromptAnswer: NotificationPermission;
  identityOutcome: IdentityResult['status'] | 'unconfigured';
  identitySubject: string;
  bannerMode: BannerMode;
}

export const DEVICE_STATE_KEY = 'preview.deviceState';

export function readDeviceState(fakes: FakeAdapters): DeviceState {
  const {
    location,
    notifier,
    identityProviders: {kakao},
  } = fakes;
  return {
    isOnline: fakes.network.isOnline(),
    clockOffsetMs: fakes.clock.offsetMs,
    coordinates: location.coordinates,
    accuracyMeters: location.accuracyMeters,
    positionError: location.error,
    locationPermission: location.permission,
    locationPromptAnswer: location.promptAnswer as LocationPermission,
    notificationPermission: notifier.permission,
    notificationPromptAnswer: notifier.promptAnswer as NotificationPermission,
    identityOutcome: kakao.isConfigured ? kakao.outcome : 'unconfigured',
    identitySubject: kakao.subject,
    bannerMode: fakes.adBanner.mode,
  };
}

export function applyDeviceState(
  fakes: FakeAdapters,
  changes: Partial<DeviceState>,
): void {
  const state = {...readDeviceState(fakes), ...changes};
  const {location, notifier} = fakes;
  fakes.clock.offsetMs = state.clockOffsetMs;
  location.coordinates = state.coordinates;
  location.accuracyMeters = state.accuracyMeters;
  location.error = state.positionError;
  location.permission = state.locationPermission;
  location.promptAnswer = state.locationPromptAnswer;
  notifier.permission = state.notificationPermission;
  notifier.promptAnswer = state.notificationPromptAnswer;
  for (const provider of Object.values(fakes.identityProviders)) {
    provider.isConfigured = state.identityOutcome !== 'unconfigured';
    provider.subject = state.identitySubject;
    if (state.identityOutcome !== 'unconfigured') {
      provider.outcome = state.identityOutcome;
    }
  }
  fakes.adBanner.mode = state.bannerMode;
  fakes.network.setOnline(state.isOnline);
}
