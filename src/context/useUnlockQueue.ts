import {useStore} from 'zustand';
import type {UnlockQueueState} from '../services/unlocks/UnlockQueueService';
import {useAccount} from './useAccount';

/** What the overlay shows. It calls `finishAnimation`, `dismiss` and `dismissAll` of `useAccount().unlockQueue`. */
export function useUnlockQueue(): UnlockQueueState {
  return useStore(useAccount().unlockQueue.store);
}
