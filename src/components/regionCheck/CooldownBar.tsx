import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MANUAL_COOLDOWN_SECONDS} from '../../services/regions/RegionCheckService';
import {spacing} from '../../theme/metrics';
import {AppText} from '../AppText';
import {ProgressBar} from '../ProgressBar';

/** The label is constant, because a screen reader repeats a focused label whenever it changes. */
export function CooldownBar({seconds}: {seconds: number}): ReactElement {
  const {t} = useTranslation();
  return (
    <View accessible role="img" aria-label={t('regions.check.spokenCountdown')}>
      <View aria-hidden style={styles.column}>
        <ProgressBar
          current={seconds}
          target={MANUAL_COOLDOWN_SECONDS}
          height={4}
        />
        <AppText variant="label" color="textSecondary" isCentered>
          {t('regions.check.countdown', {seconds})}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {gap: spacing.xs},
});
