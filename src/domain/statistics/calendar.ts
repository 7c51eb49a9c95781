import {daysInWeek} from 'date-fns/constants';
import groupBy from 'lodash-es/groupBy';
import {recordCategories} from '../catalog';
import {addCalendarDays, type LocalMonth} from '../dates';
import type {LocalDate, RecordCategoryId, RecordFields} from '../types';

export interface DayMarks {
  recordCount: number;
  /** Distinct, in catalog order. */
  categoryIds: RecordCategoryId[];
  joinsPreviousDay: boolean;
  joinsNextDay: boolean;
}

const MAX_MONTH_DAY_COUNT = 31;

/**
 * Returns the marks of each date with a record that a page of `month` can show,
 * including the adjacent months' days in its first and last week.
 */
export function buildCalendarMarks(
  records: readonly Pick<RecordFields, 'date' | 'categoryId'>[],
  month: LocalMonth,
): Record<LocalDate, DayMarks> {
  // A page shows at most 6 days of each adjacent month; the 7th decides their joins.
  const dateBeforePage = addCalendarDays(`${month}-01`, -daysInWeek);
  const dateAfterPage = addCalendarDays(
    `${month}-01`,
    MAX_MONTH_DAY_COUNT - 1 + daysInWeek,
  );
  const recordsByDate = groupBy(
    records.filter(({date}) => date >= dateBeforePage && date <= dateAfterPage),
    'date',
  );

  return Object.fromEntries(
    Object.entries(recordsByDate)
      .filter(([date]) => date !== dateBeforePage && date !== dateAfterPage)
      .map(([date, dayRecords]) => [
        date,
        {
          recordCount: dayRecords.length,
          categoryIds: recordCategories
            .map(({id}) => id)
            .filter(id => dayRecords.some(({categoryId}) => categoryId === id)),
          joinsPreviousDay: addCalendarDays(date, -1) in recordsByDate,
          joinsNextDay: addCalendarDays(date, 1) in recordsByDate,
        },
      ]),
  );
}
