import type {ReactElement} from 'react';
import {Platform, StyleSheet, Text, type TextProps} from 'react-native';
import type {ColorName} from '../theme/palette';
import {useColors} from '../theme/themes';
import {
  maxFontScale,
  textVariants,
  type TextVariant,
} from '../theme/typography';
import {keepHangulWordsWhole} from '../utils/keepHangulWordsWhole';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  // Android has no equivalent of lineBreakStrategyIOS.
  const content =
    Platform.OS === 'android' && typeof children === 'string'
      ? keepHangulWordsWhole(children)
      : children;
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={maxFontScale}
      style={[
        variantStyles[variant],
        {color: colors[color]},
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}>
      {content}
    </Text>
  );
}

const variantStyles = StyleSheet.create(textVariants);
const styles = StyleSheet.create({centered: {textAlign: 'center'}});
