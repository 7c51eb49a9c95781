import {useNavigation} from '@react-navigation/native';
import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SettingsRow} from '../../../components/SettingsRow';
import {useIsOnline} from '../../../context/useIsOnline';
import {useSyncStatus, type SyncStatus} from '../../../context/useSyncStatus';
import type {ColorName} from '../../../theme/palette';

function describeStatus(
  t: TFunction,
  status: SyncStatus,
  isOnline: boolean,
): [description: string, color: ColorName] {
  const blockedCount = status.failedCount + status.unreadableCount;
  if (blockedCount > 0) {
    return [t('settings.sync.failed', {count: blockedCount}), 'error'];
  }
  if (status.pendingCount > 0) {
    return [
      t('settings.sync.pending', {count: status.pendingCount}),
      'warning',
    ];
  }
  if (!isOnline) {
    return [t('settings.sync.offline'), 'textSecondary'];
  }
  if (status.errorCode !== null) {
    return [t('settings.sync.retrying'), 'warning'];
  }
  return status.isSyncing
    ? [t('settings.sync.syncing'), 'textSecondary']
    : [t('settings.sync.synced'), 'success'];
}

export function SyncRow(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [description, color] = describeStatus(
    t,
    useSyncStatus(),
    useIsOnline(),
  );
  return (
    <SettingsRow
      icon="sync"
      label={t('settings.sync.label')}
      description={description}
      descriptionColor={color}
      onPress={() => navigation.navigate('SyncQueue')}
    />
  );
}
