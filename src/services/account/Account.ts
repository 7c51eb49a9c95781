import type {PlatformAdapters} from '../../platform/PlatformAdapters';
import type {AccountApi} from '../api/AccountApi';
import type {NotificationService} from '../device/NotificationService';
import {RecordService} from '../records/RecordService';
import {RegionCheckService} from '../regions/RegionCheckService';
import type {Scheduler} from '../Scheduler';
import {SyncService} from '../sync/SyncService';
import {UnlockQueueService} from '../unlocks/UnlockQueueService';
import type {AccountStore} from './AccountStore';
import {SettingsService} from './SettingsService';

export interface AccountDependencies {
  adapters: PlatformAdapters;
  notifications: NotificationService;
  scheduler: Scheduler;
  getRandom: () => number;
}

/** The services of one signed-in account, and the events that trigger them. */
export class Account {
  readonly sync: SyncService;
  readonly records: RecordService;
  readonly settings: SettingsService;
  readonly unlockQueue: UnlockQueueService;
  readonly regions: RegionCheckService;
  private subscriptions: (() => void)[] = [];

  constructor(
    readonly data: AccountStore,
    readonly api: AccountApi,
    private readonly dependencies: AccountDependencies,
  ) {
    const {adapters, notifications} = dependencies;
    this.sync = new SyncService(data, api, {
      ...dependencies,
      getPresentedId: () =>
        this.unlockQueue.store.getState().current?.achievementId,
    });
    this.records = new RecordService(data, this.sync, adapters);
    this.settings = new SettingsService(data, this.sync);
    this.unlockQueue = new UnlockQueueService(data, this.sync, notifications);
    this.regions = new RegionCheckService(data, api, this.sync, adapters);
  }

  start(): void {
    const {lifecycle, network} = this.dependencies.adapters;
    this.subscriptions = [
      lifecycle.subscribeToForeground(() => this.resume()),
      network.subscribe(isOnline => {
        if (isOnline) {
          void this.sync.run();
          void this.regions.resumeDeferredCheck();
        }
      }),
      this.data.store.subscribe((state, previous) => {
        void this.unlockQueue.refresh();
        if (state.confirmedSettings && !previous.confirmedSettings) {
          void this.regions.runDueCheck();
        }
      }),
      this.sync.store.subscribe((state, previous) => {
        // The server may have been unreachable while the device stayed online.
        if (previous.isSyncing && !state.isSyncing && !state.errorCode) {
          void this.regions.resumeDeferredCheck();
        }
      }),
    ];
    this.resume();
  }

  /** Cancels timers and subscriptions at once, and resolves when no write is running. */
  stop(): Promise<void> {
    this.subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
    this.sync.stop();
    return this.data.close();
  }

  private resume(): void {
    void this.unlockQueue.refresh();
    void this.sync.run();
    void this.regions.runDueCheck();
  }
}
