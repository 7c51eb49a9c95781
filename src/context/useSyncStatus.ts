import {useCallback, useState} from 'react';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {getUnsentRecordCount} from '../services/account/accountState';
import type {SyncLoopState} from '../services/sync/SyncService';
import {useAccount, useAccountState} from './useAccount';

export interface SyncStatus extends SyncLoopState {
  /** The ISO time of the latest complete pass, or null before the first. */
  lastSyncedAt: string | null;
  pendingCount: number;
  failedCount: number;
  /** Stored writes that are damaged and cannot be sent. */
  unreadableCount: number;
  /** The sum of the three counts, for the sign-out warning. */
  unsentCount: number;
}

export interface DownloadProgress {
  downloadedCount: number;
  /** Null until the book has loaded. */
  totalCount: number | null;
}

export interface Refresh {
  /** True only during a pass that `refresh` asked for. */
  isRefreshing: boolean;
  refresh: () => Promise<void>;
}

/** Re-renders on every sync pass, so use it in a small component. */
export function useSyncStatus(): SyncStatus {
  const loopState = useStore(useAccount().sync.store);
  const counts = useAccountState(
    useShallow(state => {
      const {syncQueue, lastSyncedAt, unreadableWriteCount} = state;
      const pendingCount = syncQueue.filter(
        ({status}) => status === 'pending',
      ).length;
      return {
        lastSyncedAt,
        pendingCount,
        failedCount: syncQueue.length - pendingCount,
        unreadableCount: unreadableWriteCount,
        unsentCount: getUnsentRecordCount(state),
      };
    }),
  );
  return {...loopState, ...counts};
}

/** The progress of the first download on this device, or null once every record is here. */
export function useDownloadProgress(): DownloadProgress | null {
  return useAccountState(
    useShallow(({book, download, confirmedRecordCount: downloadedCount}) =>
      download.isComplete
        ? null
        : {
            downloadedCount,
            totalCount: book && Math.max(book.recordCount, downloadedCount),
          },
    ),
  );
}

/** Pull-to-refresh and "Sync now". `refresh` never rejects; a failure shows in `useSyncStatus().errorCode`. */
export function useRefresh(): Refresh {
  const {sync} = useAccount();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refresh = useCallback(async () => {
    setIsRefreshing(true);
    await sync.run();
    setIsRefreshing(false);
  }, [sync]);
  return {isRefreshing, refresh};
}
