import {useEffect, useRef, type ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {spacing} from '../theme/metrics';
import {useReducedMotion} from '../utils/useReducedMotion';
import {Chip} from './Chip';

interface ChipTabsProps<Value> {
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A horizontally scrolling row of tabs that centres the selected one. It spans the screen and brings its own side padding. */
export function ChipTabs<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChipTabsProps<Value>): ReactElement {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const viewportWidthRef = useRef(0);
  const centerByValueRef = useRef(new Map<Value, number>());

  useEffect(() => {
    const center = centerByValueRef.current.get(value);
    if (center !== undefined) {
      scrollViewRef.current?.scrollTo({
        x: Math.max(0, center - viewportWidthRef.current / 2),
        animated: !isMotionReduced,
      });
    }
  }, [value, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={({nativeEvent: {layout}}) => {
        viewportWidthRef.current = layout.width;
      }}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}>
      <View role="tablist" aria-label={label} style={styles.row}>
        {options.map(option => (
          <Chip
            key={option.value}
            role="tab"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
            onLayout={({nativeEvent: {layout}}) => {
              centerByValueRef.current.set(
                option.value,
                layout.x + layout.width / 2,
              );
            }}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: {flexGrow: 0, flexShrink: 0},
  row: {flexDirection: 'row', gap: 6, paddingHorizontal: spacing.md},
});
