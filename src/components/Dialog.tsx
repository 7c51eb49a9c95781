import {useEffect, type ReactElement, type ReactNode} from 'react';
import {Keyboard, ScrollView, StyleSheet, View} from 'react-native';
import {spacing} from '../theme/metrics';
import {useColors} from '../theme/themes';
import {AppText} from './AppText';
import {Button, type ButtonProps} from './Button';
import {ModalLayer} from './ModalLayer';
import {PixelFrame} from './PixelFrame';
import {Sprite, type SpriteName} from './Sprite';

interface DialogProps {
  title: string;
  message?: string;
  scene?: SpriteName;
  /** Buttons from top to bottom. */
  actions: ButtonProps[];
  onClose: () => void;
  children?: ReactNode;
}

/** Shown while it is mounted. */
export function Dialog({
  title,
  message,
  scene,
  actions,
  onClose,
  children,
}: DialogProps): ReactElement {
  const colors = useColors();
  // KeyboardAvoidingView ignores a keyboard that was open before it mounted.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <ModalLayer label={title} position="center" onClose={onClose}>
      <PixelFrame
        borderColor={colors.fieldBorder}
        fillColor={colors.card}
        style={styles.frame}>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          {scene && (
            <View style={styles.scene}>
              <Sprite name={scene} />
            </View>
          )}
          <AppText role="heading" variant="heading" isCentered>
            {title}
          </AppText>
          {message !== undefined && (
            <AppText color="textSecondary" isCentered>
              {message}
            </AppText>
          )}
          {children}
          <View style={styles.actions}>
            {actions.map(action => (
              <Button key={action.label} {...action} />
            ))}
          </View>
        </ScrollView>
      </PixelFrame>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 360,
    flexShrink: 1,
    padding: spacing.xs,
  },
  content: {padding: spacing.lg, gap: spacing.md},
  scene: {alignItems: 'center'},
  actions: {gap: spacing.sm, marginTop: spacing.xs},
});
