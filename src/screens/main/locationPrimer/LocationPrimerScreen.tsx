import type {ReactElement} from 'react';
import {View} from 'react-native';

export function LocationPrimerScreen(): ReactElement {
  return <View />;
}
