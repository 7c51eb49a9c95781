import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/metrics';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../Icon';

interface StatusLineProps {
  icon: IconName;
  text: string;
}

/** A caption under the check button. It is never announced. */
export function StatusLine({icon, text}: StatusLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name={icon} color="textSecondary" size={12} />
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  text: {flexShrink: 1},
});
