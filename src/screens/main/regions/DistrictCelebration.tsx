import type {ReactElement} from 'react';
import {View} from 'react-native';

export function DistrictCelebration(): ReactElement {
  return <View />;
}
