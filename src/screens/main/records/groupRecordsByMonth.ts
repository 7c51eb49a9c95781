import {getMonth, type LocalMonth} from '../../../domain/dates';
import type {RecordFields} from '../../../domain/types';

export interface MonthGroup<Item> {
  month: LocalMonth;
  records: Item[];
}

/** `records` must be sorted by date. The groups and their records keep that order. */
export function groupRecordsByMonth<Item extends Pick<RecordFields, 'date'>>(
  records: readonly Item[],
): MonthGroup<Item>[] {
  const groups: MonthGroup<Item>[] = [];
  let group: MonthGroup<Item> | undefined;
  for (const record of records) {
    if (!group || !record.date.startsWith(group.month)) {
      group = {month: getMonth(record.date), records: []};
      groups.push(group);
    }
    group.records.push(record);
  }
  return groups;
}
