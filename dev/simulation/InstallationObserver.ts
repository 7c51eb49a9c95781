import isMatch from 'lodash-es/isMatch';
import type {Account} from '../../src/services/account/Account';
import type {AccountState} from '../../src/services/account/accountState';
import type {World} from './World';

/** Checks every state that one installation shows, across its restarts, against the model. */
export class InstallationObserver {
  private readonly syncedIds = new Set<string>();
  private readonly removedIds = new Set<string>();
  private readonly confirmedUnlockIds = new Set<string>();
  private readonly playedIds = new Set<string>();

  constructor(
    readonly name: string,
    private readonly world: World,
  ) {}

  observeAccount({data, unlockQueue}: Account): void {
    this.checkState(data.state);
    data.store.subscribe((state, previous) => this.checkState(state, previous));
    unlockQueue.store.subscribe(({current}, previous) => {
      if (current && current !== previous.current) {
        this.checkOverlay(current.achievementId);
      }
    });
  }

  private checkState(state: AccountState, previous?: AccountState): void {
    if (state.records !== previous?.records) {
      this.checkTexts(state);
    }
    this.checkRemovals(state);
    this.checkConflicts(state);
    this.checkUnlocks(state);
    state.visits.forEach(({id}) => this.world.model.confirmedVisitIds.add(id));
  }

  private checkTexts({records}: AccountState): void {
    const titles = new Set<string>();
    for (const record of records) {
      const {title} = record;
      const fields = this.world.model.findSavedFields(title);
      this.world.checkInvariant(
        'noUnsavedText',
        !!fields && isMatch(record, fields),
        () =>
          `${this.name} shows ${JSON.stringify(record)}, saved as ${JSON.stringify(fields)}`,
      );
      // Between two pages, a device can hold both the new record and a stale copy of the old one.
      this.world.checkInvariant(
        'noDuplicate',
        !titles.has(title) || this.world.model.isSavedAsNew(title),
        () => `${this.name} shows ${title} twice`,
      );
      titles.add(title);
    }
  }

  private checkRemovals({download, records, syncQueue}: AccountState): void {
    if (!download.isComplete) {
      return;
    }
    for (const {id, title} of records.filter(
      record => record.syncState === 'synced',
    )) {
      this.world.checkInvariant(
        'noResurrection',
        !this.removedIds.has(id),
        () => `${this.name} shows ${title} (${id}) again after its removal`,
      );
      this.syncedIds.add(id);
    }
    const presentIds = new Set(
      [...records, ...syncQueue.map(item => item.record)].map(({id}) => id),
    );
    for (const id of this.syncedIds) {
      if (!presentIds.has(id)) {
        this.removedIds.add(id);
      }
    }
  }

  private checkConflicts({syncQueue}: AccountState): void {
    for (const item of syncQueue) {
      const {status, record} = item;
      // A late copy of a refused write is accepted once its date is no longer in the future.
      const isLateWrite =
        'theirs' in item && this.world.lateTitles.has(item.theirs.title);
      if (status !== 'pending' && status !== 'refused') {
        const isOwnVersion =
          item.status === 'editConflict' && item.theirs.title === record.title;
        this.world.checkInvariant(
          'noFalseConflict',
          !isOwnVersion &&
            (isLateWrite ||
              this.world.model.hasOtherWriter(record.id, this.name)),
          () =>
            `${this.name} shows ${status} for ${record.title} (${record.id}), which nobody else changed`,
        );
      }
    }
  }

  private checkUnlocks({unlocksById}: AccountState): void {
    const {confirmedUnlocks} = this.world.model;
    for (const id of this.confirmedUnlockIds) {
      this.world.checkInvariant(
        'unlocksKept',
        unlocksById.get(id)?.isProvisional === false,
        () => `${this.name} no longer shows ${id} as confirmed`,
      );
    }
    for (const {
      achievementId,
      isProvisional,
      unlockedAt,
    } of unlocksById.values()) {
      if (!isProvisional) {
        this.confirmedUnlockIds.add(achievementId);
        confirmedUnlocks.set(
          achievementId,
          confirmedUnlocks.get(achievementId) ?? unlockedAt,
        );
      }
    }
  }

  private checkOverlay(achievementId: string): void {
    this.world.logEvent(this.name, 'overlay', achievementId);
    this.world.checkInvariant(
      'overlayOnce',
      !this.playedIds.has(achievementId),
      () => `${this.name} plays ${achievementId} a second time`,
    );
    this.playedIds.add(achievementId);
  }
}
