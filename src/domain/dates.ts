import {millisecondsInDay} from 'date-fns/constants';
import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';
import type {LocalDate} from './types';

/** A calendar month as `YYYY-MM`. */
export type LocalMonth = string;

/**
 * Calendar days since 1970-01-01. Consecutive dates differ by exactly 1 in every
 * time zone, including across a clock change or a date that a zone skipped.
 */
export type DayNumber = number;

export const MIN_RECORD_DATE: LocalDate = '1900-01-01';

/** Returns the date of `instant` in the device's time zone. */
export function toLocalDate(instant: Date): LocalDate {
  return formatISO(instant, {representation: 'date'});
}

/** Returns the start of `date` in the device's time zone, for display formatting. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

/** Returns `instant` with the device's UTC offset, so its date part is the local date. */
export function formatWrittenAt(instant: Date): string {
  return formatISO(instant);
}

export function toDayNumber(date: LocalDate): DayNumber {
  // ECMAScript parses a date-only ISO string as UTC midnight.
  return Date.parse(date) / millisecondsInDay;
}

export function fromDayNumber(dayNumber: DayNumber): LocalDate {
  return new Date(dayNumber * millisecondsInDay).toISOString().slice(0, 10);
}

/** Checks the `YYYY-MM-DD` format and that the day exists in that month. */
export function isLocalDate(text: string): boolean {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(text)) {
    return false;
  }
  const dayNumber = toDayNumber(text);
  return !Number.isNaN(dayNumber) && fromDayNumber(dayNumber) === text;
}

export function addCalendarDays(date: LocalDate, dayCount: number): LocalDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Returns a negative count when `laterDate` precedes `earlierDate`. */
export function countDaysBetween(
  earlierDate: LocalDate,
  laterDate: LocalDate,
): number {
  return toDayNumber(laterDate) - toDayNumber(earlierDate);
}

/** Returns every date from `firstDate` through `lastDate`. */
export function listDates(
  firstDate: LocalDate,
  lastDate: LocalDate,
): LocalDate[] {
  const firstDay = toDayNumber(firstDate);
  return Array.from(
    {length: countDaysBetween(firstDate, lastDate) + 1},
    (_, index) => fromDayNumber(firstDay + index),
  );
}

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

export function getMonth(date: LocalDate): LocalMonth {
  return date.slice(0, 7);
}

/** Returns 0 for January through 11 for December. */
export function getMonthIndex(date: LocalDate): number {
  return Number(date.slice(5, 7)) - 1;
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay();
}
