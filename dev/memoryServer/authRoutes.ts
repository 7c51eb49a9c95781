import {z} from 'zod';
import type {ProviderName} from '../../src/platform/identity/IdentityProvider';
import {createRateLimitError, HttpError} from './HttpError';
import type {HttpResponse} from './httpMessages';
import type {MemoryAccount} from './MemoryAccount';
import {
  parseInput,
  providerSignInSchema,
  recoverySchema,
  signInSchema,
  signUpSchema,
} from './requestSchemas';
import type {RequestContext, Routes} from './Route';

const MAX_FAILED_SIGN_IN_COUNT = 10;
const SIGN_IN_WINDOW_MS = 15 * 60 * 1000;

/** A sample of the real server's list. */
const COMMON_PASSWORDS = [
  'password1',
  'password123',
  'qwerty123',
  'abcd1234',
  '1q2w3e4r',
];

const claimsSchema = z.object({
  provider: z.string(),
  subject: z.string(),
  nonce: z.string().optional(),
});

function rejectCommonPassword(password: string): void {
  if (COMMON_PASSWORDS.includes(password.toLowerCase())) {
    throw new HttpError('password_too_common');
  }
}

/** Replaces the password, which also invalidates the recovery code. */
export function setPassword(account: MemoryAccount, password: string): void {
  rejectCommonPassword(password);
  account.password = password;
  account.recoveryCode = null;
}

function parseUnsignedIdToken(idToken: string): z.infer<typeof claimsSchema> {
  try {
    return claimsSchema.parse(JSON.parse(idToken));
  } catch {
    throw new HttpError('invalid_id_token');
  }
}

function signUp({accounts, body}: RequestContext): HttpResponse {
  const {loginId, password, timezone} = parseInput(signUpSchema, body);
  rejectCommonPassword(password);
  if (accounts.findAccount('password', loginId)) {
    throw new HttpError('login_id_taken');
  }
  const account = accounts.createAccount('password', loginId, timezone);
  account.password = password;
  return {status: 201, body: accounts.createSession(account)};
}

function recoverAccount({accounts, body}: RequestContext): HttpResponse {
  const {loginId, recoveryCode, newPassword} = parseInput(recoverySchema, body);
  const account = accounts.findAccount('password', loginId);
  const normalizeCode = (code: string): string =>
    code.replace(/[\s-]/g, '').toUpperCase();
  if (
    !account?.recoveryCode ||
    normalizeCode(account.recoveryCode) !== normalizeCode(recoveryCode)
  ) {
    throw new HttpError('invalid_recovery_code');
  }
  setPassword(account, newPassword);
  accounts.revokeSessions(account);
  return {status: 200, body: accounts.createSession(account)};
}

/** Returns the routes that start a session, with their own nonces and sign-in counters. */
export function createAuthRoutes(): Routes<RequestContext> {
  const unusedNonces = new Set<string>();
  const failuresByLoginId = new Map<
    string,
    {count: number; expiresAtMs: number}
  >();

  function signInWithPassword({
    accounts,
    body,
    now,
  }: RequestContext): HttpResponse {
    const {loginId, password} = parseInput(signInSchema, body);
    const key = loginId.toLowerCase();
    let failures = failuresByLoginId.get(key);
    if (!failures || failures.expiresAtMs <= now.getTime()) {
      failures = {count: 0, expiresAtMs: now.getTime() + SIGN_IN_WINDOW_MS};
    }
    if (failures.count >= MAX_FAILED_SIGN_IN_COUNT) {
      throw createRateLimitError(failures.expiresAtMs - now.getTime());
    }
    const account = accounts.findAccount('password', loginId);
    if (account?.password !== password) {
      failuresByLoginId.set(key, {...failures, count: failures.count + 1});
      throw new HttpError('invalid_credentials');
    }
    return {status: 200, body: accounts.createSession(account)};
  }

  function signInWithProvider(
    provider: ProviderName,
    {accounts, body}: RequestContext,
  ): HttpResponse {
    const {idToken, nonce, timezone} = parseInput(providerSignInSchema, body);
    const claims = parseUnsignedIdToken(idToken);
    const isNonceValid =
      provider === 'google' ||
      (claims.nonce === nonce && unusedNonces.delete(nonce ?? ''));
    if (claims.provider !== provider || !isNonceValid) {
      throw new HttpError('invalid_id_token');
    }
    const account =
      accounts.findAccount(provider, claims.subject) ??
      accounts.createAccount(provider, claims.subject, timezone);
    return {status: 200, body: accounts.createSession(account)};
  }

  return {
    'POST /auth/signup': signUp,
    'POST /auth/password': signInWithPassword,
    'POST /auth/recover': recoverAccount,
    'POST /auth/kakao': context => signInWithProvider('kakao', context),
    'POST /auth/google': context => signInWithProvider('google', context),
    'POST /auth/apple': context => signInWithProvider('apple', context),
    'POST /auth/nonce': ({createUuid}) => {
      const nonce = createUuid();
      unusedNonces.add(nonce);
      return {status: 200, body: {nonce}};
    },
  };
}
