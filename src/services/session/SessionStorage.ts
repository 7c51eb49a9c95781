import * as z from 'zod';
import type {PlatformAdapters} from '../../platform/PlatformAdapters';
import {ignoreServiceError} from '../errors';
import {userSchema} from '../schemas';
import {DocumentStorage, parseDocument} from '../storage/DocumentStorage';
import {guardStorage} from '../storage/StorageError';

const DOCUMENT_NAME = 'session';

const storedSessionSchema = z.object({
  user: userSchema,
  /** Epoch milliseconds on the app's clock. */
  tokenIssuedAt: z.number(),
});

export type StoredSession = z.infer<typeof storedSessionSchema>;

/** Stores the token in the keychain and its user in a document. Every method rejects with `StorageError`. */
export class SessionStorage {
  constructor(
    private readonly deviceStorage: DocumentStorage,
    private readonly adapters: Pick<
      PlatformAdapters,
      'storage' | 'tokenStorage'
    >,
  ) {}

  getAccountStorage(userId: string): DocumentStorage {
    return new DocumentStorage(this.adapters.storage, `account/${userId}/`);
  }

  async readSession(): Promise<StoredSession | undefined> {
    const values = await this.deviceStorage.read([DOCUMENT_NAME]);
    const session = parseDocument(
      values.get(DOCUMENT_NAME),
      storedSessionSchema,
    );
    if (!session) {
      // The document doubles as the install marker: the iOS keychain survives an uninstall.
      await this.clearToken().catch(ignoreServiceError);
    }
    return session;
  }

  readToken(): Promise<string | null> {
    return guardStorage(this.adapters.tokenStorage.getToken());
  }

  /** The order of the writes ensures that no interruption pairs a token with another user. */
  async replaceSession(session: StoredSession, token: string): Promise<void> {
    await this.clearToken();
    await this.deviceStorage.write({[DOCUMENT_NAME]: session});
    await guardStorage(this.adapters.tokenStorage.setToken(token));
  }

  /** Replaces the token of the stored user. */
  async renewSession(session: StoredSession, token: string): Promise<void> {
    await guardStorage(this.adapters.tokenStorage.setToken(token));
    await this.deviceStorage.write({[DOCUMENT_NAME]: session});
  }

  clearToken(): Promise<void> {
    return guardStorage(this.adapters.tokenStorage.clearToken());
  }

  /** Removes the session and all of the account's data in one atomic call. */
  async eraseAccount(userId: string): Promise<void> {
    const accountStorage = this.getAccountStorage(userId);
    const names = await accountStorage.listNames();
    await guardStorage(
      this.adapters.storage.removeMany([
        this.deviceStorage.getKey(DOCUMENT_NAME),
        ...names.map(accountStorage.getKey),
      ]),
    );
    // A token that stays behind is cleared at the next launch.
    await this.clearToken().catch(ignoreServiceError);
  }
}
