import {useMemo, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Calendar} from 'react-native-calendars';
import type {LocalMonth} from '../../domain/dates';
import {CalendarDay, DayContext, type DayContextValue} from './CalendarDay';
import {MonthChooser} from './MonthChooser';
import {MonthHeader} from './MonthHeader';
import {WeekdayRow} from './WeekdayRow';

interface MonthCalendarProps extends DayContextValue {
  onMonthChange: (month: LocalMonth) => void;
}

const calendarTheme = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 1,
};
const calendarStyle = {paddingLeft: 0, paddingRight: 0};

/** One month of days from 1900 through `today`. Its title opens a year and month chooser in place. */
export function MonthCalendar({
  month,
  today,
  selectedDate,
  marks,
  onSelectDate,
  onMonthChange,
}: MonthCalendarProps): ReactElement {
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);
  const dayContext = useMemo(
    () => ({month, today, selectedDate, marks, onSelectDate}),
    [month, today, selectedDate, marks, onSelectDate],
  );
  return (
    <View>
      <MonthHeader
        month={month}
        today={today}
        isChoosingMonth={isChoosingMonth}
        onToggleChooser={() => setIsChoosingMonth(!isChoosingMonth)}
        onMonthChange={onMonthChange}
      />
      {isChoosingMonth ? (
        <MonthChooser
          month={month}
          today={today}
          onChoose={chosenMonth => {
            onMonthChange(chosenMonth);
            setIsChoosingMonth(false);
          }}
        />
      ) : (
        <DayContext value={dayContext}>
          {/* Remounted for each month, because Calendar announces a month change in English only. */}
          <Calendar
            key={month}
            current={`${month}-01`}
            customHeader={WeekdayRow}
            dayComponent={CalendarDay}
            theme={calendarTheme}
            style={calendarStyle}
          />
        </DayContext>
      )}
    </View>
  );
}
