import * as v from 'valibot';
import type {ProviderName} from '../../platform/identity/IdentityProvider';
import {userSchema} from '../schemas';
import type {Schemas} from './apiTypes';
import type {HttpClient} from './HttpClient';

const authSessionSchema = v.object({token: v.string(), user: userSchema});

export type AuthSession = Schemas['AuthSession'];
export type Credentials = Schemas['PasswordSignInRequest'];
export type Recovery = Schemas['RecoveryRequest'];

/** The routes that start and end a session. A 401 from them does not end the current one. */
export class AuthApi {
  constructor(private readonly http: HttpClient) {}

  signUp(data: Schemas['SignUpRequest']): Promise<AuthSession> {
    return this.requestSession('/auth/signup', data);
  }

  signIn(data: Credentials): Promise<AuthSession> {
    return this.requestSession('/auth/password', data);
  }

  signInWithProvider(
    provider: ProviderName,
    data: Schemas['ProviderSignInRequest'],
  ): Promise<AuthSession> {
    return this.requestSession(`/auth/${provider}`, data);
  }

  recoverAccount(data: Recovery): Promise<AuthSession> {
    return this.requestSession('/auth/recover', data);
  }

  async createNonce(): Promise<string> {
    const {nonce} = await this.http.requestJson(
      {method: 'POST', url: '/auth/nonce'},
      v.object({nonce: v.string()}),
    );
    return nonce;
  }

  refreshSession(token: string): Promise<AuthSession> {
    return this.http.requestJson(
      {method: 'POST', url: '/auth/refresh', token},
      authSessionSchema,
    );
  }

  signOut(token: string): Promise<void> {
    return this.http.requestNoContent({
      method: 'POST',
      url: '/auth/signout',
      token,
    });
  }

  private requestSession(url: string, data: object): Promise<AuthSession> {
    return this.http.requestJson(
      {method: 'POST', url, data},
      authSessionSchema,
    );
  }
}
