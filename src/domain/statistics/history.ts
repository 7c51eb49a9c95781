import {getYear} from '../dates';
import type {LifeRecord, LocalDate, Unlock, Visit} from '../types';

export interface History {
  records: readonly LifeRecord[];
  visits: readonly Visit[];
  unlocks: readonly Unlock[];
}

/** A calendar year, or all time. */
export type Period = number | 'all';

export function isInPeriod(date: LocalDate, period: Period): boolean {
  return period === 'all' || getYear(date) === period;
}
