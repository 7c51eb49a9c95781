import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../theme/metrics';
import {useColors} from '../theme/themes';
import {AppText} from './AppText';
import {FlatPressable} from './FlatPressable';
import {FormField, type FormFieldProps} from './FormField';
import {Icon} from './Icon';
import {PixelFrame} from './PixelFrame';

interface SelectFieldProps extends FormFieldProps {
  valueText: string | undefined;
  placeholder?: string;
  /** Shown before the value. */
  image?: ReactNode;
  onPress: () => void;
}

/** A field that shows a chosen value and opens a picker. */
export function SelectField({
  valueText,
  placeholder,
  image,
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const colors = useColors();
  const shownText = valueText ?? placeholder;
  return (
    <FormField {...fieldProps}>
      <FlatPressable
        aria-label={`${fieldProps.label}: ${shownText}`}
        onPress={() => onPress()}>
        <PixelFrame
          borderColor={fieldProps.error ? colors.error : colors.border}
          fillColor={colors.field}
          style={styles.frame}>
          {image}
          <AppText
            color={valueText === undefined ? 'textSecondary' : 'text'}
            style={styles.value}>
            {shownText}
          </AppText>
          <Icon name="down" color="textSecondary" size={12} />
        </PixelFrame>
      </FlatPressable>
    </FormField>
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
