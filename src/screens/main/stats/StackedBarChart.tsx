import {SvgChart, SVGRenderer} from '@wuba/react-native-echarts';
import {
  init as createChart,
  use as registerExtensions,
  type EChartsCoreOption,
} from 'echarts/core';
// The `echarts/charts` index would bundle every chart type, because Metro does not tree-shake.
import 'echarts/lib/chart/bar';
import 'echarts/lib/component/gridSimple';
import {useEffect, useMemo, useRef, type ReactElement} from 'react';
import {recordCategories} from '../../../domain/catalog';
import type {CategoryCounts} from '../../../domain/statistics';
import type {Palette} from '../../../theme/palette';
import {useColors} from '../../../theme/themes';
import {pixelFont} from '../../../theme/typography';
import {useFocusedValue} from '../../../utils/useFocusedValue';

registerExtensions([SVGRenderer]);

export interface ChartBar {
  axisLabel: string;
  counts: CategoryCounts;
}

export interface StackedBarChartProps {
  bars: readonly ChartBar[];
  width: number;
  height: number;
}

function createOption(
  bars: readonly ChartBar[],
  colors: Palette,
): EChartsCoreOption {
  const axisLabel = {
    color: colors.textSecondary,
    fontFamily: pixelFont,
    fontSize: 12,
  };
  return {
    animation: false,
    grid: {left: 0, right: 0, top: 10, bottom: 0},
    xAxis: {
      type: 'category',
      data: bars.map(bar => bar.axisLabel),
      axisLabel,
      axisTick: {show: false},
      axisLine: {lineStyle: {color: colors.border, width: 2}},
    },
    yAxis: {
      type: 'value',
      minInterval: 1,
      splitNumber: 3,
      axisLabel,
      splitLine: {lineStyle: {color: colors.border, type: [2, 4]}},
    },
    series: recordCategories.map(({id}) => ({
      type: 'bar',
      stack: 'records',
      silent: true,
      barMaxWidth: 32,
      barCategoryGap: '28%',
      itemStyle: {color: colors[id]},
      data: bars.map(bar => bar.counts[id]),
    })),
  };
}

/** Draws record counts as one bar each, stacked by category. */
export function StackedBarChart({
  bars,
  width,
  height,
}: StackedBarChartProps): ReactElement {
  const colors = useColors();
  // A change of theme or language redraws a hidden chart only when its tab is opened.
  const option = useFocusedValue(
    useMemo(() => createOption(bars, colors), [bars, colors]),
  );
  const chartElement = useRef<HTMLElement>(null);

  useEffect(() => {
    const chart = createChart(chartElement.current, undefined, {
      renderer: 'svg',
      width,
      height,
    });
    chart.setOption(option);
    return () => chart.dispose();
  }, [option, width, height]);

  return <SvgChart ref={chartElement} handleGesture={false} />;
}
