import {addMonths} from 'date-fns/addMonths';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {
  getMonth,
  MIN_RECORD_DATE,
  parseLocalDate,
  toLocalDate,
  type LocalMonth,
} from '../../domain/dates';
import type {LocalDate} from '../../domain/types';
import {useFormatter} from '../../i18n/useFormatter';
import {spacing} from '../../theme/metrics';
import {AppText} from '../AppText';
import {FlatPressable} from '../FlatPressable';
import {Icon} from '../Icon';
import {IconButton} from '../IconButton';

interface MonthHeaderProps {
  month: LocalMonth;
  today: LocalDate;
  isChoosingMonth: boolean;
  onToggleChooser: () => void;
  onMonthChange: (month: LocalMonth) => void;
}

export function MonthHeader({
  month,
  today,
  isChoosingMonth,
  onToggleChooser,
  onMonthChange,
}: MonthHeaderProps): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const title = formatDate(month, 'month');

  function shiftMonth(monthCount: number): void {
    const date = toLocalDate(addMonths(parseLocalDate(month), monthCount));
    onMonthChange(getMonth(date));
    AccessibilityInfo.announceForAccessibility(formatDate(date, 'month'));
  }

  return (
    <View style={styles.row}>
      {!isChoosingMonth && (
        <IconButton
          icon="back"
          label={t('recordForm.calendar.previousMonth')}
          isDisabled={month <= getMonth(MIN_RECORD_DATE)}
          onPress={() => shiftMonth(-1)}
        />
      )}
      <FlatPressable
        aria-label={t('recordForm.calendar.chooseMonth', {month: title})}
        aria-expanded={isChoosingMonth}
        onPress={onToggleChooser}
        style={styles.titleButton}>
        <AppText
          variant="heading"
          color="accent"
          isCentered
          style={styles.title}>
          {title}
        </AppText>
        <Icon name={isChoosingMonth ? 'up' : 'down'} color="accent" size={12} />
      </FlatPressable>
      {!isChoosingMonth && (
        <IconButton
          icon="forward"
          label={t('recordForm.calendar.nextMonth')}
          isDisabled={month >= getMonth(today)}
          onPress={() => shiftMonth(1)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  titleButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  title: {flexShrink: 1},
});
