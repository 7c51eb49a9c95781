import type {ReactElement} from 'react';
import {View} from 'react-native';

export function NewRecoveryCodeScreen(): ReactElement {
  return <View />;
}
