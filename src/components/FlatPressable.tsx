import type {ReactElement} from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {minTouchSize} from '../theme/metrics';

interface FlatPressableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A thumb-sized touch target that dims while pressed. */
export function FlatPressable({
  role = 'button',
  style,
  ...pressableProps
}: FlatPressableProps): ReactElement {
  return (
    <Pressable
      // iOS has no trait for a tab, so VoiceOver would not announce it as a control.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      style={({pressed}) => [styles.target, style, pressed && styles.dimmed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: minTouchSize, minWidth: minTouchSize},
  dimmed: {opacity: 0.55},
});
