import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../../components/AppText';
import {useAccount} from '../../../context/useAccount';
import type {Achievement} from '../../../domain/catalog';
import {useFormatter} from '../../../i18n/useFormatter';
import {spacing} from '../../../theme/metrics';
import {overlayPalette} from '../../../theme/palette';
import {useAnimationClock} from '../../../utils/useAnimationClock';
import {useAnnouncement} from '../../../utils/useAnnouncement';
import {OverlayLayer} from './OverlayLayer';
import {STAGE_SIZE} from './PixelBuffer';
import {UnlockCanvas} from './UnlockCanvas';
import {AdvanceButton, QueueBar} from './UnlockControls';
import {
  CROSS_FADE_DURATION_MS,
  REVEAL_TIME_MS,
  UNLOCK_DURATION_MS,
} from './unlockTimeline';

/** The height of the text and controls around the stage, in points. */
const RESERVED_HEIGHT = 280;
const MIN_PIXEL_SIZE = 3;
const MAX_PIXEL_SIZE = 6;
const MIN_DISPLAY_TITLE_WIDTH = 360;

interface UnlockPresentationProps {
  achievement: Achievement;
  index: number;
  totalCount: number;
  isMotionReduced: boolean;
}

function getStageSize(width: number, height: number): number {
  const pixelSize = Math.floor(Math.min(width, height) / STAGE_SIZE);
  return (
    STAGE_SIZE * Math.min(Math.max(pixelSize, MIN_PIXEL_SIZE), MAX_PIXEL_SIZE)
  );
}

export function UnlockPresentation({
  achievement,
  index,
  totalCount,
  isMotionReduced,
}: UnlockPresentationProps): ReactElement {
  const {t} = useTranslation();
  const {localize} = useFormatter();
  const {unlockQueue} = useAccount();
  const insets = useSafeAreaInsets();
  const {width, height, fontScale} = useWindowDimensions();
  const {timeMs, hasStarted, isFinished, skipToEnd} = useAnimationClock(
    achievement.id,
    isMotionReduced ? CROSS_FADE_DURATION_MS : UNLOCK_DURATION_MS,
  );

  const heading = t('unlock.heading');
  const title = localize(achievement.title);
  const condition = localize(achievement.conditionText);
  useAnnouncement(`${heading} ${title}. ${condition}`);

  useEffect(() => {
    if (isFinished) {
      void unlockQueue.finishAnimation();
    }
  }, [isFinished, unlockQueue]);

  const advance = isFinished ? () => void unlockQueue.dismiss() : skipToEnd;
  const skipAll = async (): Promise<void> => {
    await unlockQueue.dismissAll();
    await unlockQueue.finishAnimation();
  };

  const isRevealed = isMotionReduced || timeMs >= REVEAL_TIME_MS;
  const size = getStageSize(
    width,
    height - insets.top - insets.bottom - RESERVED_HEIGHT * fontScale,
  );
  const isNarrow = width / fontScale < MIN_DISPLAY_TITLE_WIDTH;
  return (
    <OverlayLayer label={heading} onRequestClose={advance}>
      <View style={{paddingTop: insets.top}}>
        <QueueBar index={index} totalCount={totalCount} onSkipAll={skipAll} />
      </View>
      <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={skipToEnd}
          style={styles.content}>
          <AppText
            role="heading"
            variant={isNarrow ? 'heading' : 'title'}
            isCentered
            style={styles.heading}>
            {heading}
          </AppText>
          <View aria-hidden style={[styles.stage, {width: size, height: size}]}>
            {/* The layer is painted before Skia is loaded. */}
            {hasStarted && (
              <UnlockCanvas
                achievement={achievement}
                timeMs={timeMs}
                isMotionReduced={isMotionReduced}
                size={size}
              />
            )}
          </View>
          <View style={[styles.caption, !isRevealed && styles.transparent]}>
            <AppText
              role="heading"
              variant={isNarrow ? 'title' : 'display'}
              isCentered
              style={styles.title}>
              {title}
            </AppText>
            <AppText isCentered style={styles.condition}>
              {condition}
            </AppText>
          </View>
        </Pressable>
      </ScrollView>
      <View style={[styles.footer, {marginBottom: insets.bottom}]}>
        <AdvanceButton isFinished={isFinished} onPress={advance} />
      </View>
    </OverlayLayer>
  );
}

const styles = StyleSheet.create({
  scrollContent: {flexGrow: 1},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  heading: {color: overlayPalette.heading, paddingHorizontal: spacing.lg},
  stage: {pointerEvents: 'none'},
  caption: {gap: spacing.sm, minHeight: 88, paddingHorizontal: spacing.lg},
  transparent: {opacity: 0},
  title: {color: overlayPalette.text},
  condition: {color: overlayPalette.textSecondary},
  footer: {paddingHorizontal: spacing.xl, paddingVertical: spacing.lg},
});
