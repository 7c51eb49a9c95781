import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../theme/metrics';
import {useColors} from '../theme/themes';
import {useAnnouncement} from '../utils/useAnnouncement';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {PixelFrame} from './PixelFrame';
import {toneColors} from './tones';

type ToastTone = 'success' | 'error';
type ShowToast = (message: string, tone?: ToastTone) => void;

interface ToastContent {
  message: string;
  tone: ToastTone;
}

const durationMsByTone = {success: 2200, error: 5000};

const ToastContext = createContext<ShowToast>(() => {
  throw new Error('useToast requires a ToastProvider ancestor');
});

/** Returns a function that shows a short message over the header. */
export function useToast(): ShowToast {
  return useContext(ToastContext);
}

export function ToastProvider({children}: {children: ReactNode}): ReactElement {
  const [toast, setToast] = useState<ToastContent | null>(null);
  const showToast = useCallback<ShowToast>(
    (message, tone = 'success') => setToast({message, tone}),
    [],
  );

  useEffect(() => {
    if (toast === null) {
      return;
    }
    const timer = setTimeout(
      () => setToast(null),
      durationMsByTone[toast.tone],
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
}

function Toast({message, tone}: ToastContent): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const {content, surface} = toneColors[tone];
  useAnnouncement(message);
  return (
    <View role="status" style={[styles.layer, {top: insets.top + spacing.xs}]}>
      <PixelFrame
        borderColor={colors[content]}
        fillColor={colors[surface]}
        style={styles.frame}>
        <Icon name={tone === 'error' ? 'warning' : 'check'} color={content} />
        <AppText style={styles.message}>{message}</AppText>
      </PixelFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    pointerEvents: 'none',
  },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 11,
  },
  message: {flex: 1},
});
