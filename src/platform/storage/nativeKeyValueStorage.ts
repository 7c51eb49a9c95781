import {createAsyncStorage} from '@react-native-async-storage/async-storage';

import type {KeyValueStorage} from './KeyValueStorage';

/** A named instance runs each batch in one SQLite transaction; the default export does not on iOS. */
export function createNativeKeyValueStorage(): KeyValueStorage {
  return createAsyncStorage('dotory');
}
