import {useStore} from 'zustand';
import {useAccount} from '../../../context/useAccount';
import {useIsOnline} from '../../../context/useIsOnline';
import {
  useDownloadProgress,
  type DownloadProgress,
} from '../../../context/useSyncStatus';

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
