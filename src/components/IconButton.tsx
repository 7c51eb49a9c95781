import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {ColorName} from '../theme/palette';
import {FlatPressable} from './FlatPressable';
import {Icon, type IconName} from './Icon';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'accent',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <FlatPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}>
      <Icon name={icon} color={isDisabled ? 'silhouette' : color} />
    </FlatPressable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center'},
});
