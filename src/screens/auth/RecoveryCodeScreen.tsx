import type {ReactElement} from 'react';
import {View} from 'react-native';

export function RecoveryCodeScreen(_props: {
  recoveryCode: string;
}): ReactElement {
  return <View />;
}
