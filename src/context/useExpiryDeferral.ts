import {useEffect} from 'react';
import {useServices} from './useServices';

/** While the caller is mounted, an expired session does not replace the screen with sign-in. */
export function useExpiryDeferral(): void {
  const {session} = useServices();
  useEffect(() => session.deferExpiry(), [session]);
}
