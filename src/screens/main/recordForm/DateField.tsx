import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, ScrollView, StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {MonthCalendar} from '../../../components/calendar/MonthCalendar';
import {SelectField} from '../../../components/SelectField';
import {Sheet} from '../../../components/Sheet';
import {useToday} from '../../../context/useToday';
import {
  addCalendarDays,
  getMonth,
  type LocalMonth,
} from '../../../domain/dates';
import type {LocalDate} from '../../../domain/types';
import {useFormatter} from '../../../i18n/useFormatter';
import {spacing} from '../../../theme/metrics';
import {useDraftField, type DraftControl} from './useDraftField';

export function DateField({control}: {control: DraftControl}): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const today = useToday();
  const {label, value, error, onChange} = useDraftField(control, 'date');
  // The month that the sheet shows, or null while it is closed.
  const [month, setMonth] = useState<LocalMonth | null>(null);

  const namedDays = [
    {name: t('common.yesterday'), date: addCalendarDays(today, -1)},
    {name: t('common.today'), date: today},
  ];
  const dayName = namedDays.find(({date}) => date === value)?.name;

  function selectDate(date: LocalDate): void {
    onChange(date);
    setMonth(null);
  }

  return (
    <>
      <SelectField
        label={label}
        error={error}
        valueText={
          dayName
            ? `${dayName}, ${formatDate(value, 'dayOfYear')}`
            : formatDate(value)
        }
        onPress={() => {
          Keyboard.dismiss();
          setMonth(getMonth(value));
        }}
      />
      {month !== null && (
        <Sheet title={label} onClose={() => setMonth(null)}>
          <ScrollView bounces={false} contentContainerStyle={styles.calendar}>
            <MonthCalendar
              month={month}
              today={today}
              selectedDate={value}
              onMonthChange={setMonth}
              onSelectDate={selectDate}
            />
          </ScrollView>
          <View style={styles.shortcutRow}>
            {namedDays.map(({name, date}) => (
              <Button
                key={date}
                size="small"
                variant="secondary"
                label={name}
                onPress={() => selectDate(date)}
                style={styles.shortcut}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The height of a six-week month, so that the arrows stay in place from month to month.
  calendar: {minHeight: 344},
  shortcutRow: {flexDirection: 'row', gap: spacing.sm},
  shortcut: {flex: 1},
});
