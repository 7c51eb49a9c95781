import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import type {Statistics} from '../../../domain/statistics';
import {CategoryLegend} from './CategoryLegend';
import {ChartFrame} from './ChartFrame';
import {useMonthNames} from './useMonthNames';

interface ChartCardProps {
  statistics: Statistics;
}

export function MonthlyChartCard({statistics}: ChartCardProps): ReactElement {
  const {t} = useTranslation();
  const monthNames = useMonthNames();
  const {recordCount, categoryCounts, monthlyCounts, yearlyCounts} = statistics;
  const bars = useMemo(
    () =>
      monthlyCounts.map((counts, index) => ({
        name: monthNames[index]!,
        axisLabel: String(index + 1),
        counts,
      })),
    [monthlyCounts, monthNames],
  );
  return (
    <Card title={t('stats.charts.byMonth')}>
      {recordCount === 0 ? (
        <AppText color="textSecondary">{t('stats.charts.empty')}</AppText>
      ) : (
        <>
          {yearlyCounts.length > 1 && (
            <AppText variant="caption" color="textSecondary">
              {t('stats.charts.allYears')}
            </AppText>
          )}
          <ChartFrame bars={bars} />
          <CategoryLegend counts={categoryCounts} />
        </>
      )}
    </Card>
  );
}

export function YearlyChartCard({
  statistics: {yearlyCounts},
}: ChartCardProps): ReactElement {
  const {t} = useTranslation();
  const bars = useMemo(
    () =>
      yearlyCounts.map(({year, counts}) => ({
        name: t('stats.year', {year}),
        axisLabel: String(year),
        counts,
      })),
    [yearlyCounts, t],
  );
  return (
    <Card title={t('stats.charts.byYear')}>
      <ChartFrame bars={bars} />
    </Card>
  );
}
