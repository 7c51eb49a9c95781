import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {iconPaths, type IconName} from '../assets/generated/iconPaths';
import type {ColorName} from '../theme/palette';
import {useColors} from '../theme/themes';

export type {IconName};

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: 12 | 24 | 36;
}

/** Decorative: the control or text around it carries the label. */
export function Icon({
  name,
  color = 'text',
  size = 24,
}: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 12 12">
        <Path d={iconPaths[name]} fill={colors[color]} />
      </Svg>
    </View>
  );
}
