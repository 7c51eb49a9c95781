import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type PressableProps} from 'react-native';
import {spacing} from '../theme/metrics';
import type {ColorName} from '../theme/palette';
import {AppText} from './AppText';
import {FlatPressable} from './FlatPressable';
import {Icon, type IconName} from './Icon';

export interface SettingsRowProps extends Pick<
  PressableProps,
  'role' | 'aria-checked'
> {
  label: string;
  description?: string;
  descriptionColor?: ColorName;
  icon?: IconName;
  isDestructive?: boolean;
  /** Shown at the end of the row. A pressable row defaults to a chevron. */
  accessory?: ReactNode;
  onPress?: () => void;
}

export function SettingsRow({
  label,
  description,
  descriptionColor = 'textSecondary',
  icon,
  isDestructive = false,
  accessory,
  onPress,
  ...accessibilityProps
}: SettingsRowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'error' : 'accent'} />}
      <View style={styles.textColumn}>
        <AppText color={isDestructive ? 'error' : 'text'}>{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color={descriptionColor}>
            {description}
          </AppText>
        )}
      </View>
    </>
  );
  return onPress ? (
    <FlatPressable
      {...accessibilityProps}
      onPress={() => onPress()}
      style={styles.row}>
      {content}
      {accessory ?? <Icon name="forward" color="textSecondary" size={12} />}
    </FlatPressable>
  ) : (
    <View accessible style={styles.row}>
      {content}
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: 10,
  },
  textColumn: {flex: 1, gap: 2},
});
