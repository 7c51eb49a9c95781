import type {ReactElement} from 'react';
import {View} from 'react-native';

export function SyncQueueScreen(): ReactElement {
  return <View />;
}
