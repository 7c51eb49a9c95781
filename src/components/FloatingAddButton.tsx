import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../theme/metrics';
import {useColors} from '../theme/themes';
import {Icon} from './Icon';
import {RaisedPressable} from './RaisedPressable';

const BUTTON_SIZE = 60;

/** The bottom padding that lets scrolling content end above the button. */
export const floatingButtonClearance = BUTTON_SIZE + 2 * spacing.lg;

interface FloatingAddButtonProps {
  label: string;
  onPress: () => void;
}

/** The "+" in the lower corner of its parent. Render it after the scrolling content. */
export function FloatingAddButton({
  label,
  onPress,
}: FloatingAddButtonProps): ReactElement {
  const colors = useColors();
  return (
    <RaisedPressable
      aria-label={label}
      onPress={() => onPress()}
      fillColor={colors.primary}
      edgeColor={colors.primaryEdge}
      style={styles.button}>
      <Icon name="plus" color="textOnFill" size={36} />
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
  },
});
