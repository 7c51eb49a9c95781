import {useNavigation} from '@react-navigation/native';
import {memo, useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../../components/AppText';
import {MonthCalendar} from '../../../components/calendar/MonthCalendar';
import {Card} from '../../../components/Card';
import {FloatingAddButton} from '../../../components/FloatingAddButton';
import {TextButton} from '../../../components/TextButton';
import {useFirstDownload} from '../../../context/useFirstDownload';
import {getMonth} from '../../../domain/dates';
import {describeDate} from '../../../i18n/describeRecord';
import {useFormatter} from '../../../i18n/useFormatter';
import type {LocalRecord} from '../../../services/records/RecordIndex';
import {spacing} from '../../../theme/metrics';
import {RecordList} from './RecordList';
import {useCalendar} from './useCalendar';

export const CalendarView = memo(function CalendarView({
  records,
}: {
  records: readonly LocalRecord[];
}): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const {
    today,
    month,
    selectedDate,
    marks,
    dayRecords,
    selectDate,
    selectMonth,
  } = useCalendar(records);
  const sections = useMemo(
    () => [{key: selectedDate, data: dayRecords}],
    [selectedDate, dayRecords],
  );

  const calendar = (
    <Card style={styles.calendarCard}>
      <MonthCalendar
        month={month}
        today={today}
        selectedDate={selectedDate}
        marks={marks}
        onSelectDate={selectDate}
        onMonthChange={selectMonth}
      />
      {month !== getMonth(today) && (
        <TextButton
          label={t('records.calendar.backToToday')}
          onPress={() => selectDate(today)}
        />
      )}
    </Card>
  );

  return (
    <>
      <RecordList
        sections={sections}
        formatSectionTitle={date =>
          describeDate(date, today, t, formatter, 'dayWithWeekday')
        }
        header={calendar}
        emptyContent={<EmptyDay isToday={selectedDate === today} />}
      />
      <FloatingAddButton
        label={t('records.addOnDate', {
          date: formatter.formatDate(selectedDate),
        })}
        onPress={() =>
          navigation.navigate('NewRecord', {
            initialFields: {date: selectedDate},
          })
        }
      />
    </>
  );
});

function EmptyDay({isToday}: {isToday: boolean}): ReactElement {
  const {t} = useTranslation();
  const isDownloading = useFirstDownload() !== null;
  const emptyKey = isToday ? 'emptyToday' : 'emptyDay';
  return (
    <Card style={styles.emptyCard}>
      <AppText color="textSecondary">
        {t(`records.calendar.${isDownloading ? 'notDownloaded' : emptyKey}`)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  calendarCard: {
    gap: 0,
    margin: spacing.md,
    marginBottom: spacing.xs,
    padding: spacing.sm,
  },
  emptyCard: {marginHorizontal: spacing.md},
});
