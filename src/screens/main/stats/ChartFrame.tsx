import sum from 'lodash-es/sum';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {recordCategories} from '../../../domain/catalog';
import {useFormatter} from '../../../i18n/useFormatter';
import type {ChartBar, StackedBarChartProps} from './StackedBarChart';
import {useMeasuredWidth} from './useMeasuredWidth';

const CHART_HEIGHT = 170;

export interface NamedBar extends ChartBar {
  /** What a screen reader calls the bar. */
  name: string;
}

/** Evaluates ECharts when the first chart has been laid out, after the tab's first paint. */
function DeferredChart(props: StackedBarChartProps): ReactElement {
  const {StackedBarChart}: typeof import('./StackedBarChart') =
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    require('./StackedBarChart');
  return <StackedBarChart {...props} />;
}

/** Fits a chart to its card and gives screen readers its numbers as text. */
export function ChartFrame({bars}: {bars: readonly NamedBar[]}): ReactElement {
  const {t} = useTranslation();
  const {localize, formatNumber} = useFormatter();
  const [width, measureWidth] = useMeasuredWidth();

  const description = bars
    .map(({name, counts}) => ({
      name,
      counts,
      count: sum(Object.values(counts)),
    }))
    .filter(({count}) => count > 0)
    .map(({name, counts, count}) => {
      const categoryTexts = recordCategories
        .filter(({id}) => counts[id] > 0)
        .map(
          category =>
            `${localize(category.name)} ${formatNumber(counts[category.id])}`,
        );
      return `${name}: ${t('common.recordCount', {count})} (${categoryTexts.join(', ')})`;
    })
    .join('. ');

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={measureWidth}
      style={{height: CHART_HEIGHT}}>
      {width > 0 && (
        <DeferredChart bars={bars} width={width} height={CHART_HEIGHT} />
      )}
    </View>
  );
}
