import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFirstDownload} from '../../context/useFirstDownload';
import {useIsOnline} from '../../context/useIsOnline';
import {useRefresh} from '../../context/useSyncStatus';
import {EmptyState} from '../EmptyState';

/** An empty list says that there are no records only once the first download has shown it. */
export function NoRecords(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const download = useFirstDownload();
  const isOnline = useIsOnline();
  const {isRefreshing, refresh} = useRefresh();

  if (download === null) {
    return (
      <EmptyState
        scene="sceneRecords"
        message={t('records.empty.message')}
        action={{
          label: t('records.empty.action'),
          onPress: () => navigation.navigate('NewRecord'),
        }}
      />
    );
  }
  if (download.isPaused) {
    const retryAction = {
      label: t('common.retry'),
      isBusy: isRefreshing,
      onPress: refresh,
    };
    return (
      <EmptyState
        scene="sceneOffline"
        message={t('records.download.pausedMessage')}
        action={isOnline ? retryAction : undefined}
      />
    );
  }
  return (
    <EmptyState scene="sceneRecords" message={t('records.download.message')} />
  );
}
