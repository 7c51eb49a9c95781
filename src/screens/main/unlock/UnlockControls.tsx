import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {FlatPressable} from '../../../components/FlatPressable';
import {RaisedPressable} from '../../../components/RaisedPressable';
import {minTouchSize, spacing} from '../../../theme/metrics';
import {overlayPalette} from '../../../theme/palette';

/** The fewest waiting unlocks for which "Skip all" is offered. */
const MIN_SKIPPABLE_COUNT = 2;

interface QueueBarProps {
  index: number;
  totalCount: number;
  onSkipAll: () => void;
}

export function QueueBar({
  index,
  totalCount,
  onSkipAll,
}: QueueBarProps): ReactElement {
  const {t} = useTranslation();
  const position = index + 1;
  return (
    <View style={styles.bar}>
      {totalCount > 1 && (
        <AppText variant="label" style={styles.position}>
          {t('unlock.position', {position, totalCount})}
        </AppText>
      )}
      {totalCount - position >= MIN_SKIPPABLE_COUNT && (
        <FlatPressable onPress={() => onSkipAll()} style={styles.skipAll}>
          <AppText variant="label" style={styles.secondaryLabel}>
            {t('unlock.skipAll')}
          </AppText>
        </FlatPressable>
      )}
    </View>
  );
}

interface AdvanceButtonProps {
  isFinished: boolean;
  onPress: () => void;
}

/**
 * "Skip", then "OK". It lies where the form's Save button was, so a second tap on Save must not
 * dismiss the unlock. It is one element in both states, so that it keeps the focus.
 */
export function AdvanceButton({
  isFinished,
  onPress,
}: AdvanceButtonProps): ReactElement {
  const {t} = useTranslation();
  const {background, buttonEdge, buttonFill, ray} = overlayPalette;
  return (
    <RaisedPressable
      onPress={() => onPress()}
      borderColor={isFinished ? buttonEdge : ray}
      fillColor={isFinished ? buttonFill : background}
      edgeColor={isFinished ? buttonEdge : ray}>
      <AppText
        variant="heading"
        style={isFinished ? styles.primaryLabel : styles.secondaryLabel}>
        {t(isFinished ? 'common.ok' : 'unlock.skipAnimation')}
      </AppText>
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: minTouchSize,
    paddingHorizontal: spacing.xl,
  },
  position: {color: overlayPalette.highlight},
  skipAll: {justifyContent: 'center'},
  primaryLabel: {color: overlayPalette.buttonText},
  secondaryLabel: {color: overlayPalette.textSecondary},
});
