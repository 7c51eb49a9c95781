import {
  appleAuth,
  appleAuthAndroid,
} from '@invertase/react-native-apple-authentication';
import {Platform} from 'react-native';

import type {BuildSettings} from '../buildSettings';
import type {IdentityProvider, IdentityResult} from './IdentityProvider';
import {type NativeError, toTokenResult} from './identityResults';

type AppleSettings = Pick<BuildSettings, 'appleServicesId' | 'appleReturnUrl'>;

async function requestWithSystemSheet(nonce?: string): Promise<IdentityResult> {
  try {
    const response = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [],
      nonce,
    });
    return toTokenResult(response.identityToken, response.authorizationCode);
  } catch (error) {
    const isCancelled =
      (error as NativeError).code === appleAuth.Error.CANCELED;
    return {status: isCancelled ? 'cancelled' : 'refused'};
  }
}

async function requestWithWebView(
  settings: AppleSettings,
  nonce?: string,
): Promise<IdentityResult> {
  try {
    appleAuthAndroid.configure({
      clientId: settings.appleServicesId,
      redirectUri: settings.appleReturnUrl,
      // The library always requests a scope. Unlike the email address, the name never enters the ID token.
      scope: appleAuthAndroid.Scope.NAME,
      nonce,
    });
    const response = await appleAuthAndroid.signIn();
    return toTokenResult(response.id_token, response.code);
  } catch (error) {
    // The Android module reports a cancellation in `message`, not in `code`.
    const isCancelled =
      (error as NativeError).message ===
      appleAuthAndroid.Error.SIGNIN_CANCELLED;
    return {status: isCancelled ? 'cancelled' : 'refused'};
  }
}

/** The library hashes the nonce on both platforms, so it gets the raw value. */
export function createNativeAppleProvider(
  settings: AppleSettings,
): IdentityProvider {
  const isIos = Platform.OS === 'ios';
  return {
    isConfigured:
      isIos ||
      (settings.appleServicesId !== '' && settings.appleReturnUrl !== ''),
    requiresNonce: true,
    requestIdToken: nonce =>
      isIos
        ? requestWithSystemSheet(nonce)
        : requestWithWebView(settings, nonce),
  };
}
