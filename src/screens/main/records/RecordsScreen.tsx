import type {ReactElement} from 'react';
import {View} from 'react-native';

export function RecordsScreen(): ReactElement {
  return <View />;
}
