import {Image} from 'expo-image';
import type {ReactElement} from 'react';
import {badgeImages, type BadgeSize} from '../assets/generated/badgeImages';
import {useColors} from '../theme/themes';

interface BadgeProps {
  badgeAsset: string;
  size: BadgeSize;
  /** Shows the silhouette. */
  isLocked?: boolean;
}

/** Decorative: the control or text around it carries the label. */
export function Badge({
  badgeAsset,
  size,
  isLocked = false,
}: BadgeProps): ReactElement {
  const colors = useColors();
  return (
    <Image
      aria-hidden
      accessibilityLabel=""
      source={badgeImages[badgeAsset]?.[size]}
      tintColor={isLocked ? colors.silhouette : null}
      style={{width: size, height: size}}
    />
  );
}
