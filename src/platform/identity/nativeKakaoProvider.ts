import {initializeKakaoSDK} from '@react-native-kakao/core';
import {
  isKakaoTalkLoginAvailable,
  type KakaoLoginToken,
  login,
  logout,
  me,
} from '@react-native-kakao/user';

import type {BuildSettings} from '../buildSettings';
import type {IdentityProvider} from './IdentityProvider';
import {type NativeError, toTokenResult} from './identityResults';

/** `Cancelled`: the user closed the sheet. `AccessDenied`: the user declined on the consent screen. */
function isCancellation(error: unknown): boolean {
  const {code} = error as NativeError;
  return code === 'Cancelled' || code === 'AccessDenied';
}

async function requestKakaoToken(nonce?: string): Promise<KakaoLoginToken> {
  if (await isKakaoTalkLoginAvailable()) {
    try {
      return await login({nonce});
    } catch (error) {
      // KakaoTalk fails when it is installed but signed out; the account page still works then.
      if (isCancellation(error)) {
        throw error;
      }
    }
  }
  return login({nonce, useKakaoAccountLogin: true});
}

export function createNativeKakaoProvider({
  kakaoNativeAppKey,
}: Pick<BuildSettings, 'kakaoNativeAppKey'>): IdentityProvider {
  return {
    isConfigured: kakaoNativeAppKey !== '',
    requiresNonce: true,
    async requestIdToken(nonce) {
      try {
        await initializeKakaoSDK(kakaoNativeAppKey);
        const {idToken} = await requestKakaoToken(nonce);
        // Kakao unlinks a user whose profile is not read within 24 hours, and relinking
        // can change the subject. A failure here must therefore fail the sign-in.
        await me();
        // Only the ID token is needed. The SDK drops its stored tokens even when this request fails.
        logout().catch(() => undefined);
        return toTokenResult(idToken);
      } catch (error) {
        return {status: isCancellation(error) ? 'cancelled' : 'refused'};
      }
    },
  };
}
