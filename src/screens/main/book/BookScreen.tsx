import type {ReactElement} from 'react';
import {View} from 'react-native';

export function BookScreen(): ReactElement {
  return <View />;
}
