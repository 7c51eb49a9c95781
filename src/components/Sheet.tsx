import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme/metrics';
import {useColors} from '../theme/themes';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {ModalLayer} from './ModalLayer';
import {PixelFrame} from './PixelFrame';

interface SheetProps {
  title: string;
  onClose: () => void;
  isFullHeight?: boolean;
  /** Content that can overflow brings its own scroll view or list. */
  children: ReactNode;
}

/** A panel at the bottom of the screen. Shown while it is mounted. */
export function Sheet({
  title,
  onClose,
  isFullHeight = false,
  children,
}: SheetProps): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  return (
    <ModalLayer label={title} position="flex-end" onClose={onClose}>
      <PixelFrame
        borderColor={colors.fieldBorder}
        fillColor={colors.card}
        style={[styles.frame, isFullHeight && styles.fullHeight]}>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="heading" style={styles.title}>
            {title}
          </AppText>
          <IconButton
            icon="close"
            color="textSecondary"
            label={t('common.close')}
            onPress={onClose}
          />
        </View>
        {children}
      </PixelFrame>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexShrink: 1,
    gap: spacing.sm,
    marginHorizontal: spacing.sm,
    padding: spacing.md,
    paddingTop: spacing.sm,
  },
  fullHeight: {flexGrow: 1},
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
  },
  title: {flex: 1, paddingLeft: spacing.xs},
});
