/** Every method rejects on a storage error; a missing key is never reported as one. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  /** Maps each of `keys` to its value, or to null when the key is absent. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all of `entries` or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  /** Removes all of `keys` or none. */
  removeMany(keys: string[]): Promise<void>;
}
