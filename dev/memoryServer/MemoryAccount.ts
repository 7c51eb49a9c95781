import {toLocalDate} from '../../src/domain/dates';
import {findNewUnlocks, summarizeActivity} from '../../src/domain/rules';
import {findDayRuns, getCurrentStreak} from '../../src/domain/streak';
import type {LocalDate, Unlock, Visit} from '../../src/domain/types';
import {ZonedDate} from '../fakes/ZonedDate';
import type {Schemas} from './apiTypes';
import type {RecordTable} from './RecordTable';

/** The instant of a write, and the date that counts as today for it. */
export interface WriteTime {
  instant: Date;
  today: LocalDate;
}

/** Everything that the server stores about one user. */
export class MemoryAccount {
  password: string | null = null;
  recoveryCode: string | null = null;
  lastManualCheckAt: Date | null = null;
  isDeleted = false;
  readonly visits: Visit[] = [];
  readonly unlocks: Unlock[] = [];
  readonly settings: Schemas['Settings'];

  constructor(
    readonly user: Omit<Schemas['User'], 'timezone'>,
    timezone: string,
    readonly records: RecordTable,
  ) {
    this.settings = {
      autoLocation: true,
      notifications: true,
      timezone,
      lastAutoCheckDate: null,
    };
  }

  getToday(now: Date): LocalDate {
    return toLocalDate(new ZonedDate(now, this.settings.timezone));
  }

  getBook(now: Date): Schemas['Book'] {
    const dates = this.records.listRecords().map(({date}) => date);
    return {
      unlocks: this.unlocks,
      streakDayCount: getCurrentStreak(findDayRuns(dates), this.getToday(now)),
      recordCount: dates.length,
    };
  }

  /** Stores and returns the unlocks that the write of `triggerId` earns. */
  evaluateRules(triggerId: string, {instant, today}: WriteTime): Unlock[] {
    const summary = summarizeActivity(this.records.listRecords(), this.visits);
    const unlockedIds = new Set(
      this.unlocks.map(unlock => unlock.achievementId),
    );
    const newUnlocks = findNewUnlocks(summary, unlockedIds, today).map(
      ({id, type}) => ({
        achievementId: id,
        unlockedAt: instant.toISOString(),
        triggerType: type,
        triggerId,
        seen: false,
      }),
    );
    this.unlocks.push(...newUnlocks);
    return newUnlocks;
  }
}
