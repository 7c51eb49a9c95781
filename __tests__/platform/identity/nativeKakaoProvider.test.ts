import {initializeKakaoSDK} from '@react-native-kakao/core';
import {
  isKakaoTalkLoginAvailable,
  login,
  logout,
  me,
} from '@react-native-kakao/user';

import {createNativeKakaoProvider} from '../../../src/platform/identity/nativeKakaoProvider';
import {createNativeError} from '../support/nativeEnvironment';

jest.mock('@react-native-kakao/core', () => ({initializeKakaoSDK: jest.fn()}));
jest.mock('@react-native-kakao/user', () => ({
  isKakaoTalkLoginAvailable: jest.fn(),
  login: jest.fn(),
  logout: jest.fn(),
  me: jest.fn(),
}));

const provider = createNativeKakaoProvider({kakaoNativeAppKey: 'app-key'});
const authorized = {status: 'authorized', idToken: 'id-token'};

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(isKakaoTalkLoginAvailable).mockResolvedValue(true);
  jest.mocked(login).mockResolvedValue({idToken: 'id-token'});
  jest.mocked(logout).mockResolvedValue();
});

it('is not configured without an app key', () => {
  expect(createNativeKakaoProvider({kakaoNativeAppKey: ''}).isConfigured).toBe(
    false,
  );
});

it('initialises the SDK with the native app key', async () => {
  await provider.requestIdToken('nonce');
  expect(initializeKakaoSDK).toHaveBeenCalledWith('app-key');
});

it('signs in through KakaoTalk with the raw nonce', async () => {
  expect(await provider.requestIdToken('nonce')).toEqual(authorized);
  expect(jest.mocked(login).mock.calls).toEqual([[{nonce: 'nonce'}]]);
});

it('uses the account page when KakaoTalk is not installed', async () => {
  jest.mocked(isKakaoTalkLoginAvailable).mockResolvedValue(false);
  await provider.requestIdToken('nonce');
  expect(jest.mocked(login).mock.calls).toEqual([
    [{nonce: 'nonce', useKakaoAccountLogin: true}],
  ]);
});

it('uses the account page when KakaoTalk fails', async () => {
  jest.mocked(login).mockRejectedValueOnce(createNativeError('Unknown'));
  expect(await provider.requestIdToken('nonce')).toEqual(authorized);
  expect(login).toHaveBeenLastCalledWith({
    nonce: 'nonce',
    useKakaoAccountLogin: true,
  });
});

it.each(['Cancelled', 'AccessDenied'])(
  'treats %s as a cancellation and opens no second sheet',
  async code => {
    jest.mocked(login).mockRejectedValueOnce(createNativeError(code));
    expect(await provider.requestIdToken('nonce')).toEqual({
      status: 'cancelled',
    });
  },
);

it.each([
  ['the SDK fails', login],
  ['the profile read that completes the link fails', me],
])('is refused when %s', async (_, sdkFunction) => {
  jest.mocked(sdkFunction).mockRejectedValue(createNativeError('ServerError'));
  expect(await provider.requestIdToken('nonce')).toEqual({status: 'refused'});
});

it('is refused when OpenID Connect is off and no ID token arrives', async () => {
  jest.mocked(login).mockResolvedValue({idToken: null});
  expect(await provider.requestIdToken('nonce')).toEqual({status: 'refused'});
});

it('discards the SDK session', async () => {
  await provider.requestIdToken('nonce');
  expect(logout).toHaveBeenCalledTimes(1);
});

it('signs in although discarding the SDK session fails', async () => {
  jest.mocked(logout).mockRejectedValue(createNativeError('Unknown'));
  expect(await provider.requestIdToken('nonce')).toEqual(authorized);
});
