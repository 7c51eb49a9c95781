import {useEffect, type ReactElement, type ReactNode} from 'react';
import {
  Keyboard,
  Modal,
  Platform,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import {FullWindowOverlay} from 'react-native-screens';
import {overlayPalette} from '../../../theme/palette';

interface OverlayLayerProps {
  label: string;
  /** Called for Android back and the VoiceOver escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** A dark layer above every screen, dialog and the banner. It holds the focus while it is mounted. */
export function OverlayLayer({
  label,
  onRequestClose,
  children,
}: OverlayLayerProps): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);

  const content = (
    <View
      // A flattened view never receives the escape gesture.
      collapsable={false}
      onAccessibilityEscape={onRequestClose}
      style={styles.layer}>
      <StatusBar barStyle="light-content" />
      {children}
    </View>
  );
  // iOS refuses to present a Modal while another is shown or being dismissed.
  // FullWindowOverlay adds a view to the window, which needs no presentation.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      {content}
    </FullWindowOverlay>
  ) : (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}>
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: {flex: 1, backgroundColor: overlayPalette.background},
});
