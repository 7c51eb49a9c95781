import * as v from 'valibot';
import type {PlatformAdapters} from '../../platform/PlatformAdapters';
import {ignoreServiceError} from '../errors';
import {userSchema} from '../schemas';
import {DocumentStorage, parseDocument} from '../storage/DocumentStorage';
import {guardStorage} from '../storage/StorageError';

const SESSION_NAME = 'session';
const ERASURE_NAME = 'erasedUserId';

const storedSessionSchema = v.object({
  user: userSchema,
  /** Epoch milliseconds on the app's clock. */
  tokenIssuedAt: v.number(),
});

export type StoredSession = v.InferOutput<typeof storedSessionSchema>;

/** Stores the token in the keychain and its user in a document. Every method rejects with `StorageError`. */
export class SessionStorage {
  constructor(
    private readonly deviceStorage: DocumentStorage,
    private readonly adapters: Pick<
      PlatformAdapters,
      'fileExporter' | 'storage' | 'tokenStorage'
    >,
  ) {}

  getAccountStorage(userId: string): DocumentStorage {
    return new DocumentStorage(this.adapters.storage, `account/${userId}/`);
  }

  async readSession(): Promise<StoredSession | undefined> {
    const values = await this.deviceStorage.read([SESSION_NAME]);
    const session = parseDocument(
      values.get(SESSION_NAME),
      storedSessionSchema,
    );
    if (!session) {
      // The document doubles as the install marker: the iOS keychain survives an uninstall.
      await this.removeSignedOutData();
    }
    return session;
  }

  readToken(): Promise<string | null> {
    return guardStorage(this.adapters.tokenStorage.getToken());
  }

  /** The order of the writes ensures that no interruption pairs a token with another user. */
  async replaceSession(session: StoredSession, token: string): Promise<void> {
    await this.finishErasure();
    await this.clearToken();
    await this.deviceStorage.write({[SESSION_NAME]: session});
    await guardStorage(this.adapters.tokenStorage.setToken(token));
  }

  /** Replaces the token of the stored user. */
  async renewSession(session: StoredSession, token: string): Promise<void> {
    await guardStorage(this.adapters.tokenStorage.setToken(token));
    await this.deviceStorage.write({[SESSION_NAME]: session});
  }

  clearToken(): Promise<void> {
    return guardStorage(this.adapters.tokenStorage.clearToken());
  }

  /** Atomically removes the session and marks the account for erasure, so an interrupted erasure resumes. */
  async eraseAccount(userId: string): Promise<void> {
    await this.deviceStorage.write({[ERASURE_NAME]: userId}, [SESSION_NAME]);
    await this.removeSignedOutData();
  }

  /** Whatever a failure leaves behind is removed at the next launch. */
  private async removeSignedOutData(): Promise<void> {
    await this.clearToken().catch(ignoreServiceError);
    await this.finishErasure().catch(ignoreServiceError);
    await guardStorage(this.adapters.fileExporter.deleteCachedFiles()).catch(
      ignoreServiceError,
    );
  }

  private async finishErasure(): Promise<void> {
    const values = await this.deviceStorage.read([ERASURE_NAME]);
    const userId = parseDocument(values.get(ERASURE_NAME), v.string());
    if (userId) {
      const accountStorage = this.getAccountStorage(userId);
      await accountStorage.remove(await accountStorage.listNames());
      await this.deviceStorage.remove([ERASURE_NAME]);
    }
  }
}
