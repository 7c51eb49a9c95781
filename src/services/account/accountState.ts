import {findAchievement} from '../../domain/catalog';
import type {ActivitySummary} from '../../domain/rules';
import {getCurrentStreak} from '../../domain/streak';
import type {LocalDate, Unlock} from '../../domain/types';
import type {Outbox} from '../outbox/OutboxEntry';
import type {SyncQueueItem} from '../outbox/syncQueueItems';
import type {LocalRecord} from '../records/RecordIndex';
import type {AccountSettings} from '../schemas';
import type {AccountDocuments} from './accountDocuments';

export interface LocalUnlock extends Unlock {
  /** True while only this device's rule engine has granted it. */
  isProvisional: boolean;
}

export interface UnlockView {
  /** Confirmed unlocks in the server's order, then provisional ones. */
  unlocksById: ReadonlyMap<string, LocalUnlock>;
  unlockedIds: ReadonlySet<string>;
}

export interface AccountState extends AccountDocuments, UnlockView {
  outbox: Outbox;
  /** Stored outbox entries that failed validation. They are kept but cannot be sent. */
  unreadableWriteCount: number;
  confirmedRecordCount: number;
  /** Newest first. */
  records: readonly LocalRecord[];
  summary: ActivitySummary;
  /** Oldest write first. */
  syncQueue: readonly SyncQueueItem[];
  /** `confirmedSettings` with the outbox applied on top. */
  settings: AccountSettings;
}

export const defaultSettings: AccountSettings = {
  autoLocation: true,
  notifications: true,
  timezone: 'Asia/Seoul',
  lastAutoCheckDate: null,
};

export function deriveUnlockView({
  book,
  provisionalUnlocks,
}: AccountDocuments): UnlockView {
  const unlocksById = new Map<string, LocalUnlock>();
  const addUnlock = (unlock: Unlock, isProvisional: boolean): void => {
    const {achievementId} = unlock;
    // A newer server may know achievements that this build does not.
    if (findAchievement(achievementId) && !unlocksById.has(achievementId)) {
      unlocksById.set(achievementId, {...unlock, isProvisional});
    }
  };
  book?.unlocks.forEach(unlock => addUnlock(unlock, false));
  provisionalUnlocks.forEach(({unlock}) => addUnlock(unlock, true));
  return {unlocksById, unlockedIds: new Set(unlocksById.keys())};
}

export function deriveSettings(
  {confirmedSettings}: AccountDocuments,
  outbox: Outbox,
): AccountSettings {
  return outbox.reduce(
    (settings, entry) =>
      entry.kind === 'settings' ? {...settings, ...entry.changes} : settings,
    confirmedSettings ?? defaultSettings,
  );
}

/** Returns the current streak. Until every record is downloaded, the server's count of today is a lower bound. */
export function getStreakDayCount(
  {book, download, summary}: AccountState,
  today: LocalDate,
): number {
  const localDayCount = getCurrentStreak(summary.dayRuns, today);
  return !download.isComplete && book?.pulledOn === today
    ? Math.max(localDayCount, book.streakDayCount)
    : localDayCount;
}

/** Returns the number of records whose latest change a sign-out would lose. */
export function getUnsentRecordCount(state: AccountState): number {
  return state.syncQueue.length + state.unreadableWriteCount;
}
