import {GoogleSignin} from '@react-native-google-signin/google-signin';

import {createNativeGoogleProvider} from '../../../src/platform/identity/nativeGoogleProvider';
import {createNativeError, setPlatform} from '../support/nativeEnvironment';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

const sdk = jest.mocked(GoogleSignin);
const provider = createNativeGoogleProvider({
  googleWebClientId: 'web-id',
  googleIosClientId: 'ios-id',
});

beforeEach(() => {
  jest.resetAllMocks();
  sdk.signIn.mockResolvedValue({type: 'success', data: {idToken: 'id-token'}});
});

it.each([
  ['android', 'web-id', '', true],
  ['android', '', 'ios-id', false],
  ['ios', 'web-id', '', false],
  ['ios', 'web-id', 'ios-id', true],
] as const)(
  'on %s with web ID "%s" and iOS ID "%s", isConfigured is %s',
  (platform, googleWebClientId, googleIosClientId, expected) => {
    setPlatform(platform);
    expect(
      createNativeGoogleProvider({googleWebClientId, googleIosClientId})
        .isConfigured,
    ).toBe(expected);
  },
);

it('requests a token whose audience is the web client', async () => {
  await provider.requestIdToken();
  expect(sdk.configure).toHaveBeenCalledWith({
    webClientId: 'web-id',
    iosClientId: 'ios-id',
  });
});

it('returns the ID token', async () => {
  expect(await provider.requestIdToken()).toEqual({
    status: 'authorized',
    idToken: 'id-token',
  });
});

it('discards the SDK session', async () => {
  await provider.requestIdToken();
  expect(sdk.signOut).toHaveBeenCalledTimes(1);
});

it('reports a cancellation', async () => {
  sdk.signIn.mockResolvedValue({type: 'cancelled', data: null});
  expect(await provider.requestIdToken()).toEqual({status: 'cancelled'});
});

it.each(['hasPlayServices', 'signIn'] as const)(
  'is refused when %s rejects',
  async method => {
    sdk[method].mockRejectedValue(createNativeError('10'));
    expect(await provider.requestIdToken()).toEqual({status: 'refused'});
  },
);
