import {ThemeProvider} from '@rneui/themed';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {MonthCalendar} from '../../../src/components/calendar/MonthCalendar';
import {buildCalendarMarks} from '../../../src/domain/statistics';
import type {Language} from '../../../src/domain/types';
import {createI18n} from '../../../src/i18n/createI18n';
import {themes} from '../../../src/theme/themes';

const records = [
  {date: '2027-01-04', categoryId: 'exercise'},
  {date: '2027-01-04', categoryId: 'travel'},
] as const;

function renderCalendar(initialMonth = '2027-01', language: Language = 'en') {
  const onSelectDate = jest.fn();
  function ControlledCalendar() {
    const [month, setMonth] = useState(initialMonth);
    return (
      <MonthCalendar
        month={month}
        today="2027-01-10"
        selectedDate="2027-01-08"
        marks={buildCalendarMarks(records, month)}
        onMonthChange={setMonth}
        onSelectDate={onSelectDate}
      />
    );
  }
  render(
    <I18nextProvider i18n={createI18n(language)}>
      <ThemeProvider theme={themes.light}>
        <ControlledCalendar />
      </ThemeProvider>
    </I18nextProvider>,
  );
  return onSelectDate;
}

const getButton = (name: string | RegExp) => screen.getByRole('button', {name});
const getOption = (name: string) => screen.getByRole('radio', {name});

it.each([
  ['en', 'Today, Sun 10 Jan 2027'],
  ['en', 'Fri 8 Jan 2027, selected'],
  ['en', 'Mon 4 Jan 2027, 2 records'],
  ['ko', '2027년 1월 4일 (월), 기록 2개'],
] as const)('labels a day in %s as "%s"', (language, label) => {
  renderCalendar('2027-01', language);

  expect(getButton(label)).toBeEnabled();
});

it('disables future days and the next month', () => {
  renderCalendar();

  expect(getButton('Mon 11 Jan 2027')).toBeDisabled();
  expect(getButton('Next month')).toBeDisabled();
});

it('leaves out the weeks after the current one', () => {
  renderCalendar();

  expect(getButton('Sat 16 Jan 2027')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Sun 17 Jan 2027')).toBeNull();
});

it('disables the days and the month before 1900', () => {
  renderCalendar('1900-01');

  expect(getButton('Sun 31 Dec 1899')).toBeDisabled();
  expect(getButton('Previous month')).toBeDisabled();
});

it('steps back across the start of a year', () => {
  renderCalendar();

  fireEvent.press(getButton('Previous month'));

  expect(screen.getByText('December 2026')).toBeOnTheScreen();
});

it('selects a day after a jump to an earlier page of years', () => {
  const onSelectDate = renderCalendar();
  fireEvent.press(getButton(/^January 2027/));

  fireEvent.press(getButton('Earlier years'));
  fireEvent.press(getOption('2012'));
  fireEvent.press(getOption('Feb'));
  fireEvent.press(getButton('Wed 29 Feb 2012'));

  expect(onSelectDate.mock.calls).toEqual([['2012-02-29']]);
});

it('disables future months in the chooser', () => {
  renderCalendar();

  fireEvent.press(getButton(/^January 2027/));

  expect(getOption('Feb')).toBeDisabled();
});

it('disables the years before 1900 in the chooser', () => {
  renderCalendar('1900-01');

  fireEvent.press(getButton(/^January 1900/));

  expect(getOption('1899')).toBeDisabled();
  expect(getButton('Earlier years')).toBeDisabled();
});
