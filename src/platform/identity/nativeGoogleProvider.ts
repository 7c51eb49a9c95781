import {GoogleSignin} from '@react-native-google-signin/google-signin';
import {Platform} from 'react-native';

import type {BuildSettings} from '../buildSettings';
import type {IdentityProvider} from './IdentityProvider';
import {toTokenResult} from './identityResults';

export function createNativeGoogleProvider({
  googleWebClientId,
  googleIosClientId,
}: Pick<
  BuildSettings,
  'googleWebClientId' | 'googleIosClientId'
>): IdentityProvider {
  return {
    isConfigured:
      googleWebClientId !== '' &&
      (Platform.OS === 'android' || googleIosClientId !== ''),
    // The library has no nonce parameter.
    requiresNonce: false,
    async requestIdToken() {
      try {
        // The web client ID becomes the token's audience on both platforms.
        GoogleSignin.configure({
          webClientId: googleWebClientId,
          iosClientId: googleIosClientId,
        });
        await GoogleSignin.hasPlayServices({
          showPlayServicesUpdateDialog: true,
        });
        const response = await GoogleSignin.signIn();
        if (response.type === 'cancelled') {
          return {status: 'cancelled'};
        }
        // Without this, Android reuses the account next time and shows no account chooser.
        await GoogleSignin.signOut();
        return toTokenResult(response.data.idToken);
      } catch {
        return {status: 'refused'};
      }
    },
  };
}
