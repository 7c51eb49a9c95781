import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme/metrics';
import {useColors} from '../theme/themes';
import {useAnnouncement} from '../utils/useAnnouncement';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {PixelFrame} from './PixelFrame';
import {toneColors, type Tone} from './tones';

const iconByTone: Record<Tone, IconName> = {
  neutral: 'info',
  info: 'info',
  success: 'check',
  warning: 'warning',
  error: 'warning',
};

interface NoticeProps {
  tone: Tone;
  message: string;
  title?: string;
  icon?: IconName;
  /** Actions, shown under the message. */
  children?: ReactNode;
}

/** An inline message. An error is also announced to screen readers. */
export function Notice({
  tone,
  message,
  title,
  icon,
  children,
}: NoticeProps): ReactElement {
  const colors = useColors();
  const {content, surface} = toneColors[tone];
  const isError = tone === 'error';
  useAnnouncement(isError ? [title, message].filter(Boolean).join('. ') : null);
  return (
    <PixelFrame
      role={isError ? 'alert' : undefined}
      borderColor={colors[surface]}
      fillColor={colors[surface]}
      style={styles.frame}>
      <View style={styles.row}>
        <Icon name={icon ?? iconByTone[tone]} color={content} />
        <View style={styles.textColumn}>
          {title !== undefined && (
            <AppText variant="label" color={content}>
              {title}
            </AppText>
          )}
          <AppText variant="caption">{message}</AppText>
        </View>
      </View>
      {children}
    </PixelFrame>
  );
}

const styles = StyleSheet.create({
  frame: {padding: spacing.md, gap: spacing.sm},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  textColumn: {flex: 1, gap: 2},
});
