import Geolocation from 'react-native-geolocation-service';
import {checkMultiple, requestMultiple} from 'react-native-permissions';

import {nativeLocationProvider as provider} from '../../../src/platform/location/nativeLocationProvider';
import {setPlatform} from '../support/nativeEnvironment';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);
jest.mock('react-native-geolocation-service/js/Geolocation', () => ({
  getCurrentPosition: jest.fn(),
}));

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const WHEN_IN_USE = 'ios.permission.LOCATION_WHEN_IN_USE';
const getCurrentPosition = jest.mocked(Geolocation.getCurrentPosition);

function respondWithFix(accuracy: number) {
  getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({coords: {latitude: 37.57, longitude: 126.98, accuracy}}),
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

describe('permission', () => {
  it.each([
    ['android', [FINE, COARSE]],
    ['ios', [WHEN_IN_USE]],
  ] as const)('on %s requests only %j', async (platform, expected) => {
    setPlatform(platform);
    await provider.requestPermission();
    expect(requestMultiple).toHaveBeenCalledWith(expected);
  });

  it.each([
    [{[FINE]: 'blocked', [COARSE]: 'granted'}, 'granted'],
    [{[FINE]: 'denied', [COARSE]: 'denied'}, 'requestable'],
    [{[WHEN_IN_USE]: 'blocked'}, 'blocked'],
    [{[WHEN_IN_USE]: 'unavailable'}, 'blocked'],
  ])('maps %j to %s', async (statuses, expected) => {
    jest.mocked(checkMultiple).mockResolvedValueOnce(statuses);
    expect(await provider.getPermission()).toBe(expected);
  });

  it('is read without a prompt', async () => {
    await provider.getPermission();
    expect(requestMultiple).not.toHaveBeenCalled();
  });
});

describe('position', () => {
  it('returns the coordinates and their accuracy', async () => {
    respondWithFix(35);
    expect(await provider.getPosition({allowDialogs: false})).toEqual({
      status: 'fix',
      latitude: 37.57,
      longitude: 126.98,
      accuracyMeters: 35,
    });
  });

  it.each([true, false])(
    'requests an uncached fix with showLocationDialog %s',
    async allowDialogs => {
      respondWithFix(35);
      await provider.getPosition({allowDialogs});
      expect(getCurrentPosition.mock.calls[0][2]).toMatchObject({
        maximumAge: 0,
        timeout: 15_000,
        showLocationDialog: allowDialogs,
        forceRequestLocation: true,
      });
    },
  );

  it.each([0, -1])('refuses a fix whose accuracy is %d', async accuracy => {
    respondWithFix(accuracy);
    expect(await provider.getPosition({allowDialogs: false})).toEqual({
      status: 'error',
      error: 'unavailable',
    });
  });

  it.each([
    ['android', 1, '', 'permissionDenied'],
    ['android', 2, '', 'servicesOff'],
    ['android', 3, '', 'timeout'],
    ['android', 4, '', 'playServicesMissing'],
    ['android', 5, '', 'servicesOff'],
    ['android', -1, '', 'unavailable'],
    ['ios', 2, 'Location service is turned off', 'servicesOff'],
    ['ios', 2, 'Unable to retrieve location', 'unavailable'],
  ] as const)(
    'on %s maps code %d "%s" to %s',
    async (platform, code, message, error) => {
      setPlatform(platform);
      getCurrentPosition.mockImplementation((_, onError) =>
        onError({code, message}),
      );
      expect(await provider.getPosition({allowDialogs: true})).toEqual({
        status: 'error',
        error,
      });
    },
  );

  it.each([
    [false, 20_000],
    [true, 60_000],
  ])(
    'with allowDialogs %s, times out after %d ms when the library never answers',
    async (allowDialogs, timeoutMs) => {
      getCurrentPosition.mockImplementation(() => undefined);
      const onResult = jest.fn();
      provider.getPosition({allowDialogs}).then(onResult);
      await jest.advanceTimersByTimeAsync(timeoutMs - 1);
      expect(onResult).not.toHaveBeenCalled();
      await jest.advanceTimersByTimeAsync(1);
      expect(onResult).toHaveBeenCalledWith({
        status: 'error',
        error: 'timeout',
      });
    },
  );

  it('cancels its timer after a fix', async () => {
    respondWithFix(35);
    await provider.getPosition({allowDialogs: true});
    expect(jest.getTimerCount()).toBe(0);
  });
});
