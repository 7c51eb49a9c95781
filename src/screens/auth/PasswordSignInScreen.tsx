import type {ReactElement} from 'react';
import {View} from 'react-native';

export function PasswordSignInScreen(): ReactElement {
  return <View />;
}
