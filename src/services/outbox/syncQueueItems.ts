import type {LifeRecord} from '../../domain/types';
import type {RecordWrites} from './recordWrites';

interface SyncQueueItemBase {
  /** This device's version. For a delete, the record that the user deleted. */
  record: LifeRecord;
  action: 'create' | 'update' | 'delete';
}

/** The server refused the content. Offer `retry`, editing and `discard`. */
export interface RefusedItem extends SyncQueueItemBase {
  status: 'refused';
  code: string;
  fieldErrors: Record<string, string>;
}

/**
 * Another device edited the record first; `theirs` is its version.
 * - `editConflict`: offer `keepMine`, `discard` (keeps theirs) and `saveAsNew` (keeps both).
 * - `deleteConflict`: offer `keepMine` (deletes it anyway) and `discard` (keeps theirs).
 */
export interface ConflictItem extends SyncQueueItemBase {
  status: 'editConflict' | 'deleteConflict';
  theirs: LifeRecord;
}

/** The edited record no longer exists on the server. Offer `saveAsNew` and `discard`. */
export interface DeletedElsewhereItem extends SyncQueueItemBase {
  status: 'deletedElsewhere';
}

export interface PendingItem extends SyncQueueItemBase {
  status: 'pending';
}

export type FailedItem = RefusedItem | ConflictItem | DeletedElsewhereItem;

/** One record with unsent writes. */
export type SyncQueueItem = PendingItem | FailedItem;

export function isRecordMissingCode(code: string): boolean {
  return code === 'record_deleted' || code === 'record_not_found';
}

export function createSyncQueueItem(
  {first, last}: RecordWrites,
  confirmedRecord: LifeRecord | undefined,
): SyncQueueItem {
  const isDelete = last.kind === 'delete';
  const base: SyncQueueItemBase = {
    record: last.record,
    action: !isDelete && first.kind === 'create' ? 'create' : last.kind,
  };
  if (!first.failure) {
    return {...base, status: 'pending'};
  }
  const {code, fieldErrors, serverRecord} = first.failure;
  if (serverRecord) {
    return {
      ...base,
      status: isDelete ? 'deleteConflict' : 'editConflict',
      theirs: confirmedRecord ?? serverRecord,
    };
  }
  return isRecordMissingCode(code)
    ? {...base, status: 'deletedElsewhere'}
    : {...base, status: 'refused', code, fieldErrors};
}
