import type {IdentityResult} from './IdentityProvider';

/** A rejection from a native module. */
export interface NativeError extends Error {
  code?: string;
}

/** A sign-in that yields no ID token (a misconfigured provider console) counts as refused. */
export function toTokenResult(
  idToken: string | null | undefined,
  authorizationCode?: string | null,
): IdentityResult {
  if (!idToken) {
    return {status: 'refused'};
  }
  return {
    status: 'authorized',
    idToken,
    authorizationCode: authorizationCode || undefined,
  };
}
