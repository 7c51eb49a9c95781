import partition from 'lodash-es/partition';
import sortBy from 'lodash-es/sortBy';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionList, StyleSheet, View} from 'react-native';
import {ConfirmDialog} from '../../../components/ConfirmDialog';
import {Notice} from '../../../components/Notice';
import {SectionHeader} from '../../../components/records/SectionHeader';
import {Screen} from '../../../components/Screen';
import {useAccountState} from '../../../context/useAccount';
import {useSyncQueue} from '../../../context/useSyncQueue';
import type {StackScreenProps} from '../../../navigation/types';
import type {SyncQueueItem} from '../../../services/outbox/syncQueueItems';
import {spacing} from '../../../theme/metrics';
import {FailedWrite} from './FailedWrite';
import {PendingWrite} from './PendingWrite';
import {SyncStatusCard} from './SyncStatusCard';
import {useQueueActions} from './useQueueActions';

interface QueueSection {
  key: 'failed' | 'pending';
  data: SyncQueueItem[];
}

function groupItems(
  items: readonly SyncQueueItem[],
  firstRecordId: string | undefined,
): QueueSection[] {
  const [pendingItems, failedItems] = partition(
    sortBy(items, ({record}) => record.id !== firstRecordId),
    ({status}) => status === 'pending',
  );
  const sections: QueueSection[] = [
    {key: 'failed', data: failedItems},
    {key: 'pending', data: pendingItems},
  ];
  return sections.filter(({data}) => data.length > 0);
}

export function SyncQueueScreen({
  route,
}: StackScreenProps<'SyncQueue'>): ReactElement {
  const {t} = useTranslation();
  const items = useSyncQueue();
  const unreadableCount = useAccountState(state => state.unreadableWriteCount);
  const {actions, confirmation, closeConfirmation} = useQueueActions();
  const recordId = route.params?.recordId;
  const sections = useMemo(
    () => groupItems(items, recordId),
    [items, recordId],
  );

  const header = (
    <View style={styles.header}>
      <SyncStatusCard isQueueEmpty={items.length === 0} />
      {unreadableCount > 0 && (
        <Notice
          tone="warning"
          title={t('sync.unreadable.title', {count: unreadableCount})}
          message={t('sync.unreadable.message')}
        />
      )}
    </View>
  );

  return (
    <Screen header={{title: t('sync.title')}}>
      <SectionList
        sections={sections}
        keyExtractor={({record}) => record.id}
        ListHeaderComponent={header}
        renderSectionHeader={({section: {key, data}}) => (
          <SectionHeader
            title={t(`sync.sections.${key}`)}
            recordCount={data.length}
          />
        )}
        renderItem={({item, index, section}) =>
          item.status === 'pending' ? (
            <PendingWrite
              item={item}
              actions={actions}
              isFirst={index === 0}
              isLast={index === section.data.length - 1}
            />
          ) : (
            <FailedWrite item={item} actions={actions} />
          )
        }
        stickySectionHeadersEnabled={false}
        windowSize={7}
        contentContainerStyle={styles.content}
      />
      {confirmation && (
        <ConfirmDialog
          {...confirmation}
          onConfirm={() => {
            closeConfirmation();
            confirmation.onConfirm();
          }}
          onCancel={closeConfirmation}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: spacing.md},
  header: {gap: spacing.md, padding: spacing.md, paddingBottom: spacing.xs},
});
