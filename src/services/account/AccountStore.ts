import {Mutex} from 'async-mutex';
import isEqual from 'lodash-es/isEqual';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {
  type ActivitySummary,
  addRecordToSummary,
  summarizeActivity,
} from '../../domain/rules';
import type {LifeRecord} from '../../domain/types';
import {isRecordEntry, type Outbox} from '../outbox/OutboxEntry';
import {groupWritesByRecordId, type RecordWrites} from '../outbox/recordWrites';
import {
  createSyncQueueItem,
  type SyncQueueItem,
} from '../outbox/syncQueueItems';
import {RecordCache, type RecordChanges} from '../records/RecordCache';
import {type LocalRecord, RecordIndex} from '../records/RecordIndex';
import type {DocumentStorage} from '../storage/DocumentStorage';
import {StorageError} from '../storage/StorageError';
import type {AccountDocuments} from './accountDocuments';
import {
  type AccountState,
  deriveSettings,
  deriveUnlockView,
} from './accountState';
import {CHUNK_PREFIX, type LoadedAccount, OUTBOX_PREFIX} from './loadAccount';

export interface AccountChange {
  documents?: Partial<AccountDocuments>;
  /** The whole next outbox. Only the entries that are new objects are written. */
  outbox?: Outbox;
  confirmedRecords?: RecordChanges;
  /** Lets `records` and `summary` lag until the next commit without this flag. */
  isBulk?: boolean;
}

/** A bulk commit rebuilds the list once the changes reach this share of it, which keeps a download linear. */
const BULK_PUBLISH_RATIO = 0.25;

function subtractEntries(outbox: Outbox, otherOutbox: Outbox): Outbox {
  const otherEntries = new Set(otherOutbox);
  return outbox.filter(entry => !otherEntries.has(entry));
}

function keepIfEqual<Value>(previous: Value, next: Value): Value {
  return isEqual(previous, next) ? previous : next;
}

/** One account's durable state. A commit is one atomic write, and is published only after it is stored. */
export class AccountStore {
  readonly store: StoreApi<AccountState>;
  private readonly mutex = new Mutex();
  private readonly cache: RecordCache;
  private readonly index: RecordIndex;
  private readonly unpublishedRecordIds = new Set<string>();
  private nextSequence: number;
  private isClosed = false;

  constructor(
    private readonly storage: DocumentStorage,
    {documents, chunks, outbox, ...loaded}: LoadedAccount,
  ) {
    const writesByRecordId = groupWritesByRecordId(outbox);
    this.cache = new RecordCache(chunks);
    this.index = new RecordIndex(this.cache, writesByRecordId);
    this.nextSequence = loaded.nextSequence;
    this.store = createStore<AccountState>(() => ({
      ...documents,
      ...deriveUnlockView(documents),
      outbox,
      unreadableWriteCount: loaded.unreadableWriteCount,
      confirmedRecordCount: this.cache.recordCount,
      records: this.index.records,
      summary: summarizeActivity(
        this.index.listCountedRecords(),
        documents.visits,
      ),
      syncQueue: this.listSyncQueueItems(writesByRecordId),
      settings: deriveSettings(documents, outbox),
    }));
  }

  get state(): AccountState {
    return this.store.getState();
  }

  findRecord(recordId: string): LocalRecord | undefined {
    return this.index.findRecord(recordId);
  }

  /** Returns the summary without `recordId`, to which the record's next version can be added. */
  summarizeWithoutRecord(recordId: string): ActivitySummary {
    if (!this.index.findRecord(recordId)) {
      return this.state.summary;
    }
    return summarizeActivity(
      this.index.listCountedRecords().filter(({id}) => id !== recordId),
      this.state.visits,
    );
  }

  allocateSequence(): number {
    return this.nextSequence++;
  }

  /**
   * Stores and then publishes the change that `createChange` derives from the current state.
   * Commits run one at a time. A `StorageError` leaves both storage and state unchanged.
   */
  commit(createChange: (state: AccountState) => AccountChange): Promise<void> {
    return this.mutex.runExclusive(() => {
      if (this.isClosed) {
        throw new StorageError('The account store is closed');
      }
      return this.applyChange(createChange(this.state));
    });
  }

  /** Refuses later commits, and resolves when the running one has ended. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.mutex.waitForUnlock();
  }

  /** Runs `erase` after the queued commits, and closes the store unless it rejects. */
  closeAfter(erase: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await erase();
      this.isClosed = true;
    });
  }

  private async applyChange(change: AccountChange): Promise<void> {
    const {state} = this;
    const outbox = change.outbox ?? state.outbox;
    const documents: Partial<AccountDocuments> = Object.fromEntries(
      Object.entries(change.documents ?? {}).filter(
        ([name, next]) => !isEqual(state[name as keyof AccountDocuments], next),
      ),
    );
    const addedEntries = subtractEntries(outbox, state.outbox);
    const removedEntries = subtractEntries(state.outbox, outbox);
    const patch = this.cache.createPatch(change.confirmedRecords ?? {});

    const values: Record<string, unknown> = {...documents};
    patch.chunksByIndex.forEach((chunk, index) => {
      values[CHUNK_PREFIX + index] = chunk;
    });
    for (const entry of addedEntries) {
      values[OUTBOX_PREFIX + entry.sequence] = entry;
    }
    const removedNames = removedEntries
      .map(({sequence}) => OUTBOX_PREFIX + sequence)
      .filter(name => !(name in values));
    if (Object.keys(values).length + removedNames.length > 0) {
      await this.storage.write(values, removedNames);
    } else if (this.unpublishedRecordIds.size === 0) {
      return;
    }

    this.cache.applyPatch(patch);
    patch.changedIds.forEach(id => this.unpublishedRecordIds.add(id));
    for (const entry of [...addedEntries, ...removedEntries]) {
      if (isRecordEntry(entry)) {
        this.unpublishedRecordIds.add(entry.record.id);
      }
    }
    this.publish(documents, outbox, change.isBulk ?? false);
  }

  private publish(
    documents: Partial<AccountDocuments>,
    outbox: Outbox,
    isBulk: boolean,
  ): void {
    const previous = this.state;
    const next = {...previous, ...documents, outbox};
    next.confirmedRecordCount = this.cache.recordCount;
    next.settings = keepIfEqual(next.settings, deriveSettings(next, outbox));
    if (documents.book || documents.provisionalUnlocks) {
      const {unlocksById, unlockedIds} = deriveUnlockView(next);
      next.unlocksById = keepIfEqual(next.unlocksById, unlocksById);
      next.unlockedIds = keepIfEqual(next.unlockedIds, unlockedIds);
    }

    let addedRecords: LifeRecord[] = [];
    let isRecountNeeded = documents.visits !== undefined;
    const minChangeCount = isBulk
      ? next.records.length * BULK_PUBLISH_RATIO
      : 0;
    if (this.unpublishedRecordIds.size > minChangeCount) {
      const writesByRecordId = groupWritesByRecordId(outbox);
      const changes = this.index.update(
        this.unpublishedRecordIds,
        writesByRecordId,
      );
      this.unpublishedRecordIds.clear();
      next.records = this.index.records;
      next.syncQueue = this.listSyncQueueItems(writesByRecordId);
      addedRecords = changes.addedRecords;
      isRecountNeeded ||= changes.hasOtherChanges || addedRecords.length > 1;
    }
    next.summary = isRecountNeeded
      ? summarizeActivity(this.index.listCountedRecords(), next.visits)
      : addedRecords.reduce(addRecordToSummary, next.summary);
    this.store.setState(next, true);
  }

  private listSyncQueueItems(
    writesByRecordId: ReadonlyMap<string, RecordWrites>,
  ): SyncQueueItem[] {
    return Array.from(writesByRecordId, ([recordId, writes]) =>
      createSyncQueueItem(writes, this.cache.findRecord(recordId)),
    );
  }
}
