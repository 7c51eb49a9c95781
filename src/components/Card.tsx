import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {spacing} from '../theme/metrics';
import {useColors} from '../theme/themes';
import {AppText} from './AppText';
import {PixelFrame} from './PixelFrame';

interface CardProps extends ViewProps {
  title?: string;
  /** Shown at the end of the title row. */
  accessory?: ReactNode;
}

export function Card({
  title,
  accessory,
  style,
  children,
  ...viewProps
}: CardProps): ReactElement {
  const colors = useColors();
  return (
    <PixelFrame
      borderColor={colors.border}
      fillColor={colors.card}
      style={[styles.card, style]}
      {...viewProps}>
      {title !== undefined && (
        <View style={styles.titleRow}>
          <AppText role="heading" variant="heading" style={styles.title}>
            {title}
          </AppText>
          {accessory}
        </View>
      )}
      {children}
    </PixelFrame>
  );
}

const styles = StyleSheet.create({
  card: {padding: 14, gap: spacing.md},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  title: {flex: 1},
});
