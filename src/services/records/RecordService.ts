import {formatWrittenAt, toLocalDate} from '../../domain/dates';
import {previewUnlocks} from '../../domain/rules';
import type {LifeRecord, RecordFields} from '../../domain/types';
import type {PlatformAdapters} from '../../platform/PlatformAdapters';
import type {AccountState} from '../account/accountState';
import type {AccountChange, AccountStore} from '../account/AccountStore';
import type {Outbox, RecordEntry} from '../outbox/OutboxEntry';
import {
  getReplacementBaseRevision,
  listRecordEntries,
  removeRecordEntries,
} from '../outbox/recordWrites';
import type {ConflictItem, FailedItem} from '../outbox/syncQueueItems';
import type {SyncService} from '../sync/SyncService';
import {getRecordFields} from './getRecordFields';

type RecordWrite =
  | {kind: 'create'; isReplacement: boolean}
  | {kind: 'update' | 'delete'; baseRevision: string};

/** A record's identity and content. Queueing a write adds the revision and the timestamps. */
type RecordContent = RecordFields & {id: string; createdAt?: string};

/**
 * The user's writes. Each method resolves once the write is durable, without waiting for the
 * network, and rejects with `StorageError` when it could not be stored. `fields` must be validated.
 */
export class RecordService {
  constructor(
    private readonly account: AccountStore,
    private readonly sync: SyncService,
    private readonly adapters: Pick<PlatformAdapters, 'clock' | 'createUuid'>,
  ) {}

  /** Resolves to the new record's ID. */
  async create(fields: RecordFields): Promise<string> {
    const id = this.adapters.createUuid();
    await this.save(state => this.queueCreate(state, state.outbox, id, fields));
    return id;
  }

  /**
   * `base` is the record as it was when the user opened it, not its latest version, so that a
   * change made elsewhere meanwhile becomes a conflict instead of being overwritten.
   */
  update(base: LifeRecord, fields: RecordFields): Promise<void> {
    const content = {...base, ...getRecordFields(fields)};
    return this.save(state => this.queueChange(state, 'update', content));
  }

  /** `base` is the record that the user was looking at. Its unlocks stay. */
  delete(base: LifeRecord): Promise<void> {
    return this.save(state => this.queueChange(state, 'delete', base));
  }

  /** Sends a failed write again, unchanged. */
  retry(item: FailedItem): Promise<void> {
    const kind = item.action === 'delete' ? 'delete' : 'update';
    return this.resolve(item, state =>
      this.queueChange(state, kind, item.record),
    );
  }

  /** Drops a failed record's writes, which restores the server's version if there is one. */
  discard(item: FailedItem): Promise<void> {
    return this.resolve(item, (_, outbox) => ({outbox}));
  }

  /** Applies this device's edit or delete on top of `item.theirs`. */
  keepMine(item: ConflictItem): Promise<void> {
    return this.resolve(item, (state, outbox) =>
      this.queueWrite(state, outbox, item.record, {
        kind: item.status === 'deleteConflict' ? 'delete' : 'update',
        baseRevision: item.theirs.revision,
      }),
    );
  }

  /** Saves this device's version as a new record and leaves the server's version as it is. */
  saveAsNew(item: FailedItem): Promise<void> {
    return this.resolve(item, (state, outbox) =>
      this.queueCreate(state, outbox, this.adapters.createUuid(), item.record),
    );
  }

  private async save(
    createChange: (state: AccountState) => AccountChange,
  ): Promise<void> {
    await this.account.commit(createChange);
    void this.sync.run();
  }

  /** Passes `createChange` the outbox without the item's writes. Does nothing when `item` is already resolved. */
  private resolve(
    item: FailedItem,
    createChange: (state: AccountState, outbox: Outbox) => AccountChange,
  ): Promise<void> {
    const {id, revision} = item.record;
    return this.save(state => {
      const entries = listRecordEntries(state.outbox, id);
      const isUnresolved =
        entries[0]?.failure && entries.at(-1)?.record.revision === revision;
      return isUnresolved
        ? createChange(state, removeRecordEntries(state.outbox, id))
        : {};
    });
  }

  private queueCreate(
    state: AccountState,
    outbox: Outbox,
    id: string,
    fields: RecordFields,
  ): AccountChange {
    const content = {...getRecordFields(fields), id};
    return this.queueWrite(state, outbox, content, {
      kind: 'create',
      isReplacement: false,
    });
  }

  /** Appends an update or a delete based on `record.revision`, or replaces the record's failed writes with it. */
  private queueChange(
    state: AccountState,
    kind: 'update' | 'delete',
    record: LifeRecord,
  ): AccountChange {
    const entries = listRecordEntries(state.outbox, record.id);
    const [first] = entries;
    if (!first?.failure) {
      return this.queueWrite(state, state.outbox, record, {
        kind,
        baseRevision: record.revision,
      });
    }
    // The server never stored a revision from the replaced writes, so it cannot be a base.
    const isBaseReplaced = entries.some(
      entry => entry.record.revision === record.revision,
    );
    const baseRevision = isBaseReplaced
      ? getReplacementBaseRevision(first)
      : record.revision;
    return this.queueWrite(
      state,
      removeRecordEntries(state.outbox, record.id),
      record,
      first.kind === 'create' && kind === 'update'
        ? {kind: 'create', isReplacement: true}
        : {kind, baseRevision},
    );
  }

  private queueWrite(
    state: AccountState,
    outbox: Outbox,
    content: RecordContent,
    write: RecordWrite,
  ): AccountChange {
    const now = this.adapters.clock.getNow();
    const entry: RecordEntry = {
      ...write,
      sequence: this.account.allocateSequence(),
      writtenAt: formatWrittenAt(now),
      failure: null,
      record: {
        ...getRecordFields(content),
        id: content.id,
        revision:
          write.kind === 'delete'
            ? write.baseRevision
            : this.adapters.createUuid(),
        createdAt: content.createdAt ?? now.toISOString(),
        updatedAt: now.toISOString(),
      },
    };
    const earnedUnlocks =
      entry.kind === 'delete' ? [] : this.evaluate(state, entry.record, now);
    return {
      outbox: [...outbox, entry],
      documents: {
        provisionalUnlocks: [...state.provisionalUnlocks, ...earnedUnlocks],
      },
    };
  }

  private evaluate(
    state: AccountState,
    record: LifeRecord,
    now: Date,
  ): AccountState['provisionalUnlocks'] {
    // Before the first book pull, the account may already hold any achievement.
    if (!state.book) {
      return [];
    }
    return previewUnlocks(
      this.account.summarizeWithoutRecord(record.id),
      record,
      state.unlockedIds,
      toLocalDate(now),
    ).map(({id, type}) => ({
      revision: record.revision,
      unlock: {
        achievementId: id,
        unlockedAt: now.toISOString(),
        triggerType: type,
        triggerId: record.id,
        seen: false,
      },
    }));
  }
}
