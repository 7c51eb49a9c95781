import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {minTouchSize, spacing} from '../theme/metrics';
import {useColors} from '../theme/themes';
import {AppText} from './AppText';
import {FlatPressable} from './FlatPressable';
import {PixelFrame} from './PixelFrame';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A full-width choice between two or three short options. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  return (
    <PixelFrame
      role="radiogroup"
      aria-label={label}
      borderColor={colors.border}
      fillColor={colors.field}
      style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <FlatPressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}>
            {isSelected && (
              <PixelFrame
                borderColor={colors.primaryEdge}
                fillColor={colors.primary}
                style={StyleSheet.absoluteFill}
              />
            )}
            <AppText
              variant="label"
              color={isSelected ? 'textOnFill' : 'textSecondary'}
              isCentered>
              {option.label}
            </AppText>
          </FlatPressable>
        );
      })}
    </PixelFrame>
  );
}

const styles = StyleSheet.create({
  track: {flexDirection: 'row', minHeight: minTouchSize},
  segment: {flex: 1, justifyContent: 'center', padding: spacing.xs},
});
