import type {ReactElement} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {spacing} from '../theme/metrics';
import type {ColorName} from '../theme/palette';
import {AppText} from './AppText';
import {FlatPressable} from './FlatPressable';
import {Icon, type IconName} from './Icon';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  onPress,
  icon,
  color = 'accent',
  style,
}: TextButtonProps): ReactElement {
  return (
    <FlatPressable onPress={() => onPress()} style={[styles.button, style]}>
      {icon && <Icon name={icon} color={color} size={12} />}
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </FlatPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: {flexShrink: 1},
});
