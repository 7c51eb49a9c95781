import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import {useAccount} from '../context/useAccount';
import {useRefresh} from '../context/useSyncStatus';
import {describeErrorCode} from '../i18n/describeError';
import {useColors} from '../theme/themes';
import {useToast} from './Toast';

/** A list's pull-to-refresh, which reports a failed sync pass. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const {t} = useTranslation();
  const colors = useColors();
  const showToast = useToast();
  const {sync} = useAccount();
  const {isRefreshing, refresh} = useRefresh();

  const refreshAndReport = async (): Promise<void> => {
    await refresh();
    const {errorCode} = sync.store.getState();
    if (errorCode !== null) {
      showToast(describeErrorCode(t, errorCode), 'error');
    }
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshAndReport}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
    />
  );
}
