import chunk from 'lodash-es/chunk';
import * as v from 'valibot';
import type {KeyValueStorage} from '../../platform/storage/KeyValueStorage';
import {ignoreServiceError} from '../errors';
import {guardStorage} from './StorageError';

const STORAGE_FORMAT_VERSION = 1;

/** Replaces a value within an atomic write, until the key itself is removed. */
const REMOVAL_MARKER = '';

/** SQLite on Android 11 and older binds at most 999 keys in a statement. */
const MAX_KEYS_PER_REMOVAL = 900;

/** Serialised documents by name. An absent document has no entry. */
export type StoredValues = ReadonlyMap<string, string>;

/** Returns the document in `value`, or undefined when it is absent, invalid or of another format version. */
export function parseDocument<Document>(
  value: string | undefined,
  schema: v.GenericSchema<unknown, Document>,
): Document | undefined {
  if (value === undefined) {
    return undefined;
  }
  try {
    const {version, data} = JSON.parse(value);
    return version === STORAGE_FORMAT_VERSION
      ? v.parse(schema, data)
      : undefined;
  } catch {
    return undefined;
  }
}

/** Versioned JSON documents under one key prefix. Every method rejects with `StorageError`. */
export class DocumentStorage {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
  ) {}

  async listNames(): Promise<string[]> {
    const keys = await guardStorage(this.storage.getAllKeys());
    return keys
      .filter(key => key.startsWith(this.prefix))
      .map(key => key.slice(this.prefix.length));
  }

  async read(names: string[]): Promise<StoredValues> {
    const valuesByKey = await guardStorage(
      this.storage.getMany(names.map(this.getKey)),
    );
    const values = new Map<string, string>();
    for (const name of names) {
      const value = valuesByKey[this.getKey(name)] ?? REMOVAL_MARKER;
      if (value !== REMOVAL_MARKER) {
        values.set(name, value);
      }
    }
    return values;
  }

  /** Writes `documents` and removes `removedNames`, all or nothing. */
  async write(documents: object, removedNames: string[] = []): Promise<void> {
    const entries: Record<string, string> = {};
    for (const name of removedNames) {
      entries[this.getKey(name)] = REMOVAL_MARKER;
    }
    for (const [name, data] of Object.entries(documents)) {
      entries[this.getKey(name)] = JSON.stringify({
        version: STORAGE_FORMAT_VERSION,
        data,
      });
    }
    await guardStorage(this.storage.setMany(entries));
    if (removedNames.length > 0) {
      // A marker that stays behind reads as an absent document.
      await this.remove(removedNames).catch(ignoreServiceError);
    }
  }

  /** Removes `names` in order. A rejection may leave the later ones in place. */
  async remove(names: string[]): Promise<void> {
    for (const keys of chunk(names.map(this.getKey), MAX_KEYS_PER_REMOVAL)) {
      await guardStorage(this.storage.removeMany(keys));
    }
  }

  private readonly getKey = (name: string): string => this.prefix + name;
}
