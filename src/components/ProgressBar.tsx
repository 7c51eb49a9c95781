import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../theme/palette';
import {useColors} from '../theme/themes';

interface ProgressBarProps {
  current: number;
  target: number;
  maxSegmentCount?: number;
  color?: ColorName;
  height?: number;
}

/** Any progress lights one segment, and only completion lights the last. */
export function countFilledSegments(
  current: number,
  target: number,
  segmentCount: number,
): number {
  if (current >= target) {
    return segmentCount;
  }
  const filledCount = Math.floor((current / target) * segmentCount);
  return current > 0 ? Math.min(Math.max(filledCount, 1), segmentCount - 1) : 0;
}

/** A segmented bar. Decorative: show the numbers as text beside it. */
export function ProgressBar({
  current,
  target,
  maxSegmentCount = 30,
  color = 'accent',
  height = 12,
}: ProgressBarProps): ReactElement {
  const colors = useColors();
  const segmentCount = Math.max(
    1,
    Math.min(Math.ceil(target), maxSegmentCount),
  );
  const filledCount = countFilledSegments(current, target, segmentCount);
  return (
    <View aria-hidden style={[styles.bar, {height}]}>
      {Array.from({length: segmentCount}, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            {backgroundColor: colors[index < filledCount ? color : 'track']},
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', gap: 2},
  segment: {flex: 1},
});
