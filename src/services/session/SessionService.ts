import {Mutex} from 'async-mutex';
import {createStore} from 'zustand/vanilla';
import {toLocalDate} from '../../domain/dates';
import {Account, type AccountDependencies} from '../account/Account';
import type {AccountDocuments} from '../account/accountDocuments';
import {defaultSettings} from '../account/accountState';
import {AccountStore} from '../account/AccountStore';
import {loadAccount} from '../account/loadAccount';
import {AccountApi} from '../api/AccountApi';
import type {ApiError} from '../api/ApiError';
import type {AuthApi, AuthSession} from '../api/AuthApi';
import type {HttpClient} from '../api/HttpClient';
import type {PreferenceService} from '../device/PreferenceService';
import {ignoreServiceError} from '../errors';
import type {User} from '../schemas';
import type {
  SessionState,
  SignedInState,
  SignedOutReason,
} from './SessionState';
import type {SessionStorage} from './SessionStorage';

const TOKEN_REFRESH_AGE_MS = 7 * 24 * 60 * 60_000;

interface SessionDependencies extends AccountDependencies {
  http: HttpClient;
  authApi: AuthApi;
  preferences: PreferenceService;
  sessionStorage: SessionStorage;
}

interface SignInOptions {
  isNewAccount?: boolean;
  recoveryCode?: string | null;
}

/** Owns the session's state and the signed-in account's services. Transitions run one at a time. */
export class SessionService {
  readonly store = createStore<SessionState>(() => ({status: 'restoring'}));
  private readonly mutex = new Mutex();
  private tokenIssuedAt = 0;
  private isStopped = false;
  private expiryDeferralCount = 0;
  private expiredApi: AccountApi | null = null;

  constructor(private readonly dependencies: SessionDependencies) {}

  /** The current state while signed in, and null otherwise. */
  get signedIn(): SignedInState | null {
    const state = this.store.getState();
    return state.status === 'signedIn' ? state : null;
  }

  /** Loads the preferences and the stored session, without the network. */
  start(): Promise<void> {
    this.isStopped = false;
    return this.restore(false);
  }

  /** Leaves the `storageError` state if the storage has become readable. */
  retryRestore(): Promise<void> {
    return this.restore(true);
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    await this.signedIn?.account.stop();
    await this.mutex.waitForUnlock();
  }

  /** Stores `session` and opens its account. Rejects with `StorageError` when the session cannot be stored. */
  beginSession(
    {user, token}: AuthSession,
    {isNewAccount = false, recoveryCode = null}: SignInOptions = {},
  ): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const {sessionStorage} = this.dependencies;
      await this.signedIn?.account.stop();
      this.tokenIssuedAt = this.getNowMs();
      await sessionStorage.replaceSession(
        {user, tokenIssuedAt: this.tokenIssuedAt},
        token,
      );
      if (isNewAccount) {
        // The first pull repairs a failure of this write.
        await sessionStorage
          .getAccountStorage(user.id)
          .write(this.createEmptyDocuments())
          .catch(ignoreServiceError);
      }
      await this.openAccount(user, token, false, recoveryCode).catch(
        this.showStorageError,
      );
    });
  }

  /**
   * Erases the account's data from the device, unsent records included. It works offline, and
   * rejects with `StorageError`, still signed in, when the data cannot be erased.
   */
  signOut(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const {signedIn} = this;
      if (signedIn) {
        await this.eraseAccount(signedIn);
        await this.closeAccount(signedIn, null);
        this.dependencies.authApi
          .signOut(signedIn.account.api.token)
          .catch(ignoreServiceError);
      }
    });
  }

  /** Ends the session of `api` because the server no longer accepts it. Only a deletion erases the data. */
  async endSession(api: AccountApi, isAccountDeleted: boolean): Promise<void> {
    if (!isAccountDeleted && this.expiryDeferralCount > 0) {
      this.expiredApi = api;
      return;
    }
    return this.mutex.runExclusive(async () => {
      const {signedIn} = this;
      if (signedIn?.account.api !== api || this.isStopped) {
        return;
      }
      // After a storage error here, the next launch gets the same 401 and tries again.
      if (isAccountDeleted) {
        await this.eraseAccount(signedIn).catch(ignoreServiceError);
        await this.closeAccount(signedIn, {kind: 'accountDeleted'});
      } else {
        await this.dependencies.sessionStorage
          .clearToken()
          .catch(ignoreServiceError);
        await this.closeAccount(signedIn, {
          kind: 'expired',
          user: signedIn.user,
        });
      }
    });
  }

  /** Keeps an expired session's screens open, so that typed text can still be saved, until the returned function is called. */
  deferExpiry(): () => void {
    this.expiryDeferralCount += 1;
    return () => {
      this.expiryDeferralCount -= 1;
      if (this.expiredApi) {
        void this.endSession(this.expiredApi, false);
      }
    };
  }

  setPendingRecoveryCode(pendingRecoveryCode: string | null): void {
    const {signedIn} = this;
    if (signedIn) {
      this.store.setState({...signedIn, pendingRecoveryCode}, true);
    }
  }

  /** Renews a token that is over a week old. After a failure the old one keeps working. */
  async refreshTokenIfDue(): Promise<void> {
    const {adapters, authApi, sessionStorage} = this.dependencies;
    const api = this.signedIn?.account.api;
    const tokenAgeMs = Math.abs(this.getNowMs() - this.tokenIssuedAt);
    if (
      !api ||
      tokenAgeMs < TOKEN_REFRESH_AGE_MS ||
      !adapters.network.isOnline()
    ) {
      return;
    }
    try {
      const {user, token} = await authApi.refreshSession(api.token);
      await this.mutex.runExclusive(async () => {
        if (this.signedIn?.account.api === api && !this.isStopped) {
          const tokenIssuedAt = this.getNowMs();
          await sessionStorage.renewSession({user, tokenIssuedAt}, token);
          this.tokenIssuedAt = tokenIssuedAt;
          api.token = token;
        }
      });
    } catch (error) {
      ignoreServiceError(error);
    }
  }

  private async restore(isRetry: boolean): Promise<void> {
    await this.mutex.runExclusive(async () => {
      await this.signedIn?.account.stop();
      this.store.setState({status: 'restoring'}, true);
      await this.loadSession(isRetry).catch(this.showStorageError);
    });
    void this.refreshTokenIfDue();
  }

  private async loadSession(isRetry: boolean): Promise<void> {
    const {preferences, sessionStorage} = this.dependencies;
    const [session] = await Promise.all([
      sessionStorage.readSession(),
      preferences.load(),
    ]);
    if (!session) {
      this.store.setState({status: 'signedOut', reason: null}, true);
      return;
    }
    // A keychain that fails twice must not lock the user out: signing in again replaces the token.
    const token = await sessionStorage
      .readToken()
      .catch(error => (isRetry ? null : Promise.reject(error)));
    const {user, tokenIssuedAt} = session;
    this.tokenIssuedAt = tokenIssuedAt;
    if (token) {
      await this.openAccount(user, token, isRetry, null);
    } else {
      const reason = {kind: 'expired', user} as const;
      this.store.setState({status: 'signedOut', reason}, true);
    }
  }

  private async openAccount(
    user: User,
    token: string,
    isRetry: boolean,
    pendingRecoveryCode: string | null,
  ): Promise<void> {
    const {dependencies} = this;
    const storage = dependencies.sessionStorage.getAccountStorage(user.id);
    const loadedAccount = await loadAccount(storage, isRetry);
    if (this.isStopped) {
      return;
    }
    const api: AccountApi = new AccountApi(
      dependencies.http,
      token,
      ({code}: ApiError) => this.endSession(api, code === 'account_deleted'),
    );
    const data = new AccountStore(storage, loadedAccount);
    const account = new Account(data, api, dependencies);
    this.store.setState(
      {status: 'signedIn', user, account, pendingRecoveryCode},
      true,
    );
    account.start();
  }

  private eraseAccount({account, user}: SignedInState): Promise<void> {
    return account.data.closeAfter(() =>
      this.dependencies.sessionStorage.eraseAccount(user.id),
    );
  }

  private async closeAccount(
    {account}: SignedInState,
    reason: SignedOutReason | null,
  ): Promise<void> {
    await account.stop();
    this.store.setState({status: 'signedOut', reason}, true);
  }

  /** A new account's book is known to be empty, so its first record unlocks at once, even offline. */
  private createEmptyDocuments(): Partial<AccountDocuments> {
    const {clock} = this.dependencies.adapters;
    const pulledOn = toLocalDate(clock.getNow());
    return {
      book: {unlocks: [], streakDayCount: 0, recordCount: 0, pulledOn},
      confirmedSettings: {...defaultSettings, timezone: clock.getTimeZone()},
      download: {cursor: null, isComplete: true},
    };
  }

  private getNowMs(): number {
    return this.dependencies.adapters.clock.getNow().getTime();
  }

  private readonly showStorageError = (error: unknown): void => {
    ignoreServiceError(error);
    this.store.setState({status: 'storageError'}, true);
  };
}
