import {Image} from 'expo-image';
import type {ReactElement} from 'react';
import {spriteImages, type SpriteName} from '../assets/generated/spriteImages';

export type {SpriteName};

/** The logo, a streak flame or a scene, at the size it was generated for. Decorative. */
export function Sprite({name}: {name: SpriteName}): ReactElement {
  const {source, width, height} = spriteImages[name];
  return (
    <Image
      aria-hidden
      accessibilityLabel=""
      source={source}
      style={{width, height}}
    />
  );
}
