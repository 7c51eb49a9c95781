import {Mutex} from 'async-mutex';
import {createStore} from 'zustand/vanilla';
import type {AccountState, LocalUnlock} from '../account/accountState';
import type {AccountStore} from '../account/AccountStore';
import type {NotificationService} from '../device/NotificationService';
import {ignoreServiceError} from '../errors';
import type {SyncService} from '../sync/SyncService';

export interface UnlockQueueState {
  /** The unlock that the overlay shows, or null when the overlay is closed. */
  current: LocalUnlock | null;
  /** The zero-based index of `current` in its batch. */
  index: number;
  /** The size of the batch. It grows when another unlock arrives meanwhile. */
  totalCount: number;
}

const closedState: UnlockQueueState = {current: null, index: 0, totalCount: 0};

function listUnplayedUnlocks(state: AccountState): LocalUnlock[] {
  // Until the first pull of the settings, it is unknown whether notifications are on.
  if (!state.confirmedSettings) {
    return [];
  }
  return [...state.unlocksById.values()].filter(
    ({achievementId, seen}) =>
      !seen && !state.playedIds.includes(achievementId),
  );
}

/** Presents each unlock once per device: it is stored as played before it is shown. */
export class UnlockQueueService {
  readonly store = createStore<UnlockQueueState>(() => closedState);
  private readonly mutex = new Mutex();
  /** Unlocks that were presented before the notification permission was requested. */
  private unnotifiedIds: string[] = [];

  constructor(
    private readonly account: AccountStore,
    private readonly sync: SyncService,
    private readonly notifications: NotificationService,
  ) {}

  /** Opens the overlay for a waiting unlock, or updates the size of the open batch. */
  refresh(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const {current, index} = this.store.getState();
      const waitingCount = listUnplayedUnlocks(this.account.state).length;
      if (current) {
        this.store.setState({totalCount: index + 1 + waitingCount});
      } else if (waitingCount > 0) {
        await this.advance(0, [], false);
      }
    });
  }

  /** Marks `current` as seen and shows the next unlock. It never rejects, and ignores a second tap. */
  dismiss(): Promise<void> {
    return this.dismissCurrent(false);
  }

  /** Marks the rest of the batch as seen and closes the overlay. */
  dismissAll(): Promise<void> {
    return this.dismissCurrent(true);
  }

  /**
   * The overlay calls this whenever an animation ends or is skipped. The first call on a device
   * requests the notification permission, and a grant shows the notifications missed so far.
   */
  async finishAnimation(): Promise<void> {
    const {notifications} = this;
    if (
      notifications.isPermissionAsked ||
      !this.account.state.settings.notifications
    ) {
      return;
    }
    await notifications.requestPermission();
    await this.notify(this.unnotifiedIds.splice(0));
  }

  private dismissCurrent(isRestSkipped: boolean): Promise<void> {
    const dismissed = this.store.getState().current;
    return this.mutex.runExclusive(async () => {
      const {current, index} = this.store.getState();
      if (current && current === dismissed) {
        await this.advance(index + 1, [current.achievementId], isRestSkipped);
        void this.sync.run();
      }
    });
  }

  private async advance(
    index: number,
    dismissedIds: string[],
    isRestSkipped: boolean,
  ): Promise<void> {
    let waitingUnlocks: LocalUnlock[] = [];
    let playedIds: string[] = [];
    try {
      await this.account.commit(state => {
        waitingUnlocks = listUnplayedUnlocks(state);
        playedIds = waitingUnlocks
          .slice(0, isRestSkipped ? undefined : 1)
          .map(({achievementId}) => achievementId);
        const achievementIds = dismissedIds.concat(
          isRestSkipped ? playedIds : [],
        );
        const sequence = this.account.allocateSequence();
        return {
          documents: {playedIds: [...state.playedIds, ...playedIds]},
          outbox:
            achievementIds.length > 0
              ? [...state.outbox, {kind: 'seen', sequence, achievementIds}]
              : state.outbox,
        };
      });
    } catch (error) {
      // The next sync queues the missing seen flags, and the next refresh resumes the batch.
      this.store.setState(closedState);
      return ignoreServiceError(error);
    }
    const current = isRestSkipped ? undefined : waitingUnlocks[0];
    this.store.setState(
      current
        ? {current, index, totalCount: index + waitingUnlocks.length}
        : closedState,
    );
    void this.notify(playedIds);
  }

  private async notify(achievementIds: string[]): Promise<void> {
    if (!this.account.state.settings.notifications) {
      return;
    }
    for (const achievementId of achievementIds) {
      if (!(await this.notifications.showUnlock(achievementId))) {
        this.unnotifiedIds.push(achievementId);
      }
    }
  }
}
