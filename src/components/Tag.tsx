import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../theme/themes';
import {AppText} from './AppText';
import {toneColors, type Tone} from './tones';

interface TagProps {
  label: string;
  tone?: Tone;
}

/** A short status word, such as "Pending". */
export function Tag({label, tone = 'neutral'}: TagProps): ReactElement {
  const colors = useColors();
  const {content, surface} = toneColors[tone];
  return (
    <View style={[styles.tag, {backgroundColor: colors[surface]}]}>
      <AppText variant="label" color={content}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {paddingHorizontal: 6, paddingVertical: 3},
});
