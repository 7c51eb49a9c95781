import countBy from 'lodash-es/countBy';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {useToday} from '../../../context/useToday';
import {getMonthIndex, getYear} from '../../../domain/dates';
import {buildHeatMap, type History} from '../../../domain/statistics';
import {spacing} from '../../../theme/metrics';
import {useColors} from '../../../theme/themes';
import {heatColors} from './heatColors';
import {HeatMapGrid} from './HeatMapGrid';
import {useMonthNames} from './useMonthNames';

interface HeatMapCardProps {
  records: History['records'];
  /** The years to step through, newest first. */
  years: readonly number[];
}

export function HeatMapCard({records, years}: HeatMapCardProps): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const today = useToday();
  const monthNames = useMonthNames();
  const [chosenYear, setChosenYear] = useState<number>();
  const index = Math.max(
    0,
    years.findIndex(year => year === chosenYear),
  );
  const year = years[index] ?? getYear(today);
  const heatMap = useMemo(() => buildHeatMap(records, year), [records, year]);

  const activeDays = heatMap.weeks
    .flat()
    .flatMap(day => (day?.recordCount ? [day] : []));
  const months = Object.entries(
    countBy(activeDays, ({date}) => getMonthIndex(date)),
  )
    .map(
      ([monthIndex, count]) =>
        `${monthNames[Number(monthIndex)]}: ${t('common.dayCount', {count})}`,
    )
    .join(', ');

  const yearStepper = years.length > 1 && (
    <View style={styles.stepper}>
      <IconButton
        icon="back"
        label={t('stats.heatMap.previousYear')}
        isDisabled={index === years.length - 1}
        onPress={() => setChosenYear(years[index + 1])}
      />
      <AppText variant="label" color="accent">
        {String(year)}
      </AppText>
      <IconButton
        icon="forward"
        label={t('stats.heatMap.nextYear')}
        isDisabled={index === 0}
        onPress={() => setChosenYear(years[index - 1])}
      />
    </View>
  );

  return (
    <Card title={t('stats.heatMap.title')} accessory={yearStepper}>
      <View
        accessible
        role="img"
        aria-label={t('stats.heatMap.description', {year, months})}>
        <HeatMapGrid heatMap={heatMap} />
      </View>
      <View aria-hidden style={styles.legend}>
        <AppText variant="tag" color="textSecondary">
          {t('stats.heatMap.less')}
        </AppText>
        {heatColors.map(color => (
          <View
            key={color}
            style={[styles.swatch, {backgroundColor: colors[color]}]}
          />
        ))}
        <AppText variant="tag" color="textSecondary">
          {t('stats.heatMap.more')}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -10,
    marginRight: -spacing.md,
  },
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  swatch: {width: 10, height: 10},
});
