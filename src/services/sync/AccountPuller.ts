import {toLocalDate} from '../../domain/dates';
import type {Clock} from '../../platform/clock/Clock';
import type {AccountStore} from '../account/AccountStore';
import type {AccountApi} from '../api/AccountApi';
import {ApiError} from '../api/ApiError';
import {isRecordEntry, type Outbox} from '../outbox/OutboxEntry';
import {collectRevisions, confirmUnlocks} from '../unlocks/unlockChanges';

/** A conflict whose server version has been deleted since must not offer that version any more. */
function expireConflicts(outbox: Outbox, deletedIds: string[]): Outbox {
  return outbox.map(entry => {
    if (
      !isRecordEntry(entry) ||
      !entry.failure?.serverRecord ||
      !deletedIds.includes(entry.record.id)
    ) {
      return entry;
    }
    // Sending the write again gets the server's current answer.
    return {...entry, failure: null};
  });
}

/** Each method makes one request and commits its result. */
export class AccountPuller {
  constructor(
    private readonly account: AccountStore,
    private readonly api: AccountApi,
    private readonly clock: Clock,
  ) {}

  async pullBook(): Promise<void> {
    const response = await this.api.getBook();
    const book = {...response, pulledOn: toLocalDate(this.clock.getNow())};
    await this.account.commit(state => {
      const queuedRevisions = collectRevisions(state.outbox);
      const provisionalUnlocks = state.provisionalUnlocks.filter(({revision}) =>
        queuedRevisions.has(revision),
      );
      return {
        documents: confirmUnlocks({book, provisionalUnlocks}, book.unlocks),
      };
    });
  }

  async pullSettings(): Promise<void> {
    const confirmedSettings = await this.api.getSettings();
    await this.account.commit(() => ({documents: {confirmedSettings}}));
  }

  async pullVisits(): Promise<void> {
    const {visits} = await this.api.getVisits();
    await this.account.commit(() => ({documents: {visits}}));
  }

  /** Stores one page together with its cursor, and resolves to whether more pages follow. */
  async pullRecordPage(): Promise<boolean> {
    let isReset = false;
    const {records, deletedIds, cursor, hasMore} = await this.api
      .getRecordPage(this.account.state.download.cursor)
      .catch((error: unknown) => {
        if (!(error instanceof ApiError) || error.status !== 410) {
          throw error;
        }
        isReset = true;
        return this.api.getRecordPage(null);
      });
    await this.account.commit(({download, outbox}) => ({
      confirmedRecords: {upserts: records, deletedIds, isReset},
      documents: {
        download: {
          cursor,
          isComplete: !hasMore || (download.isComplete && !isReset),
        },
      },
      outbox: expireConflicts(outbox, deletedIds),
      isBulk: hasMore,
    }));
    return hasMore;
  }
}
