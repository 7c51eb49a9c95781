import orderBy from 'lodash-es/orderBy';
import {type Achievement, achievements} from '../catalog';
import {getYear, toLocalDate} from '../dates';
import type {LifeRecord, LocalDate, Unlock, Visit} from '../types';
import {filterByPeriod, type History, type Period} from './history';

export interface TimelineEntry {
  achievement: Achievement;
  unlock: Unlock;
  /** The trigger's own date, or the local unlock date when the trigger was deleted. */
  date: LocalDate;
  /** At most one of `record` and `visit` is set: a cumulative entry may have either. */
  record: LifeRecord | null;
  visit: Visit | null;
}

/**
 * Returns the unlocks dated in `period`, newest first. Unlocks made together keep
 * catalog order, and those of achievements that this version lacks are left out.
 */
export function buildTimeline(
  {records, visits, unlocks}: History,
  period: Period,
): TimelineEntry[] {
  const triggerIds = new Set(unlocks.map(({triggerId}) => triggerId));
  const triggerRecords = records.filter(({id}) => triggerIds.has(id));

  const entries = achievements.flatMap(achievement => {
    const unlock = unlocks.find(
      ({achievementId}) => achievementId === achievement.id,
    );
    if (!unlock) {
      return [];
    }
    const record = triggerRecords.find(({id}) => id === unlock.triggerId);
    const visit = visits.find(({id}) => id === unlock.triggerId);
    const date =
      record?.date ??
      visit?.firstVisitedOn ??
      toLocalDate(new Date(unlock.unlockedAt));
    return {
      achievement,
      unlock,
      date,
      record: record ?? null,
      visit: visit ?? null,
    };
  });

  return orderBy(
    filterByPeriod(entries, period, ({date}) => date),
    [({date}) => date, ({unlock}) => Date.parse(unlock.unlockedAt)],
    ['desc', 'desc'],
  );
}

/** Returns the years that have a record, a first visit or a timeline entry, newest first. */
export function listYearsWithData(history: History): number[] {
  const dates = new Set([
    ...history.records.map(({date}) => date),
    ...history.visits.map(({firstVisitedOn}) => firstVisitedOn),
    ...buildTimeline(history, 'all').map(({date}) => date),
  ]);
  const years = new Set([...dates].map(getYear));
  return [...years].sort((left, right) => right - left);
}
