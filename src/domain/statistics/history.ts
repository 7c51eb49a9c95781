import type {LifeRecord, LocalDate, Unlock, Visit} from '../types';

export interface History {
  records: readonly LifeRecord[];
  visits: readonly Visit[];
  unlocks: readonly Unlock[];
}

/** A calendar year, or all time. */
export type Period = number | 'all';

export function filterByPeriod<Item>(
  items: readonly Item[],
  period: Period,
  getDate: (item: Item) => LocalDate,
): Item[] {
  const prefix = period === 'all' ? '' : String(period);
  return items.filter(item => getDate(item).startsWith(prefix));
}
