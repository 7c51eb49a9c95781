import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, Modal, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../theme/metrics';
import {useColors} from '../theme/themes';

interface ModalLayerProps {
  label: string;
  position: 'center' | 'flex-end';
  /** Called for a tap on the backdrop, Android back and the VoiceOver escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** The backdrop of dialogs and sheets. It holds the focus while it is mounted. */
export function ModalLayer({
  label,
  position,
  onClose,
  children,
}: ModalLayerProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}>
      <View
        style={[StyleSheet.absoluteFill, {backgroundColor: colors.backdrop}]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <View
          // A flattened view never receives the escape gesture.
          collapsable={false}
          onAccessibilityEscape={onClose}
          style={[
            styles.layer,
            {
              justifyContent: position,
              paddingTop: insets.top + spacing.md,
              paddingBottom: insets.bottom + spacing.sm,
            },
          ]}>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: {flex: 1, pointerEvents: 'box-none'},
});
