import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {spacing} from '../theme/metrics';
import {Chip} from './Chip';

interface ChipTabsProps<Value> {
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A horizontally scrolling row of tabs. It spans the screen and brings its own side padding. */
export function ChipTabs<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChipTabsProps<Value>): ReactElement {
  return (
    <ScrollView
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
