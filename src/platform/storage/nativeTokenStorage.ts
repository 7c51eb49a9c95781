import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type {TokenStorage} from './TokenStorage';

const service = 'app.dotory.session';

export function createNativeTokenStorage(): TokenStorage {
  return {
    async clearToken() {
      await resetGenericPassword({service});
    },

    async getToken() {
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
    },
  };
}
