import type {Visit} from '../domain/types';
import {useAccountState} from './useAccount';

/** The visited districts. */
export function useVisits(): readonly Visit[] {
  return useAccountState(state => state.visits);
}
