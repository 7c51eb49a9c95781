import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useLocalWrite} from '../../../components/useLocalWrite';
import {useAccount} from '../../../context/useAccount';
import type {
  ConflictItem,
  FailedItem,
  SyncQueueItem,
} from '../../../services/outbox/syncQueueItems';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
}

/** Every action that loses text asks first. */
export interface QueueActions {
  edit(item: SyncQueueItem): void;
  retry(item: FailedItem): void;
  discard(item: FailedItem): void;
  saveAsNew(item: FailedItem): void;
  keepVersion(item: ConflictItem, version: 'mine' | 'theirs'): void;
  cancelDelete(item: FailedItem): void;
  deleteAnyway(item: ConflictItem): void;
}

export function useQueueActions(): {
  actions: QueueActions;
  confirmation: Confirmation | null;
  closeConfirmation: () => void;
} {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {records} = useAccount();
  const runWrite = useLocalWrite();
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);

  const actions = useMemo<QueueActions>(
    () => ({
      edit: ({record}) =>
        navigation.navigate('EditRecord', {recordId: record.id}),
      retry: item =>
        runWrite(() => records.retry(item), t('sync.done.retried')),
      discard: item =>
        setConfirmation({
          title: t('sync.discard.title'),
          message: t(
            item.action === 'create' || item.status === 'deletedElsewhere'
              ? 'sync.discard.lostRecord'
              : 'sync.discard.lostEdit',
          ),
          confirmLabel: t('sync.discard.label'),
          onConfirm: () =>
            runWrite(() => records.discard(item), t('sync.done.discarded')),
        }),
      saveAsNew: item =>
        runWrite(
          () => records.saveAsNew(item),
          t(
            item.status === 'editConflict'
              ? 'sync.done.keptBoth'
              : 'sync.done.savedAsNew',
          ),
        ),
      keepVersion: (item, version) =>
        setConfirmation({
          title: t(`sync.editConflict.confirmTitle.${version}`),
          message: t(`sync.editConflict.confirmMessage.${version}`),
          confirmLabel: t('sync.editConflict.confirm'),
          onConfirm: () =>
            runWrite(
              () =>
                version === 'mine'
                  ? records.keepMine(item)
                  : records.discard(item),
              t('sync.done.kept'),
            ),
        }),
      cancelDelete: item =>
        runWrite(() => records.discard(item), t('sync.done.kept')),
      deleteAnyway: item =>
        setConfirmation({
          title: t('records.delete.title'),
          message: t('records.delete.message'),
          confirmLabel: t('common.delete'),
          onConfirm: () =>
            runWrite(() => records.keepMine(item), t('records.delete.done')),
        }),
    }),
    [navigation, records, runWrite, t],
  );
  return {
    actions,
    confirmation,
    closeConfirmation: () => setConfirmation(null),
  };
}
