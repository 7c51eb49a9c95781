import {useStore} from 'zustand';
import {useAccount} from './useAccount';
import {useIsOnline} from './useIsOnline';
import {useDownloadProgress, type DownloadProgress} from './useSyncStatus';

export interface FirstDownload extends DownloadProgress {
  /** True while the device is offline or the latest sync pass failed. */
  isPaused: boolean;
}

/** Null once every record is on this device. */
export function useFirstDownload(): FirstDownload | null {
  const progress = useDownloadProgress();
  const isOnline = useIsOnline();
  const hasError = useStore(
    useAccount().sync.store,
    ({errorCode}) => errorCode !== null,
  );
  return progress && {...progress, isPaused: !isOnline || hasError};
}
