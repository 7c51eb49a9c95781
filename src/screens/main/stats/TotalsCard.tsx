import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import type {Period, Statistics} from '../../../domain/statistics';
import {useFormatter} from '../../../i18n/useFormatter';
import {spacing} from '../../../theme/metrics';

const MIN_WIDTH_FOR_LARGE_BADGES = 360;
const MAX_LARGE_VALUE_LENGTH = 6;

interface TotalsCardProps {
  statistics: Statistics;
  period: Period;
}

export function TotalsCard({
  statistics,
  period,
}: TotalsCardProps): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();
  const {width, fontScale} = useWindowDimensions();
  const badgeSize = width / fontScale >= MIN_WIDTH_FOR_LARGE_BADGES ? 48 : 24;
  const {exerciseDistanceKm} = statistics;
  const totals = [
    ['records', 'first_record', statistics.recordCount],
    ['activeDays', 'streak_365', statistics.activeDayCount],
    ['currentStreak', 'streak_30', statistics.currentStreakDayCount],
    [
      period === 'all' ? 'bestStreak' : 'bestStreakInYear',
      'streak_100',
      statistics.bestStreakDayCount,
    ],
    [
      'exerciseDistance',
      'exercise_10km',
      Number(exerciseDistanceKm.toFixed(exerciseDistanceKm < 1000 ? 1 : 0)),
    ],
    [
      period === 'all' ? 'districts' : 'newDistricts',
      'districts_1',
      statistics.districtCount,
    ],
  ] as const;

  return (
    <Card style={styles.grid}>
      {totals.map(([name, badgeAsset, value]) => {
        const label = t(`stats.totals.${name}`, {year: period});
        const valueText = formatNumber(value);
        return (
          <View
            key={name}
            accessible
            role="group"
            aria-label={`${label}: ${valueText}`}
            style={styles.total}>
            <Badge badgeAsset={badgeAsset} size={badgeSize} />
            <View style={styles.textColumn}>
              <AppText
                variant={
                  valueText.length > MAX_LARGE_VALUE_LENGTH
                    ? 'heading'
                    : 'title'
                }
                maxFontSizeMultiplier={1}>
                {valueText}
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {label}
              </AppText>
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 0,
    rowGap: spacing.lg,
  },
  total: {width: '50%', flexDirection: 'row', alignItems: 'center', gap: 10},
  textColumn: {flex: 1},
});
