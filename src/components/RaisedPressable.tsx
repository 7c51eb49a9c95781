import type {ReactElement, ReactNode} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {pixelUnit, spacing} from '../theme/metrics';
import {useColors} from '../theme/themes';
import {PixelFrame} from './PixelFrame';

interface RaisedPressableProps extends Omit<
  PressableProps,
  'style' | 'children'
> {
  fillColor: string;
  edgeColor: string;
  borderColor?: string;
  style?: StyleProp<ViewStyle>;
  faceStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The body of every button: a frame with a lower edge that sinks while pressed. */
export function RaisedPressable({
  fillColor,
  edgeColor,
  borderColor,
  faceStyle,
  children,
  ...pressableProps
}: RaisedPressableProps): ReactElement {
  const colors = useColors();
  return (
    <Pressable role="button" {...pressableProps}>
      {({pressed}) => (
        <PixelFrame
          borderColor={borderColor ?? colors.outline}
          fillColor={fillColor}
          edgeColor={pressed ? undefined : edgeColor}
          style={[styles.face, faceStyle, pressed && styles.sunk]}>
          {children}
        </PixelFrame>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  face: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.sm + 2 * pixelUnit,
  },
  sunk: {transform: [{translateY: pixelUnit}]},
});
