import {useStore} from 'zustand';
import type {SessionState} from '../services/session/SessionState';
import {useServices} from './useServices';

/** The session's state. Its actions are `useServices().auth` and `useServices().session`. */
export function useSession(): SessionState {
  return useStore(useServices().session.store);
}
