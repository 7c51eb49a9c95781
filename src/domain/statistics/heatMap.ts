import {daysInWeek} from 'date-fns/constants';
import chunk from 'lodash-es/chunk';
import countBy from 'lodash-es/countBy';
import {countDaysBetween, getWeekday, listDates} from '../dates';
import type {LocalDate, RecordFields} from '../types';
import {filterByPeriod} from './history';

const MAX_HEAT_LEVEL = 4;

export interface HeatMapDay {
  date: LocalDate;
  recordCount: number;
  /** `recordCount` capped at `MAX_HEAT_LEVEL`, so a shade means the same in every year. */
  level: number;
}

export interface HeatMap {
  /** Seven cells a week, from Sunday. A cell outside the year is null. */
  weeks: (HeatMapDay | null)[][];
  /** For each month from January, the index in `weeks` of its first day. */
  monthStartWeekIndexes: number[];
}

export function buildHeatMap(
  records: readonly Pick<RecordFields, 'date'>[],
  year: number,
): HeatMap {
  const firstDate = `${year}-01-01`;
  const lastDate = `${year}-12-31`;
  const countsByDate = countBy(
    filterByPeriod(records, year, ({date}) => date),
    'date',
  );
  const dates = listDates(firstDate, lastDate);
  const days = dates.map(date => {
    const recordCount = countsByDate[date] ?? 0;
    return {date, recordCount, level: Math.min(recordCount, MAX_HEAT_LEVEL)};
  });
  const leadingCount = getWeekday(firstDate);
  const trailingCount = daysInWeek - 1 - getWeekday(lastDate);

  return {
    weeks: chunk(
      [
        ...Array<null>(leadingCount).fill(null),
        ...days,
        ...Array<null>(trailingCount).fill(null),
      ],
      daysInWeek,
    ),
    monthStartWeekIndexes: dates
      .filter(date => date.endsWith('-01'))
      .map(date =>
        Math.floor(
          (leadingCount + countDaysBetween(firstDate, date)) / daysInWeek,
        ),
      ),
  };
}
