import {useScrollToTop} from '@react-navigation/native';
import {
  memo,
  useDeferredValue,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type ScrollView} from 'react-native';
import {ChipTabs} from '../../../components/ChipTabs';
import {ScrollContent} from '../../../components/ScrollContent';
import {useRefreshControl} from '../../../components/useRefreshControl';
import {useToday} from '../../../context/useToday';
import {
  computeStatistics,
  listYearsWithData,
  type History,
  type Period,
  type Statistics,
} from '../../../domain/statistics';
import {spacing} from '../../../theme/metrics';
import {MonthlyChartCard, YearlyChartCard} from './chartCards';
import {HeatMapCard} from './HeatMapCard';
import {TimelineCard} from './TimelineCard';
import {TotalsCard} from './TotalsCard';

interface StatsDetailsProps {
  history: History;
  period: Period;
  statistics: Statistics;
}

const StatsDetails = memo(function StatsDetails({
  history,
  period,
  statistics,
}: StatsDetailsProps): ReactElement {
  return (
    <>
      <MonthlyChartCard statistics={statistics} />
      {statistics.yearlyCounts.length > 1 && (
        <YearlyChartCard statistics={statistics} />
      )}
      <TimelineCard history={history} period={period} />
    </>
  );
});

export const StatsReport = memo(function StatsReport({
  history,
}: {
  history: History;
}): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const refreshControl = useRefreshControl();
  const scrollView = useRef<ScrollView>(null);
  useScrollToTop(scrollView);

  const years = useMemo(() => listYearsWithData(history), [history]);
  const [chosenPeriod, setChosenPeriod] = useState<Period>('all');
  // Deleting a year's last record removes its tab.
  const period = years.find(year => year === chosenPeriod) ?? 'all';
  const statistics = useMemo(
    () => computeStatistics(history, period, today),
    [history, period, today],
  );
  // The cards below the first screenful are rendered after its paint, also when the period changes.
  const details = useDeferredValue<StatsDetailsProps | null>(
    useMemo(
      () => ({history, period, statistics}),
      [history, period, statistics],
    ),
    null,
  );

  return (
    <>
      <View style={styles.periods}>
        <ChipTabs<Period>
          label={t('stats.period')}
          value={period}
          onChange={setChosenPeriod}
          options={[
            {value: 'all', label: t('stats.allTime')},
            ...years.map(year => ({
              value: year,
              label: t('stats.year', {year}),
            })),
          ]}
        />
      </View>
      <ScrollContent
        ref={scrollView}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}>
        <TotalsCard statistics={statistics} period={period} />
        <HeatMapCard
          key={period}
          records={history.records}
          years={period === 'all' ? years : [period]}
        />
        {details && <StatsDetails {...details} />}
      </ScrollContent>
    </>
  );
});

const styles = StyleSheet.create({
  periods: {paddingVertical: spacing.sm},
  content: {paddingTop: 0},
});
