import {useSession} from '../../context/useSession';
import type {SignedOutReason} from '../../services/session/SessionState';

/** Null unless the server ended the last session. */
export function useSignedOutReason(): SignedOutReason | null {
  const session = useSession();
  return session.status === 'signedOut' ? session.reason : null;
}
