import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../theme/metrics';
import {useColors} from '../theme/themes';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {PixelFrame} from './PixelFrame';

export interface SelectFaceProps {
  valueText: string | undefined;
  placeholder?: string;
  /** Shown before the value. */
  image?: ReactNode;
  hasError: boolean;
}

/** The box of a field that opens a picker. The control around or above it handles the tap. */
export function SelectFace({
  valueText,
  placeholder,
  image,
  hasError,
}: SelectFaceProps): ReactElement {
  const colors = useColors();
  return (
    <PixelFrame
      aria-hidden
      borderColor={hasError ? colors.error : colors.border}
      fillColor={colors.field}
      style={styles.frame}>
      {image}
      <AppText
        color={valueText === undefined ? 'textSecondary' : 'text'}
        style={styles.value}>
        {valueText ?? placeholder}
      </AppText>
      <Icon name="down" color="textSecondary" size={12} />
    </PixelFrame>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    padding: spacing.md,
  },
  value: {flex: 1},
});
