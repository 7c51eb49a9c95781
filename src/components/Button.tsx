import type {ReactElement} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {minTouchSize} from '../theme/metrics';
import type {ColorName} from '../theme/palette';
import {useColors} from '../theme/themes';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {RaisedPressable} from './RaisedPressable';
import {Spinner} from './Spinner';

type ButtonColors = Record<'border' | 'fill' | 'edge' | 'content', ColorName>;

const colorsByVariant = {
  primary: {
    border: 'outline',
    fill: 'primary',
    edge: 'primaryEdge',
    content: 'textOnFill',
  },
  secondary: {
    border: 'fieldBorder',
    fill: 'card',
    edge: 'track',
    content: 'text',
  },
  danger: {
    border: 'outline',
    fill: 'dangerFill',
    edge: 'dangerEdge',
    content: 'textOnFill',
  },
} satisfies Record<string, ButtonColors>;

const disabledColors: ButtonColors = {
  border: 'border',
  fill: 'lockedSlot',
  edge: 'track',
  content: 'textSecondary',
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof colorsByVariant;
  size?: 'large' | 'small';
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner in place of the label and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const {border, fill, edge, content} = isDisabled
    ? disabledColors
    : colorsByVariant[variant];
  const isSmall = size === 'small';
  return (
    <RaisedPressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      borderColor={colors[border]}
      fillColor={colors[fill]}
      edgeColor={colors[edge]}
      style={style}
      faceStyle={isSmall && styles.smallFace}>
      {isBusy ? (
        <Spinner color={content} />
      ) : (
        <>
          {icon && (
            <Icon name={icon} color={content} size={isSmall ? 12 : 24} />
          )}
          <AppText
            variant={isSmall ? 'label' : 'heading'}
            color={content}
            isCentered
            style={styles.label}>
            {label}
          </AppText>
        </>
      )}
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  smallFace: {minHeight: minTouchSize},
  label: {flexShrink: 1},
});
