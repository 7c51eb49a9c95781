import type {ReactElement} from 'react';
import {StyleSheet, type ViewProps} from 'react-native';
import {spacing} from '../theme/metrics';
import {useColors} from '../theme/themes';
import {AppText} from './AppText';
import {FlatPressable} from './FlatPressable';
import {PixelFrame} from './PixelFrame';

interface ChipProps extends Pick<ViewProps, 'onLayout'> {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** A `tab` belongs inside a view with role `tablist`, a `radio` inside a `radiogroup`. */
  role: 'tab' | 'radio' | 'checkbox';
}

export function Chip({
  label,
  isSelected,
  onPress,
  role,
  onLayout,
}: ChipProps): ReactElement {
  const colors = useColors();
  const selectionState =
    role === 'tab'
      ? {'aria-selected': isSelected}
      : {'aria-checked': isSelected};
  return (
    <FlatPressable
      role={role}
      {...selectionState}
      onPress={() => onPress()}
      onLayout={onLayout}
      style={styles.target}>
      <PixelFrame
        borderColor={isSelected ? colors.primaryEdge : colors.border}
        fillColor={isSelected ? colors.primary : colors.card}
        style={styles.frame}>
        <AppText
          variant="label"
          color={isSelected ? 'textOnFill' : 'textSecondary'}
          isCentered>
          {label}
        </AppText>
      </PixelFrame>
    </FlatPressable>
  );
}

const styles = StyleSheet.create({
  target: {justifyContent: 'center'},
  frame: {paddingHorizontal: spacing.md, paddingVertical: 10},
});
