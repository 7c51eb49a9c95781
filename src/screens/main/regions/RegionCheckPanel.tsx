import type {ReactElement} from 'react';
import {View} from 'react-native';

export function RegionCheckPanel(): ReactElement {
  return <View />;
}
