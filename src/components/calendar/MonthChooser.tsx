import chunk from 'lodash-es/chunk';
import range from 'lodash-es/range';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  getMonth,
  getYear,
  MIN_RECORD_DATE,
  type LocalMonth,
} from '../../domain/dates';
import type {LocalDate} from '../../domain/types';
import {useFormatter} from '../../i18n/useFormatter';
import {spacing} from '../../theme/metrics';
import {useColors} from '../../theme/themes';
import {AppText} from '../AppText';
import {Divider} from '../Divider';
import {FlatPressable} from '../FlatPressable';
import {IconButton} from '../IconButton';
import {PixelFrame} from '../PixelFrame';

interface MonthChooserProps {
  month: LocalMonth;
  today: LocalDate;
  onChoose: (month: LocalMonth) => void;
}

interface GridOption {
  label: string;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

const YEARS_PER_PAGE = 12;
const COLUMN_COUNT = 4;
const MIN_YEAR = getYear(MIN_RECORD_DATE);

/** A page of years above the months of the chosen year. The last page ends with this year. */
export function MonthChooser({
  month,
  today,
  onChoose,
}: MonthChooserProps): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const currentYear = getYear(today);
  const [chosenYear, setChosenYear] = useState(getYear(month));

  const pageIndex = Math.trunc((currentYear - chosenYear) / YEARS_PER_PAGE);
  const lastYear = currentYear - pageIndex * YEARS_PER_PAGE;
  const firstYear = lastYear - YEARS_PER_PAGE + 1;

  const yearOptions = range(firstYear, lastYear + 1).map(year => ({
    label: String(year),
    isSelected: year === chosenYear,
    isDisabled: year < MIN_YEAR,
    onPress: () => setChosenYear(year),
  }));
  const monthOptions = range(1, 13)
    .map(number => `${chosenYear}-${String(number).padStart(2, '0')}`)
    .map(optionMonth => ({
      label: formatDate(optionMonth, 'monthOfYear'),
      isSelected: optionMonth === month,
      isDisabled: optionMonth > getMonth(today),
      onPress: () => onChoose(optionMonth),
    }));

  return (
    <View style={styles.chooser}>
      <View style={styles.row}>
        <IconButton
          icon="back"
          label={t('recordForm.calendar.earlierYears')}
          isDisabled={firstYear <= MIN_YEAR}
          onPress={() => setChosenYear(firstYear - 1)}
        />
        <OptionGrid
          label={t('recordForm.calendar.year')}
          options={yearOptions}
        />
        <IconButton
          icon="forward"
          label={t('recordForm.calendar.laterYears')}
          isDisabled={lastYear >= currentYear}
          onPress={() => setChosenYear(lastYear + 1)}
        />
      </View>
      <Divider />
      <View style={styles.row}>
        <OptionGrid
          label={t('recordForm.calendar.month')}
          options={monthOptions}
        />
      </View>
    </View>
  );
}

function OptionGrid({
  label,
  options,
}: {
  label: string;
  options: GridOption[];
}): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {chunk(options, COLUMN_COUNT).map((rowOptions, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {rowOptions.map(option => (
            <GridCell key={option.label} {...option} />
          ))}
        </View>
      ))}
    </View>
  );
}

function GridCell({
  label,
  isSelected,
  isDisabled,
  onPress,
}: GridOption): ReactElement {
  const colors = useColors();
  return (
    <FlatPressable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.cell, isDisabled && styles.disabled]}>
      {isSelected && (
        <PixelFrame
          borderColor={colors.primaryEdge}
          fillColor={colors.primary}
          style={StyleSheet.absoluteFill}
        />
      )}
      <AppText
        variant={isDisabled ? 'tag' : 'label'}
        color={isSelected ? 'textOnFill' : 'text'}
        maxFontSizeMultiplier={1.25}>
        {label}
      </AppText>
    </FlatPressable>
  );
}

const styles = StyleSheet.create({
  chooser: {gap: spacing.xs},
  row: {flexDirection: 'row', alignItems: 'center'},
  grid: {flex: 1},
  cell: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  disabled: {opacity: 0.4},
});
