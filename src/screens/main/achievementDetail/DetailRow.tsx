import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {FlatPressable} from '../../../components/FlatPressable';
import {Icon} from '../../../components/Icon';
import {spacing} from '../../../theme/metrics';

interface DetailRowProps {
  badge: ReactNode;
  title: string;
  subtitle: string;
  /** A state that `accessory` shows, for screen readers. */
  stateLabel?: string;
  accessory?: ReactNode;
  onPress: () => void;
}

/** A row that leads to a record, a district or another entry. */
export function DetailRow({
  badge,
  title,
  subtitle,
  stateLabel,
  accessory,
  onPress,
}: DetailRowProps): ReactElement {
  return (
    <FlatPressable
      aria-label={[title, subtitle, stateLabel].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={styles.row}>
      {badge}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
      {accessory}
      <Icon name="forward" color="textSecondary" size={12} />
    </FlatPressable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
});
