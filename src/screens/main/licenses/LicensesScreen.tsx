import type {ReactElement} from 'react';
import {View} from 'react-native';

export function LicensesScreen(): ReactElement {
  return <View />;
}
