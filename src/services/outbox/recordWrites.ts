import {
  isRecordEntry,
  type Outbox,
  type OutboxEntry,
  type RecordEntry,
} from './OutboxEntry';

/** The ends of one record's queued writes. Only `first` can have failed; `last` is what the user sees. */
export interface RecordWrites {
  first: RecordEntry;
  last: RecordEntry;
}

export function groupWritesByRecordId(
  outbox: Outbox,
): Map<string, RecordWrites> {
  const writesByRecordId = new Map<string, RecordWrites>();
  for (const entry of outbox.filter(isRecordEntry)) {
    const first = writesByRecordId.get(entry.record.id)?.first ?? entry;
    writesByRecordId.set(entry.record.id, {first, last: entry});
  }
  return writesByRecordId;
}

export function listRecordEntries(
  outbox: Outbox,
  recordId: string,
): RecordEntry[] {
  return outbox
    .filter(isRecordEntry)
    .filter(entry => entry.record.id === recordId);
}

export function removeRecordEntries(outbox: Outbox, recordId: string): Outbox {
  return outbox.filter(
    entry => !isRecordEntry(entry) || entry.record.id !== recordId,
  );
}

/** Returns the oldest entry that has not failed and is not held behind a failed write of its record. */
export function findSendableEntry(outbox: Outbox): OutboxEntry | undefined {
  const failedRecordIds = new Set<string>();
  return outbox.find(entry => {
    if (!isRecordEntry(entry)) {
      return true;
    }
    if (entry.failure) {
      failedRecordIds.add(entry.record.id);
    }
    return !failedRecordIds.has(entry.record.id);
  });
}

/** Returns the base revision of a write that takes over from the failed write `entry`. */
export function getReplacementBaseRevision(entry: RecordEntry): string {
  return entry.kind === 'create' ? entry.record.revision : entry.baseRevision;
}
