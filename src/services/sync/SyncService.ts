import {Mutex} from 'async-mutex';
import {createStore} from 'zustand/vanilla';
import type {PlatformAdapters} from '../../platform/PlatformAdapters';
import type {AccountStore} from '../account/AccountStore';
import type {AccountApi} from '../api/AccountApi';
import {ApiError} from '../api/ApiError';
import {ignoreServiceError, isServiceError, type ServiceError} from '../errors';
import {findSendableEntry} from '../outbox/recordWrites';
import type {CancelTimer, Scheduler} from '../Scheduler';
import {AccountPuller} from './AccountPuller';
import {getRetryDelayMs} from './getRetryDelayMs';
import {OutboxSender} from './OutboxSender';

export interface SyncLoopState {
  isSyncing: boolean;
  /** The code of the error that ended the latest pass, or null when it succeeded. */
  errorCode: string | null;
}

interface SyncDependencies {
  adapters: Pick<PlatformAdapters, 'clock' | 'network'>;
  scheduler: Scheduler;
  getRandom: () => number;
  /** Returns the achievement that the overlay shows, which is played but not yet seen. */
  getPresentedId: () => string | undefined;
}

/** The one loop that sends the outbox and pulls the server's state, never both at once. */
export class SyncService {
  readonly store = createStore<SyncLoopState>(() => ({
    isSyncing: false,
    errorCode: null,
  }));
  private readonly requestMutex = new Mutex();
  private readonly sender: OutboxSender;
  private readonly puller: AccountPuller;
  private loop: Promise<void> | null = null;
  private isPassRequested = false;
  private isStopped = false;
  private failureCount = 0;
  private cancelRetry: CancelTimer | null = null;

  constructor(
    private readonly account: AccountStore,
    api: AccountApi,
    private readonly dependencies: SyncDependencies,
  ) {
    this.sender = new OutboxSender(account, api);
    this.puller = new AccountPuller(account, api, dependencies.adapters.clock);
  }

  /**
   * Resolves after a pass that began after this call; concurrent calls share passes. Network and
   * storage errors do not reject: they set `errorCode` and schedule a retry.
   */
  run(): Promise<void> {
    this.isPassRequested = true;
    this.loop ??= this.runLoop();
    return this.loop;
  }

  /** Runs a request and its commit between the loop's own, so that an older response cannot overwrite its result. */
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.requestMutex.runExclusive(() => {
      if (this.isStopped) {
        throw new ApiError('unreachable');
      }
      return task();
    });
  }

  stop(): void {
    this.isStopped = true;
    this.cancelRetry?.();
  }

  private async runLoop(): Promise<void> {
    // Yield first, so that `loop` is assigned before a subscriber can call `run`.
    await Promise.resolve();
    try {
      const {network} = this.dependencies.adapters;
      while (this.isPassRequested && !this.isStopped && network.isOnline()) {
        this.isPassRequested = false;
        this.cancelRetry?.();
        this.store.setState({isSyncing: true});
        this.finishPass(await this.runPass());
      }
    } finally {
      this.loop = null;
      this.store.setState({isSyncing: false});
    }
  }

  /** Resolves to the first error of the pass, or to null. */
  private async runPass(): Promise<ServiceError | null> {
    const sendError = await this.captureError(this.sendOutbox());
    const pullError = await this.captureError(this.pullAll(sendError === null));
    // Entries that the pull queued or released are sent without another pull.
    return (
      sendError ?? pullError ?? (await this.captureError(this.sendOutbox()))
    );
  }

  private finishPass(error: ServiceError | null): void {
    this.failureCount = error ? this.failureCount + 1 : 0;
    this.store.setState({errorCode: error?.code ?? null});
    if (error && !this.isStopped) {
      const {scheduler, getRandom} = this.dependencies;
      const delayMs = getRetryDelayMs(
        this.failureCount,
        error instanceof ApiError ? error.retryAfterSeconds : null,
        getRandom(),
      );
      this.cancelRetry = scheduler.schedule(() => void this.run(), delayMs);
    }
  }

  private async captureError(
    step: Promise<void>,
  ): Promise<ServiceError | null> {
    try {
      await step;
      return null;
    } catch (error) {
      if (isServiceError(error)) {
        return error;
      }
      throw error;
    }
  }

  private hasSendableEntry(): boolean {
    return findSendableEntry(this.account.state.outbox) !== undefined;
  }

  private async sendOutbox(): Promise<void> {
    while (this.hasSendableEntry()) {
      await this.runExclusive(async () => {
        const entry = findSendableEntry(this.account.state.outbox);
        return entry && this.sender.send(entry);
      });
    }
  }

  private async pullAll(canSend: boolean): Promise<void> {
    const {puller} = this;
    await this.runExclusive(() => puller.pullBook());
    await this.runExclusive(() => puller.pullSettings());
    await this.runExclusive(() => puller.pullVisits());
    try {
      while (await this.runExclusive(() => puller.pullRecordPage())) {
        // A save during a long download is sent first; the next pass resumes at the cursor.
        if (canSend && this.isPassRequested && this.hasSendableEntry()) {
          return;
        }
      }
    } finally {
      // An empty commit publishes the pages that are stored but not yet listed.
      await this.account.commit(() => ({})).catch(ignoreServiceError);
    }
    await this.finishPull(canSend);
  }

  /** Queues what the pull showed the server to lack: the device's time zone and the seen flags of played unlocks. */
  private finishPull(isOutboxSent: boolean): Promise<void> {
    const {clock} = this.dependencies.adapters;
    return this.account.commit(state => {
      const outbox = [...state.outbox];
      const timezone = clock.getTimeZone();
      if (state.settings.timezone !== timezone) {
        const sequence = this.account.allocateSequence();
        outbox.push({kind: 'settings', sequence, changes: {timezone}});
      }
      const queuedIds = outbox.flatMap(entry =>
        entry.kind === 'seen' ? entry.achievementIds : [],
      );
      const achievementIds = state.playedIds.filter(id => {
        const unlock = state.unlocksById.get(id);
        return (
          unlock &&
          !unlock.seen &&
          !unlock.isProvisional &&
          id !== this.dependencies.getPresentedId() &&
          !queuedIds.includes(id)
        );
      });
      if (achievementIds.length > 0) {
        const sequence = this.account.allocateSequence();
        outbox.push({kind: 'seen', sequence, achievementIds});
      }
      const lastSyncedAt = isOutboxSent
        ? clock.getNow().toISOString()
        : state.lastSyncedAt;
      return {outbox, documents: {lastSyncedAt}};
    });
  }
}
