import type {ReactElement} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import type {BadgeSize} from '../assets/generated/badgeImages';
import type {Achievement} from '../domain/catalog';
import {useColors} from '../theme/themes';
import {Badge} from './Badge';
import {PixelFrame} from './PixelFrame';

interface BadgeFrameProps {
  achievement: Achievement;
  size: BadgeSize;
  isLocked?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A badge in its tier's frame, or its silhouette in a locked slot. */
export function BadgeFrame({
  achievement: {tier, badgeAsset},
  size,
  isLocked = false,
  style,
}: BadgeFrameProps): ReactElement {
  const colors = useColors();
  return (
    <PixelFrame
      borderColor={isLocked ? colors.border : colors[`${tier}Frame`]}
      fillColor={isLocked ? colors.lockedSlot : colors[`${tier}Fill`]}
      style={[styles.frame, {padding: Math.max(4, size / 8)}, style]}>
      <Badge badgeAsset={badgeAsset} size={size} isLocked={isLocked} />
    </PixelFrame>
  );
}

const styles = StyleSheet.create({
  frame: {alignItems: 'center', justifyContent: 'center'},
});
