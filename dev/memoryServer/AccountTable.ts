import type {Schemas} from './apiTypes';
import {HttpError} from './HttpError';
import {MemoryAccount} from './MemoryAccount';
import type {RecordTable} from './RecordTable';
import {isTimeZone} from './requestSchemas';

const DEFAULT_TIME_ZONE = 'Asia/Seoul';
const TOKEN_LIFETIME_MS = 90 * 24 * 60 * 60 * 1000;

type AuthProvider = Schemas['User']['authProvider'];

export interface Session {
  account: MemoryAccount;
  isRevoked: boolean;
}

export interface AccountTableDependencies {
  getNow(): Date;
  createUuid(): string;
  createRecordTable(): RecordTable;
}

/** `subject` is a login ID, which is case-insensitive, or a provider's user ID. */
function getAccountKey(provider: AuthProvider, subject: string): string {
  return `${provider}:${provider === 'password' ? subject.toLowerCase() : subject}`;
}

/** The accounts and their sessions. */
export class AccountTable {
  private readonly accountsByKey = new Map<string, MemoryAccount>();
  private readonly grantsByToken = new Map<
    string,
    {session: Session; expiresAtMs: number}
  >();

  constructor(private readonly dependencies: AccountTableDependencies) {}

  findAccount(
    provider: AuthProvider,
    subject: string,
  ): MemoryAccount | undefined {
    const account = this.accountsByKey.get(getAccountKey(provider, subject));
    return account?.isDeleted ? undefined : account;
  }

  createAccount(
    provider: AuthProvider,
    subject: string,
    timezone?: string | null,
  ): MemoryAccount {
    const {createUuid, createRecordTable, getNow} = this.dependencies;
    const account = new MemoryAccount(
      {
        id: createUuid(),
        authProvider: provider,
        loginId: provider === 'password' ? subject : null,
        createdAt: getNow().toISOString(),
      },
      timezone && isTimeZone(timezone) ? timezone : DEFAULT_TIME_ZONE,
      createRecordTable(),
    );
    this.accountsByKey.set(getAccountKey(provider, subject), account);
    return account;
  }

  createSession(account: MemoryAccount): Schemas['AuthSession'] {
    return this.issueToken({account, isRevoked: false});
  }

  issueToken(session: Session): Schemas['AuthSession'] {
    const token = this.dependencies.createUuid();
    const expiresAtMs =
      this.dependencies.getNow().getTime() + TOKEN_LIFETIME_MS;
    this.grantsByToken.set(token, {session, expiresAtMs});
    const {user, settings} = session.account;
    return {token, user: {...user, timezone: settings.timezone}};
  }

  /** Returns the session of `token`, or throws the 401 error that applies. */
  requireSession(token: string | null): Session {
    const grant = this.grantsByToken.get(token ?? '');
    if (!grant || grant.expiresAtMs <= this.dependencies.getNow().getTime()) {
      throw new HttpError('session_expired');
    }
    if (grant.session.account.isDeleted) {
      throw new HttpError('account_deleted');
    }
    if (grant.session.isRevoked) {
      throw new HttpError('session_expired');
    }
    return grant.session;
  }

  revokeSessions(account: MemoryAccount, keptSession?: Session): void {
    for (const {session} of this.grantsByToken.values()) {
      if (session.account === account && session !== keptSession) {
        session.isRevoked = true;
      }
    }
  }
}
