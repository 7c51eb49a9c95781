import {GoogleSignin} from '@react-native-google-signin/google-signin';
import {initializeKakaoSDK} from '@react-native-kakao/core';

import {readBuildSettings} from '../../src/platform/buildSettings';
import {createNativeAdapters} from '../../src/platform/nativeAdapters';

jest.mock('@invertase/react-native-apple-authentication', () => ({}));
jest.mock('@react-native-kakao/user', () => ({}));
jest.mock('@notifee/react-native', () => ({onBackgroundEvent: jest.fn()}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {configure: jest.fn()},
}));
jest.mock('@react-native-kakao/core', () => ({initializeKakaoSDK: jest.fn()}));
jest.mock('expo-crypto', () => ({
  randomUUID: jest.requireActual('node:crypto').randomUUID,
}));
jest.mock('react-native-geolocation-service', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-permissions', () => ({}));

const settings = {
  ...readBuildSettings(),
  kakaoNativeAppKey: 'key',
  googleWebClientId: 'web',
  googleIosClientId: 'ios',
};

it('initialises no provider SDK at launch', () => {
  createNativeAdapters(settings);
  expect(initializeKakaoSDK).not.toHaveBeenCalled();
  expect(GoogleSignin.configure).not.toHaveBeenCalled();
});

it('creates a different UUID on each call', () => {
  const {createUuid} = createNativeAdapters(settings);
  expect(createUuid()).not.toBe(createUuid());
});
