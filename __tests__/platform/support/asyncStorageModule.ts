import {NativeModules} from 'react-native';

const MAX_VARIABLE_COUNT = 999;

type Entry = {key: string; value: string | null};

export const databases = new Map<string, Map<string, string | null>>();

function openDatabase(name: string) {
  databases.set(name, databases.get(name) ?? new Map());
  return databases.get(name);
}

/** Stands in for AsyncStorage's native module, with the variable limit of SQLite before Android 12. */
export const asyncStorageModule = {
  async getKeys(name: string) {
    return [...openDatabase(name).keys()];
  },
  async getValues(name: string, keys: string[]) {
    if (keys.length > MAX_VARIABLE_COUNT) {
      throw new Error('too many SQL variables');
    }
    return keys.map(key => ({key, value: openDatabase(name).get(key) ?? null}));
  },
  async setValues(name: string, entries: Entry[]) {
    entries.forEach(({key, value}) => openDatabase(name).set(key, value));
  },
  async removeValues(name: string, keys: string[]) {
    keys.forEach(key => openDatabase(name).delete(key));
  },
};

NativeModules.RNAsyncStorage = asyncStorageModule;
