import type {ReactElement} from 'react';
import {View} from 'react-native';

export function UnlockOverlay(): ReactElement {
  return <View />;
}
