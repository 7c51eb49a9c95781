import {createContext, use, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {DateData} from 'react-native-calendars';
import {
  addCalendarDays,
  getMonth,
  getWeekday,
  MIN_RECORD_DATE,
  type LocalMonth,
} from '../../domain/dates';
import type {DayMarks} from '../../domain/statistics';
import type {LocalDate} from '../../domain/types';
import {useFormatter} from '../../i18n/useFormatter';
import {pixelUnit, spacing} from '../../theme/metrics';
import {useColors} from '../../theme/themes';
import {AppText} from '../AppText';
import {FlatPressable} from '../FlatPressable';
import {PixelFrame} from '../PixelFrame';

export interface DayContextValue {
  month: LocalMonth;
  today: LocalDate;
  selectedDate: LocalDate | null;
  /** The result of `buildCalendarMarks` for `month`. With marks, the weeks after today's are left out. */
  marks?: Record<LocalDate, DayMarks>;
  /** `date` can belong to an adjacent month. */
  onSelectDate: (date: LocalDate) => void;
}

// Calendar passes its day component no custom props.
export const DayContext = createContext<DayContextValue | null>(null);

export function CalendarDay({
  date: dateData,
}: {
  date?: DateData;
}): ReactElement | null {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const colors = useColors();
  const {month, today, selectedDate, marks, onSelectDate} = use(DayContext)!;
  const {dateString: date, day} = dateData!;

  if (marks && addCalendarDays(date, -getWeekday(date)) > today) {
    return null;
  }

  const dayMarks = marks?.[date];
  const isSelected = date === selectedDate;
  const isToday = date === today;
  const isDisabled = !isSelected && (date > today || date < MIN_RECORD_DATE);
  const isMuted = isDisabled || getMonth(date) !== month;
  const isInStreak = dayMarks?.joinsPreviousDay || dayMarks?.joinsNextDay;
  const unselectedColor = isMuted ? 'textSecondary' : 'text';
  const label = [
    isToday && t('common.today'),
    formatDate(date, 'dayWithWeekday'),
    dayMarks && t('common.recordCount', {count: dayMarks.recordCount}),
    isSelected && t('recordForm.calendar.selected'),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <FlatPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onSelectDate(date)}
      style={[styles.day, isDisabled && styles.disabled]}>
      {isInStreak && (
        <View
          style={[
            styles.streak,
            {backgroundColor: colors.accentSurface},
            !dayMarks.joinsPreviousDay && styles.streakStart,
            !dayMarks.joinsNextDay && styles.streakEnd,
          ]}
        />
      )}
      {(isSelected || isToday) && (
        <PixelFrame
          borderColor={isSelected ? colors.primaryEdge : colors.accent}
          fillColor={isSelected ? colors.primary : colors.card}
          style={StyleSheet.absoluteFill}
        />
      )}
      <AppText
        variant={isMuted && !isSelected ? 'tag' : 'label'}
        color={isSelected ? 'textOnFill' : unselectedColor}>
        {day}
      </AppText>
      {marks && (
        <View style={styles.markRow}>
          {dayMarks?.categoryIds.map(categoryId => (
            <View
              key={categoryId}
              style={[
                styles.mark,
                {
                  backgroundColor:
                    colors[isSelected ? 'textOnFill' : categoryId],
                },
              ]}
            />
          ))}
        </View>
      )}
    </FlatPressable>
  );
}

const markSize = 6;

const styles = StyleSheet.create({
  day: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    gap: pixelUnit,
    // Seven days share the width, which leaves less than minTouchSize on a small phone.
    minWidth: 0,
  },
  disabled: {opacity: 0.5},
  streak: {position: 'absolute', inset: 0},
  streakStart: {marginLeft: pixelUnit},
  streakEnd: {marginRight: pixelUnit},
  markRow: {
    flexDirection: 'row',
    gap: 1,
    height: markSize,
    maxWidth: '100%',
    paddingHorizontal: spacing.xs,
  },
  mark: {width: markSize, flexShrink: 1},
});
