import {Mutex} from 'async-mutex';
import * as z from 'zod';
import {createStore} from 'zustand/vanilla';
import {type DocumentStorage, parseDocument} from '../storage/DocumentStorage';

const DOCUMENT_NAME = 'preferences';

const preferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  language: z.enum(['system', 'en', 'ko']).catch('system'),
  isPrimerShown: z.boolean().catch(false),
  isNotificationPermissionAsked: z.boolean().catch(false),
});

export type Preferences = z.infer<typeof preferencesSchema>;

/** Preferences of the device. They outlive a sign-out and are never uploaded. */
export class PreferenceService {
  readonly store = createStore<Preferences>(() => preferencesSchema.parse({}));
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
