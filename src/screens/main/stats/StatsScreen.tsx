import type {ReactElement} from 'react';
import {View} from 'react-native';

export function StatsScreen(): ReactElement {
  return <View />;
}
