import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsOnline} from '../context/useIsOnline';
import {useRefresh, useSyncStatus} from '../context/useSyncStatus';
import {describeErrorCode} from '../i18n/describeError';
import {spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {EmptyState} from './EmptyState';
import {Spinner} from './Spinner';
import {Sprite} from './Sprite';

/** Stands in for a book that this device has never loaded, which would otherwise read as 0 / 59. */
export function FirstLoadState(): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const {errorCode} = useSyncStatus();
  const {isRefreshing, refresh} = useRefresh();

  if (!isOnline) {
    return (
      <EmptyState scene="sceneOffline" message={t('book.firstLoad.offline')} />
    );
  }
  if (errorCode !== null) {
    return (
      <EmptyState
        scene="sceneError"
        title={t('book.firstLoad.errorTitle')}
        message={describeErrorCode(t, errorCode)}
        action={{
          label: t('common.retry'),
          isBusy: isRefreshing,
          onPress: refresh,
        }}
      />
    );
  }
  return (
    <View style={styles.loading}>
      <Sprite name="sceneRecords" />
      <AppText color="textSecondary">{t('book.firstLoad.loading')}</AppText>
      <Spinner />
    </View>
  );
}

const styles = StyleSheet.create({
  loading: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
});
