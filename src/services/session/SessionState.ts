import type {Account} from '../account/Account';
import type {User} from '../schemas';

export type SignedOutReason =
  /** The session ended. Signing in as `user` again resumes its outbox. */
  {kind: 'expired'; user: User} | {kind: 'accountDeleted'};

export interface SignedInState {
  status: 'signedIn';
  user: User;
  account: Account;
  /** A new recovery code, held in memory only, until `acknowledgeRecoveryCode` is called. */
  pendingRecoveryCode: string | null;
}

export type SessionState =
  | {status: 'restoring'}
  /** The device's storage could not be read. Offer `retryRestore`. */
  | {status: 'storageError'}
  | {status: 'signedOut'; reason: SignedOutReason | null}
  | SignedInState;
