import {daysInWeek} from 'date-fns/constants';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {AppText} from '../../../components/AppText';
import {useToday} from '../../../context/useToday';
import type {HeatMap, HeatMapDay} from '../../../domain/statistics';
import {pixelUnit, spacing} from '../../../theme/metrics';
import {useColors} from '../../../theme/themes';
import {heatColors} from './heatColors';
import {useMeasuredWidth} from './useMeasuredWidth';
import {useMonthNames} from './useMonthNames';

/** Two bands hold the 54 calendar weeks that a year can touch. */
const WEEKS_PER_BAND = 27;
const BAND_START_INDEXES = [0, WEEKS_PER_BAND];
const FUTURE_OPACITY = 0.5;

/** Returns SVG path data with a square for each day of `weeks` that `isIncluded` accepts. */
function drawSquares(
  weeks: HeatMap['weeks'],
  pitch: number,
  isIncluded: (day: HeatMapDay) => boolean,
): string {
  const side = pitch - pixelUnit;
  return weeks
    .flatMap((days, column) =>
      days.map((day, row) =>
        day && isIncluded(day)
          ? `M${column * pitch} ${row * pitch}h${side}v${side}h${-side}z`
          : '',
      ),
    )
    .join('');
}

export function HeatMapGrid({heatMap}: {heatMap: HeatMap}): ReactElement {
  const colors = useColors();
  const today = useToday();
  const monthNames = useMonthNames();
  const [availableWidth, measureWidth] = useMeasuredWidth();
  const pitch = Math.floor((availableWidth + pixelUnit) / WEEKS_PER_BAND);
  const width = pitch * WEEKS_PER_BAND - pixelUnit;
  const isUpcoming = (day: HeatMapDay): boolean =>
    day.date > today && day.level === 0;

  return (
    <View aria-hidden onLayout={measureWidth} style={styles.bands}>
      {availableWidth > 0 &&
        BAND_START_INDEXES.map(startIndex => {
          const weeks = heatMap.weeks.slice(
            startIndex,
            startIndex + WEEKS_PER_BAND,
          );
          const firstMonthIndex = startIndex === 0 ? 0 : 6;
          return (
            <View key={startIndex}>
              <View style={styles.monthRow}>
                {monthNames
                  .slice(firstMonthIndex, firstMonthIndex + 6)
                  .map((name, offset) => {
                    const column =
                      heatMap.monthStartWeekIndexes[firstMonthIndex + offset]! -
                      startIndex;
                    return (
                      <AppText
                        key={name}
                        variant="tag"
                        color="textSecondary"
                        maxFontSizeMultiplier={1}
                        style={[
                          styles.month,
                          {left: Math.max(0, column * pitch)},
                        ]}>
                        {name}
                      </AppText>
                    );
                  })}
              </View>
              <Svg width={width} height={pitch * daysInWeek - pixelUnit}>
                <Path
                  d={drawSquares(weeks, pitch, isUpcoming)}
                  fill={colors.heat0}
                  fillOpacity={FUTURE_OPACITY}
                />
                {heatColors.map((color, level) => (
                  <Path
                    key={color}
                    d={drawSquares(
                      weeks,
                      pitch,
                      day => day.level === level && !isUpcoming(day),
                    )}
                    fill={colors[color]}
                  />
                ))}
              </Svg>
            </View>
          );
        })}
    </View>
  );
}

const styles = StyleSheet.create({
  bands: {alignItems: 'center', gap: spacing.sm, minHeight: 170},
  monthRow: {height: 20},
  month: {position: 'absolute'},
});
