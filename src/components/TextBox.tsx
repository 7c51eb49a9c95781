import {useState, type ReactElement, type ReactNode, type Ref} from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  type TextInputProps,
} from 'react-native';
import {spacing} from '../theme/metrics';
import {useColors} from '../theme/themes';
import {maxFontScale, textVariants} from '../theme/typography';
import {Icon, type IconName} from './Icon';
import {PixelFrame} from './PixelFrame';

const SELECTION_ALPHA_HEX = '55';

export interface TextBoxProps extends Omit<TextInputProps, 'style'> {
  label: string;
  ref?: Ref<TextInput>;
  hasError?: boolean;
  icon?: IconName;
  /** A control at the end of the box, such as a clear button. */
  accessory?: ReactNode;
}

/** A framed text input whose `label` is for screen readers only. `TextField` also shows it. */
export function TextBox({
  label,
  hasError = false,
  icon,
  accessory,
  onFocus,
  onBlur,
  ...inputProps
}: TextBoxProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.border;
  return (
    <PixelFrame
      borderColor={hasError ? colors.error : validBorderColor}
      fillColor={colors.field}
      style={[styles.frame, icon && styles.frameWithIcon]}>
      {icon && <Icon name={icon} color="textSecondary" />}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={maxFontScale}
        placeholderTextColor={colors.textSecondary}
        // Android paints the selection in this exact colour; iOS derives a tint from it.
        selectionColor={
          Platform.OS === 'android'
            ? `${colors.accent}${SELECTION_ALPHA_HEX}`
            : colors.accent
        }
        cursorColor={colors.accent}
        selectionHandleColor={colors.accent}
        // A multiline input grows instead, so that iOS scrolls the form to follow the caret.
        scrollEnabled={!inputProps.multiline}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          {color: colors.text},
          inputProps.multiline && styles.multiline,
        ]}
        {...inputProps}
      />
      {accessory}
    </PixelFrame>
  );
}

const styles = StyleSheet.create({
  frame: {flexDirection: 'row', alignItems: 'center'},
  frameWithIcon: {paddingLeft: spacing.md},
  input: {
    position: 'relative',
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: spacing.md,
    fontSize: textVariants.body.fontSize,
  },
  multiline: {minHeight: 104, textAlignVertical: 'top'},
});
