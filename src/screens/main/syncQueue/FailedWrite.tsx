import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import type {
  ConflictItem,
  DeletedElsewhereItem,
  FailedItem,
  RefusedItem,
} from '../../../services/outbox/syncQueueItems';
import {describeRefusal} from './describeRefusal';
import {FailedItemCard} from './FailedItemCard';
import {RecordVersion} from './RecordVersion';
import type {QueueActions} from './useQueueActions';

interface ItemProps<Item> {
  item: Item;
  actions: QueueActions;
}

export const FailedWrite = memo(function FailedWrite({
  item,
  actions,
}: ItemProps<FailedItem>): ReactElement {
  switch (item.status) {
    case 'refused':
      return <RefusedWrite item={item} actions={actions} />;
    case 'editConflict':
      return <EditConflict item={item} actions={actions} />;
    case 'deleteConflict':
      return <DeleteConflict item={item} actions={actions} />;
    case 'deletedElsewhere':
      return <DeletedElsewhere item={item} actions={actions} />;
  }
});

function RefusedWrite({item, actions}: ItemProps<RefusedItem>): ReactElement {
  const {t} = useTranslation();
  const isDelete = item.action === 'delete';
  const otherButtons = isDelete
    ? [
        {
          label: t('sync.deleteConflict.keep'),
          onPress: () => actions.cancelDelete(item),
        },
      ]
    : [
        {label: t('common.edit'), onPress: () => actions.edit(item)},
        {label: t('sync.discard.label'), onPress: () => actions.discard(item)},
      ];
  return (
    <FailedItemCard
      item={item}
      title={t(isDelete ? 'sync.refused.deleteTitle' : 'sync.refused.title')}
      message={describeRefusal(t, item)}
      buttons={[
        {label: t('sync.refused.retry'), onPress: () => actions.retry(item)},
        ...otherButtons,
      ]}>
      <RecordVersion title={t('sync.versions.mine')} record={item.record} />
    </FailedItemCard>
  );
}

function EditConflict({item, actions}: ItemProps<ConflictItem>): ReactElement {
  const {t} = useTranslation();
  const renderVersion = (version: 'mine' | 'theirs'): ReactElement => (
    <RecordVersion
      title={t(`sync.versions.${version}`)}
      record={version === 'mine' ? item.record : item.theirs}
      otherRecord={version === 'mine' ? item.theirs : item.record}>
      <Button
        label={t(`sync.editConflict.keep.${version}`)}
        size="small"
        variant="secondary"
        onPress={() => actions.keepVersion(item, version)}
      />
    </RecordVersion>
  );
  return (
    <FailedItemCard
      item={item}
      title={t('sync.editConflict.title')}
      message={t('sync.editConflict.message')}
      buttons={[
        {
          label: t('sync.editConflict.keepBoth'),
          onPress: () => actions.saveAsNew(item),
        },
      ]}>
      {renderVersion('mine')}
      {renderVersion('theirs')}
    </FailedItemCard>
  );
}

function DeleteConflict({
  item,
  actions,
}: ItemProps<ConflictItem>): ReactElement {
  const {t} = useTranslation();
  return (
    <FailedItemCard
      item={item}
      title={t('sync.deleteConflict.title')}
      message={t('sync.deleteConflict.message')}
      buttons={[
        {
          label: t('sync.deleteConflict.keep'),
          onPress: () => actions.cancelDelete(item),
        },
        {
          label: t('sync.deleteConflict.delete'),
          onPress: () => actions.deleteAnyway(item),
        },
      ]}>
      <RecordVersion
        title={t('sync.versions.deleted')}
        record={item.record}
        otherRecord={item.theirs}
      />
      <RecordVersion
        title={t('sync.versions.theirs')}
        record={item.theirs}
        otherRecord={item.record}
      />
    </FailedItemCard>
  );
}

function DeletedElsewhere({
  item,
  actions,
}: ItemProps<DeletedElsewhereItem>): ReactElement {
  const {t} = useTranslation();
  return (
    <FailedItemCard
      item={item}
      title={t('sync.deletedElsewhere.title')}
      message={t('sync.deletedElsewhere.message')}
      buttons={[
        {
          label: t('sync.deletedElsewhere.saveAsNew'),
          onPress: () => actions.saveAsNew(item),
        },
        {label: t('sync.discard.label'), onPress: () => actions.discard(item)},
      ]}>
      <RecordVersion title={t('sync.versions.mine')} record={item.record} />
    </FailedItemCard>
  );
}
