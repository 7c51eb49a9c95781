import type {ProviderName} from '../../platform/identity/IdentityProvider';
import type {PlatformAdapters} from '../../platform/PlatformAdapters';
import {AccountApi} from '../api/AccountApi';
import {ApiError} from '../api/ApiError';
import type {AuthApi, AuthSession, Credentials, Recovery} from '../api/AuthApi';
import type {HttpClient} from '../api/HttpClient';
import type {SessionService} from './SessionService';

/** `unconfigured`: this build or the server lacks the provider's keys. */
export type ProviderSignInResult =
  'signedIn' | 'cancelled' | 'refused' | 'unconfigured';

/**
 * The account actions, which need the network. Each rejects with `ApiError` or `StorageError`,
 * and `getErrorCode` gives the code to translate.
 */
export class AuthService {
  constructor(
    private readonly session: SessionService,
    private readonly authApi: AuthApi,
    private readonly http: HttpClient,
    private readonly adapters: Pick<
      PlatformAdapters,
      'clock' | 'identityProviders'
    >,
  ) {}

  /** Signs in to the new account with a `pendingRecoveryCode`, if one could be created. */
  async signUp({loginId, password}: Credentials): Promise<void> {
    const timezone = this.adapters.clock.getTimeZone();
    const created = await this.authApi.signUp({loginId, password, timezone});
    await this.session.beginSession(created, {
      isNewAccount: true,
      recoveryCode: await this.tryCreateRecoveryCode(created, password),
    });
  }

  async signIn({loginId, password}: Credentials): Promise<void> {
    await this.session.beginSession(
      await this.authApi.signIn({loginId, password}),
    );
  }

  async signInWithProvider(name: ProviderName): Promise<ProviderSignInResult> {
    const provider = this.adapters.identityProviders[name];
    if (!provider.isConfigured) {
      return 'unconfigured';
    }
    const nonce = provider.requiresNonce
      ? await this.authApi.createNonce()
      : undefined;
    const identity = await provider.requestIdToken(nonce);
    if (identity.status !== 'authorized') {
      return identity.status;
    }
    try {
      await this.session.beginSession(
        await this.authApi.signInWithProvider(name, {
          idToken: identity.idToken,
          authorizationCode: identity.authorizationCode,
          nonce,
          timezone: this.adapters.clock.getTimeZone(),
        }),
      );
      return 'signedIn';
    } catch (error) {
      if (
        error instanceof ApiError &&
        error.code === 'provider_not_configured'
      ) {
        return 'unconfigured';
      }
      throw error;
    }
  }

  /** Sets a new password and signs in. The used code is replaced by a `pendingRecoveryCode`. */
  async recoverAccount({
    loginId,
    recoveryCode,
    newPassword,
  }: Recovery): Promise<void> {
    const recovered = await this.authApi.recoverAccount({
      loginId,
      recoveryCode,
      newPassword,
    });
    await this.session.beginSession(recovered, {
      recoveryCode: await this.tryCreateRecoveryCode(recovered, newPassword),
    });
  }

  /** Ends the account's other sessions and replaces the recovery code with a `pendingRecoveryCode`. */
  async changePassword(
    currentPassword: string,
    newPassword: string,
  ): Promise<void> {
    const api = this.getAccountApi();
    await api.changePassword(currentPassword, newPassword);
    this.session.setPendingRecoveryCode(
      await this.tryCreateRecoveryCode(api, newPassword),
    );
  }

  /** Invalidates the previous recovery code and sets the new one as `pendingRecoveryCode`. */
  async createRecoveryCode(currentPassword: string): Promise<void> {
    this.session.setPendingRecoveryCode(
      await this.getAccountApi().createRecoveryCode(currentPassword),
    );
  }

  acknowledgeRecoveryCode(): void {
    this.session.setPendingRecoveryCode(null);
  }

  /** Deletes the account on the server, erases it from the device and signs out. */
  async deleteAccount(): Promise<void> {
    const api = this.getAccountApi();
    try {
      await api.deleteAccount();
    } catch (error) {
      // This is the answer to a repeated request whose first response was lost.
      if (!(error instanceof ApiError) || error.code !== 'account_deleted') {
        throw error;
      }
    }
    await this.session.endSession(api, true);
  }

  private getAccountApi(): AccountApi {
    const {signedIn} = this.session;
    if (!signedIn) {
      throw new ApiError('session_expired');
    }
    return signedIn.account.api;
  }

  /** A failure must not fail the action that has already succeeded; Settings offers a code at any time. */
  private tryCreateRecoveryCode(
    {token}: Pick<AuthSession, 'token'>,
    password: string,
  ): Promise<string | null> {
    return new AccountApi(this.http, token)
      .createRecoveryCode(password)
      .catch(() => null);
  }
}
