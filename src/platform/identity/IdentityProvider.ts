export type ProviderName = 'kakao' | 'google' | 'apple';

export type IdentityResult =
  | {status: 'authorized'; idToken: string; authorizationCode?: string}
  | {status: 'cancelled'}
  | {status: 'refused'};

export interface IdentityProvider {
  /** False when this build lacks the provider's keys. */
  readonly isConfigured: boolean;
  /** True when the ID token carries a nonce, which the server must issue first. */
  readonly requiresNonce: boolean;
  /** Shows the provider's sign-in UI. `nonce` is the raw, unhashed value. */
  requestIdToken(nonce?: string): Promise<IdentityResult>;
}
