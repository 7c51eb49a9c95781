import {
  appleAuth,
  appleAuthAndroid,
} from '@invertase/react-native-apple-authentication';

import {createNativeAppleProvider} from '../../../src/platform/identity/nativeAppleProvider';
import {createNativeError, setPlatform} from '../support/nativeEnvironment';

jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    performRequest: jest.fn(),
    Error: {CANCELED: '1001'},
    Operation: {LOGIN: 1},
  },
  appleAuthAndroid: {
    configure: jest.fn(),
    signIn: jest.fn(),
    Error: {SIGNIN_CANCELLED: 'E_SIGNIN_CANCELLED_ERROR'},
    Scope: {NAME: 'NAME'},
  },
}));

const iosModule = jest.mocked(appleAuth);
const androidModule = jest.mocked(appleAuthAndroid);
const settings = {
  appleServicesId: 'app.dotory.signin',
  appleReturnUrl: 'https://api.dotory.example/return',
};

function requestIdToken() {
  return createNativeAppleProvider(settings).requestIdToken('raw-nonce');
}

describe('on iOS', () => {
  beforeEach(() => {
    setPlatform('ios');
    iosModule.performRequest.mockResolvedValue({
      identityToken: 'ios-token',
      authorizationCode: 'ios-code',
    });
  });

  it('needs no build setting', () => {
    expect(
      createNativeAppleProvider({appleServicesId: '', appleReturnUrl: ''})
        .isConfigured,
    ).toBe(true);
  });

  it('passes the raw nonce and requests no name or email address', async () => {
    await requestIdToken();
    expect(iosModule.performRequest).toHaveBeenLastCalledWith(
      expect.objectContaining({nonce: 'raw-nonce', requestedScopes: []}),
    );
  });

  it('returns the ID token and the authorization code', async () => {
    expect(await requestIdToken()).toEqual({
      status: 'authorized',
      idToken: 'ios-token',
      authorizationCode: 'ios-code',
    });
  });

  it.each([
    ['1001', 'cancelled'],
    ['1000', 'refused'],
  ])('maps error %s to %s', async (code, status) => {
    iosModule.performRequest.mockRejectedValue(createNativeError(code));
    expect(await requestIdToken()).toEqual({status});
  });
});

describe('on Android', () => {
  beforeEach(() => {
    setPlatform('android');
    androidModule.signIn.mockResolvedValue({
      id_token: 'android-token',
      code: 'android-code',
    });
  });

  it.each(Object.keys(settings))('is not configured without %s', name => {
    expect(
      createNativeAppleProvider({...settings, [name]: ''}).isConfigured,
    ).toBe(false);
  });

  it('passes the Services ID, the return URL and the raw nonce', async () => {
    await requestIdToken();
    expect(androidModule.configure).toHaveBeenLastCalledWith({
      clientId: settings.appleServicesId,
      redirectUri: settings.appleReturnUrl,
      scope: 'NAME',
      nonce: 'raw-nonce',
    });
  });

  it('returns the ID token and the authorization code', async () => {
    expect(await requestIdToken()).toEqual({
      status: 'authorized',
      idToken: 'android-token',
      authorizationCode: 'android-code',
    });
  });

  it.each([
    ['EUNSPECIFIED', 'E_SIGNIN_CANCELLED_ERROR', 'cancelled'],
    ['E_SIGNIN_FAILED_ERROR', 'state does not match', 'refused'],
  ])('maps error %s (%s) to %s', async (code, message, status) => {
    androidModule.signIn.mockRejectedValue(createNativeError(code, message));
    expect(await requestIdToken()).toEqual({status});
  });
});
