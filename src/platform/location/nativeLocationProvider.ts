import {Platform} from 'react-native';
import Geolocation, {
  type GeoCoordinates,
  type GeoError,
  PositionError as GeoErrorCode,
} from 'react-native-geolocation-service';
import {
  checkMultiple,
  type Permission,
  PERMISSIONS,
  type PermissionStatus,
  requestMultiple,
} from 'react-native-permissions';

import type {
  LocationPermission,
  LocationProvider,
  PositionError,
  PositionResult,
} from './LocationProvider';

const FIX_TIMEOUT_MS = 15_000;
// Android starts the library's timeout only after its settings check and dialog, which have none.
const SETTINGS_CHECK_TIMEOUT_MS = 5_000;
const SETTINGS_DIALOG_TIMEOUT_MS = 45_000;

function getLocationPermissions(): Permission[] {
  // Android requires both in one request, and the user may grant the coarse one alone.
  return Platform.OS === 'android'
    ? [
        PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
        PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
      ]
    : [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE];
}

function toLocationPermission(
  statusByPermission: Record<string, PermissionStatus>,
): LocationPermission {
  const statuses = Object.values(statusByPermission);
  if (statuses.includes('granted')) {
    return 'granted';
  }
  return statuses.includes('denied') ? 'requestable' : 'blocked';
}

function toPositionError({code, message}: GeoError): PositionError {
  switch (code) {
    case GeoErrorCode.PERMISSION_DENIED:
      return 'permissionDenied';
    case GeoErrorCode.POSITION_UNAVAILABLE:
      // Android uses this code only when location is off. iOS uses it for other failures too.
      return Platform.OS === 'android' ||
        message === 'Location service is turned off'
        ? 'servicesOff'
        : 'unavailable';
    case GeoErrorCode.TIMEOUT:
      return 'timeout';
    case GeoErrorCode.PLAY_SERVICE_NOT_AVAILABLE:
      return 'playServicesMissing';
    case GeoErrorCode.SETTINGS_NOT_SATISFIED:
      return 'servicesOff';
    case GeoErrorCode.INTERNAL_ERROR:
      return 'unavailable';
  }
}

function toPositionResult({
  latitude,
  longitude,
  accuracy,
}: GeoCoordinates): PositionResult {
  // An unknown accuracy is 0 on Android and negative on iOS, and must not pass as a precise fix.
  return accuracy > 0
    ? {status: 'fix', latitude, longitude, accuracyMeters: accuracy}
    : {status: 'error', error: 'unavailable'};
}

export const nativeLocationProvider: LocationProvider = {
  async getPermission() {
    return toLocationPermission(await checkMultiple(getLocationPermissions()));
  },

  async requestPermission() {
    return toLocationPermission(
      await requestMultiple(getLocationPermissions()),
    );
  },

  getPosition({allowDialogs}) {
    const settingsTimeoutMs = allowDialogs
      ? SETTINGS_DIALOG_TIMEOUT_MS
      : SETTINGS_CHECK_TIMEOUT_MS;
    let timer: ReturnType<typeof setTimeout>;
    return new Promise<PositionResult>(resolve => {
      timer = setTimeout(
        () => resolve({status: 'error', error: 'timeout'}),
        settingsTimeoutMs + FIX_TIMEOUT_MS,
      );
      Geolocation.getCurrentPosition(
        position => resolve(toPositionResult(position.coords)),
        error => resolve({status: 'error', error: toPositionError(error)}),
        {
          accuracy: {android: 'high', ios: 'hundredMeters'},
          timeout: FIX_TIMEOUT_MS,
          // The default is unlimited, and a cached position could unlock the wrong district.
          maximumAge: 0,
          showLocationDialog: allowDialogs,
          // Uses plain GPS when the user has declined Google's location accuracy service.
          forceRequestLocation: true,
        },
      );
    }).finally(() => clearTimeout(timer));
  },
};
