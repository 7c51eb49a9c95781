import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {
  CardSegment,
  type SegmentPosition,
} from '../../../components/records/CardSegment';
import {RecordSummary} from '../../../components/records/RecordSummary';
import {Tag} from '../../../components/Tag';
import {describeRecordDetails} from '../../../i18n/describeRecord';
import {useFormatter} from '../../../i18n/useFormatter';
import type {PendingItem} from '../../../services/outbox/syncQueueItems';
import {spacing} from '../../../theme/metrics';
import type {QueueActions} from './useQueueActions';

interface PendingWriteProps extends SegmentPosition {
  item: PendingItem;
  actions: QueueActions;
}

/** A pending write may already have reached the server, so it can be edited but not discarded. */
export const PendingWrite = memo(function PendingWrite({
  item,
  actions,
  ...position
}: PendingWriteProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {record, action} = item;
  const dateText = formatter.formatDate(record.date);
  return (
    <CardSegment {...position}>
      <View style={styles.row}>
        <View accessible style={styles.summary}>
          <RecordSummary
            record={record}
            details={describeRecordDetails(record, formatter, dateText)}>
            <View style={styles.tag}>
              <Tag label={t(`sync.action.${action}`)} tone="warning" />
            </View>
          </RecordSummary>
        </View>
        {action !== 'delete' && (
          <IconButton
            icon="edit"
            label={t('sync.editRecord', {title: record.title})}
            onPress={() => actions.edit(item)}
          />
        )}
      </View>
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  summary: {flex: 1, padding: 10},
  tag: {alignSelf: 'flex-start', marginTop: spacing.xs},
});
