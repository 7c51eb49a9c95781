import type {ReactElement} from 'react';
import {View} from 'react-native';

export function ChangePasswordScreen(): ReactElement {
  return <View />;
}
