import {Divider as ThemedDivider} from '@rneui/themed';
import type {ReactElement} from 'react';
import {useColors} from '../theme/themes';

export function Divider(): ReactElement {
  return <ThemedDivider width={1} color={useColors().border} />;
}
