import type {LifeRecord} from '../../domain/types';
import type {RecordWrites} from '../outbox/recordWrites';
import type {RecordCache} from './RecordCache';

export type SyncState = 'synced' | 'pending' | 'failed';

/** A record as the user sees it: the confirmed version with the outbox applied on top. */
export interface LocalRecord extends LifeRecord {
  syncState: SyncState;
  /** The server's error code while `syncState` is `failed`. */
  failureCode: string | null;
}

type WritesByRecordId = ReadonlyMap<string, RecordWrites>;

/** Orders by date and then by creation time, newest first. */
function compareRecords(a: LifeRecord, b: LifeRecord): number {
  if (a.date !== b.date) {
    return a.date < b.date ? 1 : -1;
  }
  if (a.createdAt !== b.createdAt) {
    return a.createdAt < b.createdAt ? 1 : -1;
  }
  return a.id < b.id ? 1 : -1;
}

function mergeSortedRecords(
  records: readonly LocalRecord[],
  additions: readonly LocalRecord[],
): LocalRecord[] {
  const merged: LocalRecord[] = [];
  let additionIndex = 0;
  for (const record of records) {
    let addition = additions[additionIndex];
    while (addition && compareRecords(addition, record) < 0) {
      merged.push(addition);
      addition = additions[++additionIndex];
    }
    merged.push(record);
  }
  return merged.concat(additions.slice(additionIndex));
}

/** Lists every property: a spread gives V8 objects that are several times slower to sort and scan. */
function createLocalRecord(
  record: LifeRecord,
  syncState: SyncState,
  failureCode: string | null = null,
): LocalRecord {
  return {
    id: record.id,
    revision: record.revision,
    categoryId: record.categoryId,
    title: record.title,
    date: record.date,
    note: record.note,
    distanceKm: record.distanceKm,
    qualificationCode: record.qualificationCode,
    eventTypes: record.eventTypes,
    createdAt: record.createdAt,
    updatedAt: record.updatedAt,
    syncState,
    failureCode,
  };
}

function toLocalRecord(
  confirmedRecord: LifeRecord | undefined,
  writes: RecordWrites | undefined,
): LocalRecord | undefined {
  if (!writes) {
    return confirmedRecord && createLocalRecord(confirmedRecord, 'synced');
  }
  const {first, last} = writes;
  const isDelete = last.kind === 'delete';
  if (first.failure) {
    const record = (isDelete && confirmedRecord) || last.record;
    return createLocalRecord(record, 'failed', first.failure.code);
  }
  return isDelete ? undefined : createLocalRecord(last.record, 'pending');
}

/** How an update changed `listCountedRecords`. */
export interface CountedChanges {
  addedRecords: LifeRecord[];
  hasOtherChanges: boolean;
}

/** Keeps the visible records sorted. An update keeps the object of every record that it does not change. */
export class RecordIndex {
  records: readonly LocalRecord[];
  private readonly recordsById = new Map<string, LocalRecord>();

  constructor(
    private readonly cache: RecordCache,
    writesByRecordId: WritesByRecordId,
  ) {
    this.records = cache
      .listRecords()
      .map(record => createLocalRecord(record, 'synced'))
      .sort(compareRecords);
    for (const record of this.records) {
      this.recordsById.set(record.id, record);
    }
    this.update(new Set(writesByRecordId.keys()), writesByRecordId);
  }

  findRecord(recordId: string): LocalRecord | undefined {
    return this.recordsById.get(recordId);
  }

  /** Lists what the rules count: a failed write does not, but the confirmed version beneath it does. */
  listCountedRecords(): LifeRecord[] {
    const countedRecords: LifeRecord[] = [];
    for (const record of this.records) {
      const countedRecord =
        record.syncState === 'failed'
          ? this.cache.findRecord(record.id)
          : record;
      if (countedRecord) {
        countedRecords.push(countedRecord);
      }
    }
    return countedRecords;
  }

  /** Recomputes the records in `recordIds`. */
  update(
    recordIds: ReadonlySet<string>,
    writesByRecordId: WritesByRecordId,
  ): CountedChanges {
    const removals = new Set<LocalRecord>();
    const additions: LocalRecord[] = [];
    const changes: CountedChanges = {addedRecords: [], hasOtherChanges: false};
    for (const recordId of recordIds) {
      const previous = this.recordsById.get(recordId);
      const next = toLocalRecord(
        this.cache.findRecord(recordId),
        writesByRecordId.get(recordId),
      );
      if (previous?.syncState === 'failed' || next?.syncState === 'failed') {
        changes.hasOtherChanges = true;
      } else if (previous) {
        changes.hasOtherChanges ||= previous.revision !== next?.revision;
      } else if (next) {
        changes.addedRecords.push(next);
      }
      if (
        previous?.revision === next?.revision &&
        previous?.syncState === next?.syncState &&
        previous?.failureCode === next?.failureCode
      ) {
        continue;
      }
      if (previous) {
        removals.add(previous);
        this.recordsById.delete(recordId);
      }
      if (next) {
        additions.push(next);
        this.recordsById.set(recordId, next);
      }
    }
    if (removals.size > 0) {
      this.records = this.records.filter(record => !removals.has(record));
    }
    if (additions.length > 0) {
      additions.sort(compareRecords);
      this.records = mergeSortedRecords(this.records, additions);
    }
    return changes;
  }
}
