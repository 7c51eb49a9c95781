import type {ReactElement} from 'react';
import {View} from 'react-native';

export function RecoverAccountScreen(): ReactElement {
  return <View />;
}
