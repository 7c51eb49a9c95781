import {Mutex} from 'async-mutex';
import * as v from 'valibot';
import {createStore} from 'zustand/vanilla';
import {type DocumentStorage, parseDocument} from '../storage/DocumentStorage';

const DOCUMENT_NAME = 'preferences';

const preferencesSchema = v.object({
  theme: v.fallback(v.picklist(['system', 'light', 'dark']), 'system'),
  language: v.fallback(v.picklist(['system', 'en', 'ko']), 'system'),
  isPrimerShown: v.fallback(v.boolean(), false),
  isNotificationPermissionAsked: v.fallback(v.boolean(), false),
});

export type Preferences = v.InferOutput<typeof preferencesSchema>;

/** Preferences of the device. They outlive a sign-out and are never uploaded. */
export class PreferenceService {
  readonly store = createStore<Preferences>(() =>
    v.getFallbacks(preferencesSchema),
  );
  private readonly mutex = new Mutex();

  constructor(private readonly storage: DocumentStorage) {}

  async load(): Promise<void> {
    const values = await this.storage.read([DOCUMENT_NAME]);
    this.store.setState(
      parseDocument(values.get(DOCUMENT_NAME), preferencesSchema) ?? {},
    );
  }

  /** Applies `changes` at once. After a `StorageError` they last until the app closes. */
  update(changes: Partial<Preferences>): Promise<void> {
    this.store.setState(changes);
    return this.mutex.runExclusive(() =>
      this.storage.write({[DOCUMENT_NAME]: this.store.getState()}),
    );
  }
}
