import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../../../context/useIsOnline';
import {useSyncStatus, type SyncStatus} from '../../../context/useSyncStatus';
import {useToday} from '../../../context/useToday';
import {toLocalDate} from '../../../domain/dates';
import {describeDate} from '../../../i18n/describeRecord';
import type {sync} from '../../../i18n/en/sync';
import {useFormatter} from '../../../i18n/useFormatter';

export type SyncPhase = keyof typeof sync.status;

export interface SyncSummary {
  phase: SyncPhase;
  title: string;
  message: string | null;
  lastSyncedText: string;
}

function getSyncPhase(status: SyncStatus, isOnline: boolean): SyncPhase {
  if (!isOnline) {
    return 'offline';
  }
  // An error stays on screen during the automatic retries, so that the text does not flicker.
  if (status.errorCode !== null) {
    return 'error';
  }
  if (status.failedCount + status.unreadableCount > 0) {
    return 'attention';
  }
  if (status.pendingCount > 0 || status.lastSyncedAt === null) {
    return status.isSyncing ? 'syncing' : 'waiting';
  }
  return 'synced';
}

export function useSyncSummary(): SyncSummary {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const status = useSyncStatus();
  const phase = getSyncPhase(status, useIsOnline());
  const {lastSyncedAt, errorCode} = status;

  const messageByPhase: Partial<Record<SyncPhase, string>> = {
    synced: t('sync.statusMessage.synced'),
    offline: t('sync.statusMessage.offline'),
    error:
      errorCode === 'storage_failed'
        ? t('errors.storage')
        : t('sync.statusMessage.error'),
  };
  const describeSyncTime = (instant: string): string =>
    t('sync.lastSynced', {
      date: describeDate(
        toLocalDate(new Date(instant)),
        today,
        t,
        formatter,
        'day',
      ),
      time: formatter.formatDate(instant, 'time'),
    });

  return {
    phase,
    title: t(`sync.status.${phase}`),
    message: messageByPhase[phase] ?? null,
    lastSyncedText:
      lastSyncedAt === null
        ? t('sync.neverSynced')
        : describeSyncTime(lastSyncedAt),
  };
}
