import {makeStyles} from '@rneui/themed';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {BadgeFrame} from '../../../components/BadgeFrame';
import {FlatPressable} from '../../../components/FlatPressable';
import {Icon} from '../../../components/Icon';
import {ProgressBar} from '../../../components/ProgressBar';
import type {Achievement} from '../../../domain/catalog';
import {describeProgress} from '../../../i18n/describeProgress';
import {useFormatter} from '../../../i18n/useFormatter';
import {spacing} from '../../../theme/metrics';
import type {SlotState} from './slotState';

interface SlotProps extends SlotState {
  achievement: Achievement;
  /** Sets the title in the system font, whose longest word fits a narrow column. */
  isNarrow: boolean;
  onOpen: (achievementId: string) => void;
}

export const Slot = memo(function Slot({
  achievement,
  isLocked,
  isRecent,
  isProvisional,
  isNarrow,
  onOpen,
  ...progress
}: SlotProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles();
  const caption = formatter.localize(
    isLocked ? achievement.conditionText : achievement.title,
  );
  const hasProgress = isLocked && progress.target > 1;
  const label = [
    caption,
    t(isLocked ? 'book.slot.locked' : 'book.slot.unlocked'),
    hasProgress &&
      describeProgress(t, formatter, achievement, progress, 'spoken'),
    isRecent && t('book.slot.recent'),
    isProvisional && t('book.slot.provisional'),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <FlatPressable
      aria-label={label}
      onPress={() => onOpen(achievement.id)}
      style={styles.slot}>
      <View>
        <BadgeFrame
          achievement={achievement}
          size={72}
          isLocked={isLocked}
          style={styles.frame}
        />
        {hasProgress && (
          <View style={styles.bar}>
            <ProgressBar {...progress} maxSegmentCount={10} height={4} />
          </View>
        )}
        {isRecent && (
          <AppText
            variant="label"
            color="textOnFill"
            maxFontSizeMultiplier={1}
            style={styles.recentMark}>
            {t('book.slot.recentMark')}
          </AppText>
        )}
        {isProvisional && (
          <View style={styles.provisionalMark}>
            <Icon name="clock" color="warning" size={12} />
          </View>
        )}
      </View>
      <AppText
        variant={isLocked || isNarrow ? 'small' : 'label'}
        color={isLocked ? 'textSecondary' : 'text'}
        isCentered
        style={!isLocked && isNarrow && styles.narrowTitle}>
        {caption}
      </AppText>
      {hasProgress && progress.current > 0 && (
        <AppText variant="label" color="accent" isCentered>
          {describeProgress(t, formatter, achievement, progress)}
        </AppText>
      )}
    </FlatPressable>
  );
});

const useStyles = makeStyles(({colors}) => ({
  slot: {gap: spacing.xs},
  narrowTitle: {fontWeight: '600', marginHorizontal: -2},
  frame: {height: 100, padding: 0},
  bar: {position: 'absolute', left: 10, right: 10, bottom: 8},
  recentMark: {
    position: 'absolute',
    top: -4,
    right: -2,
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    backgroundColor: colors.dangerFill,
  },
  provisionalMark: {
    position: 'absolute',
    top: -4,
    left: -2,
    padding: 2,
    borderWidth: 1,
    borderColor: colors.warning,
    backgroundColor: colors.warningSurface,
  },
}));
