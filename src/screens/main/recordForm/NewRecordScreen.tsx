import type {ReactElement} from 'react';
import {View} from 'react-native';

export function NewRecordScreen(): ReactElement {
  return <View />;
}
