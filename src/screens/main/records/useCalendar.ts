import {useMemo, useState} from 'react';
import {useToday} from '../../../context/useToday';
import {getMonth, type LocalMonth} from '../../../domain/dates';
import {buildCalendarMarks, type DayMarks} from '../../../domain/statistics';
import type {LocalDate} from '../../../domain/types';
import type {LocalRecord} from '../../../services/records/RecordIndex';

interface CalendarState {
  today: LocalDate;
  month: LocalMonth;
  selectedDate: LocalDate;
  marks: Record<LocalDate, DayMarks>;
  dayRecords: LocalRecord[];
  selectDate: (date: LocalDate) => void;
  selectMonth: (month: LocalMonth) => void;
}

/** The shown month is always that of the selected day, so "+" never uses a date that is out of sight. */
export function useCalendar(records: readonly LocalRecord[]): CalendarState {
  const today = useToday();
  // Null follows today across midnight.
  const [pastDate, setPastDate] = useState<LocalDate | null>(null);
  const selectedDate = pastDate !== null && pastDate < today ? pastDate : today;
  const month = getMonth(selectedDate);

  const marks = useMemo(
    () => buildCalendarMarks(records, month),
    [records, month],
  );
  const dayRecords = useMemo(
    () => records.filter(({date}) => date === selectedDate),
    [records, selectedDate],
  );

  const selectDate = (date: LocalDate): void =>
    setPastDate(date === today ? null : date);

  const selectMonth = (nextMonth: LocalMonth): void => {
    const latestRecord = records.find(({date}) => date.startsWith(nextMonth));
    selectDate(
      nextMonth === getMonth(today)
        ? today
        : (latestRecord?.date ?? `${nextMonth}-01`),
    );
  };

  return {
    today,
    month,
    selectedDate,
    marks,
    dayRecords,
    selectDate,
    selectMonth,
  };
}
