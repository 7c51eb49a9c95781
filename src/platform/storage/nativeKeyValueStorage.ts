import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import chunk from 'lodash-es/chunk';

import type {KeyValueStorage} from './KeyValueStorage';

// AsyncStorage binds one SQL variable per key, and this is SQLite's limit before Android 12.
const MAX_KEYS_PER_QUERY = 999;

export function createNativeKeyValueStorage(): KeyValueStorage {
  // A named instance runs each batch in one transaction; the default export does not on iOS.
  const storage = createAsyncStorage('dotory');
  return {
    getAllKeys: () => storage.getAllKeys(),
    async getMany(keys) {
      const batches = await Promise.all(
        chunk(keys, MAX_KEYS_PER_QUERY).map(batch => storage.getMany(batch)),
      );
      return Object.assign({}, ...batches);
    },
    setMany: entries => storage.setMany(entries),
    removeMany: keys => storage.removeMany(keys),
  };
}
