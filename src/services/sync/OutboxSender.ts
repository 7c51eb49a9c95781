import isEqual from 'lodash-es/isEqual';
import type {LifeRecord} from '../../domain/types';
import type {AccountState} from '../account/accountState';
import type {AccountChange, AccountStore} from '../account/AccountStore';
import type {AccountApi, RecordWriteResult} from '../api/AccountApi';
import {ApiError} from '../api/ApiError';
import {
  isRecordEntry,
  type OutboxEntry,
  type RecordEntry,
  type WriteFailure,
} from '../outbox/OutboxEntry';
import {
  getReplacementBaseRevision,
  listRecordEntries,
  removeRecordEntries,
} from '../outbox/recordWrites';
import {isRecordMissingCode} from '../outbox/syncQueueItems';
import {getRecordFields} from '../records/getRecordFields';
import {collectRevisions, confirmUnlocks} from '../unlocks/unlockChanges';

type CreateChange = (state: AccountState) => AccountChange;

function removeEntry(state: AccountState, entry: OutboxEntry): AccountChange {
  return {outbox: state.outbox.filter(other => other !== entry)};
}

function confirmDeletion(
  state: AccountState,
  entry: RecordEntry,
): AccountChange {
  return {
    ...removeEntry(state, entry),
    confirmedRecords: {deletedIds: [entry.record.id]},
  };
}

function confirmWrite(
  state: AccountState,
  entry: RecordEntry,
  {record, newUnlocks}: RecordWriteResult,
): AccountChange {
  // A POST leaves an existing record unchanged, which would drop the edit in a replacement.
  if (
    entry.kind === 'create' &&
    entry.isReplacement &&
    record.revision !== entry.record.revision
  ) {
    return failWrite(state, entry, {
      code: 'revision_conflict',
      fieldErrors: {},
      serverRecord: record,
    });
  }
  return {
    ...removeEntry(state, entry),
    confirmedRecords: {upserts: [record]},
    documents: confirmUnlocks(state, newUnlocks),
  };
}

/** Sends `entry` again on top of `serverRecord`, so that later writes based on its revision stay valid. */
function rebaseWrite(
  state: AccountState,
  entry: RecordEntry,
  serverRecord: LifeRecord,
): AccountChange {
  const {sequence, record, writtenAt} = entry;
  const rebasedEntry: RecordEntry = {
    kind: 'update',
    sequence,
    record,
    writtenAt,
    failure: null,
    baseRevision: serverRecord.revision,
  };
  return {
    outbox: state.outbox.map(other => (other === entry ? rebasedEntry : other)),
    confirmedRecords: {upserts: [serverRecord]},
  };
}

function failWrite(
  state: AccountState,
  entry: RecordEntry,
  failure: WriteFailure,
): AccountChange {
  const {serverRecord} = failure;
  // Equal versions leave the user nothing to choose, and keeping both would duplicate the record.
  if (
    serverRecord &&
    entry.kind !== 'delete' &&
    isEqual(getRecordFields(serverRecord), getRecordFields(entry.record))
  ) {
    return rebaseWrite(state, entry, serverRecord);
  }
  const {id} = entry.record;
  const entries = listRecordEntries(state.outbox, id);
  const last = entries.at(-1);
  const failedRevisions = collectRevisions(entries);
  const isDeletedLater = last?.kind === 'delete' && last !== entry;
  return {
    // The user has already deleted the record, so only that delete is left to send.
    outbox: isDeletedLater
      ? [
          ...removeRecordEntries(state.outbox, id),
          {...last, baseRevision: getReplacementBaseRevision(entry)},
        ].sort((a, b) => a.sequence - b.sequence)
      : state.outbox.map(other =>
          other === entry ? {...entry, failure} : other,
        ),
    confirmedRecords: {
      upserts: serverRecord ? [serverRecord] : [],
      deletedIds: isRecordMissingCode(failure.code) ? [id] : [],
    },
    documents: {
      provisionalUnlocks: state.provisionalUnlocks.filter(
        ({revision}) => !failedRevisions.has(revision),
      ),
    },
  };
}

function applyRefusal(
  state: AccountState,
  entry: OutboxEntry,
  {code, fieldErrors, record}: ApiError,
): AccountChange {
  if (!isRecordEntry(entry)) {
    return removeEntry(state, entry);
  }
  // A replayed create whose record has been deleted since has nothing left to do.
  if (
    entry.kind === 'create' &&
    !entry.isReplacement &&
    code === 'record_deleted'
  ) {
    return confirmDeletion(state, entry);
  }
  return failWrite(state, entry, {code, fieldErrors, serverRecord: record});
}

function confirmSeen({book}: AccountState, ids: string[]): AccountChange {
  const unlocks = (book?.unlocks ?? []).map(unlock =>
    ids.includes(unlock.achievementId) ? {...unlock, seen: true} : unlock,
  );
  return {documents: {book: book && {...book, unlocks}}};
}

export class OutboxSender {
  constructor(
    private readonly account: AccountStore,
    private readonly api: AccountApi,
  ) {}

  /** Sends `entry` and commits the server's acceptance or refusal. On a rejection, `entry` stays pending. */
  async send(entry: OutboxEntry): Promise<void> {
    const createChange = await this.request(entry).catch(
      (error: unknown): CreateChange => {
        if (error instanceof ApiError && error.isRefusal) {
          return state => applyRefusal(state, entry, error);
        }
        throw error;
      },
    );
    await this.account.commit(createChange);
  }

  private async request(entry: OutboxEntry): Promise<CreateChange> {
    const {api} = this;
    switch (entry.kind) {
      case 'create': {
        const result = await api.createRecord(entry.record, entry.writtenAt);
        return state => confirmWrite(state, entry, result);
      }
      case 'update': {
        const {record, baseRevision, writtenAt} = entry;
        const result = await api.updateRecord(record, baseRevision, writtenAt);
        return state => confirmWrite(state, entry, result);
      }
      case 'delete':
        await api.deleteRecord(entry.record.id, entry.baseRevision);
        return state => confirmDeletion(state, entry);
      case 'settings': {
        const confirmedSettings = await api.updateSettings(entry.changes);
        return state => ({
          ...removeEntry(state, entry),
          documents: {confirmedSettings},
        });
      }
      case 'seen':
        await api.markUnlocksSeen(entry.achievementIds);
        return state => ({
          ...removeEntry(state, entry),
          ...confirmSeen(state, entry.achievementIds),
        });
    }
  }
}
