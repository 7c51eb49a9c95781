import type {SyncQueueItem} from '../services/outbox/syncQueueItems';
import {useAccountState} from './useAccount';

/** One item per record with unsent writes, oldest first. `useAccount().records` resolves a failed one. */
export function useSyncQueue(): readonly SyncQueueItem[] {
  return useAccountState(state => state.syncQueue);
}
