import type {ReactElement} from 'react';
import {View} from 'react-native';

export function DeleteAccountScreen(): ReactElement {
  return <View />;
}
