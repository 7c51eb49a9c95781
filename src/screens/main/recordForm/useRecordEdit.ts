import isEqual from 'lodash-es/isEqual';
import {useAccount, useAccountState} from '../../../context/useAccount';
import {useRecord} from '../../../context/useRecords';
import type {LifeRecord, RecordFields} from '../../../domain/types';
import type {FailedItem} from '../../../services/outbox/syncQueueItems';
import {getRecordFields} from '../../../services/records/getRecordFields';

/** How the stored record relates to the version that the form opened. */
export type EditStatus =
  | {kind: 'unchanged' | 'changed' | 'deleted' | 'conflict'}
  | {kind: 'refused'; code: string};

interface RecordEdit {
  status: EditStatus;
  writeRecord: (fields: RecordFields) => Promise<unknown>;
}

/** Follows `openedRecord` while it is edited, and chooses the write that keeps the user's text. */
export function useRecordEdit(openedRecord: LifeRecord): RecordEdit {
  const {records} = useAccount();
  const storedRecord = useRecord(openedRecord.id);
  const failedItem = useAccountState(({syncQueue}) =>
    syncQueue.find(
      (item): item is FailedItem =>
        item.record.id === openedRecord.id && item.status !== 'pending',
    ),
  );

  async function writeRecord(fields: RecordFields): Promise<unknown> {
    if (!storedRecord) {
      return records.create(fields);
    }
    if (failedItem?.status === 'deletedElsewhere') {
      const record = {...failedItem.record, ...fields};
      return records.saveAsNew({...failedItem, record});
    }
    const isUnedited = isEqual(fields, getRecordFields(openedRecord));
    return isUnedited && !failedItem
      ? undefined
      : records.update(openedRecord, fields);
  }

  return {
    status: getEditStatus(openedRecord, storedRecord, failedItem),
    writeRecord,
  };
}

function getEditStatus(
  openedRecord: LifeRecord,
  storedRecord: LifeRecord | undefined,
  failedItem: FailedItem | undefined,
): EditStatus {
  if (!storedRecord || failedItem?.status === 'deletedElsewhere') {
    return {kind: 'deleted'};
  }
  if (failedItem) {
    return failedItem.status === 'refused'
      ? {kind: 'refused', code: failedItem.code}
      : {kind: 'conflict'};
  }
  return {
    kind:
      storedRecord.revision === openedRecord.revision ? 'unchanged' : 'changed',
  };
}
