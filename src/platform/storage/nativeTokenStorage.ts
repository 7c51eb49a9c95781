import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type {TokenStorage} from './TokenStorage';

const service = 'app.dotory.session';
const INSTALL_MARKER_KEY = 'hasStoredToken';

export function createNativeTokenStorage(): TokenStorage {
  // The iOS keychain outlives an uninstall and this database does not,
  // so a token without the marker belongs to an earlier installation.
  const installStorage = createAsyncStorage('dotory-install');

  async function clearToken(): Promise<void> {
    await resetGenericPassword({service});
  }

  return {
    clearToken,

    async getToken() {
      if ((await installStorage.getItem(INSTALL_MARKER_KEY)) === null) {
        await clearToken();
        return null;
      }
      const credentials = await getGenericPassword({service});
      return credentials ? credentials.password : null;
    },

    async setToken(token) {
      const result = await setGenericPassword('session', token, {
        service,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`The keychain did not store the item for ${service}.`);
      }
      await installStorage.setItem(INSTALL_MARKER_KEY, 'true');
    },
  };
}
