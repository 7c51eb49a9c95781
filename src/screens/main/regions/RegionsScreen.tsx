import type {ReactElement} from 'react';
import {View} from 'react-native';

export function RegionsScreen(): ReactElement {
  return <View />;
}
