import type {ReactElement} from 'react';
import {View} from 'react-native';

export function AchievementDetailScreen(): ReactElement {
  return <View />;
}
