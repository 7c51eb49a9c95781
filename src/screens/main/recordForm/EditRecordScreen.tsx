import type {ReactElement} from 'react';
import {View} from 'react-native';

export function EditRecordScreen(): ReactElement {
  return <View />;
}
