import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/metrics';
import {Button} from '../Button';
import {CooldownBar} from './CooldownBar';
import {LastCheckLine} from './LastCheckLine';
import {OutcomeNotice} from './OutcomeNotice';
import {StatusLine} from './StatusLine';
import {useManualCheck} from './useManualCheck';

interface RegionCheckPanelProps {
  /** The screen's main action: a large button, and the automatic check's last result. */
  isProminent?: boolean;
}

/** "Check here now" with its countdown, its result and the state of the permission. */
export function RegionCheckPanel({
  isProminent = false,
}: RegionCheckPanelProps): ReactElement {
  const {t} = useTranslation();
  const {permission, isLocating, cooldownSeconds, verdict, startCheck} =
    useManualCheck();
  const isBlocked = permission === 'blocked';

  function renderStatus(): ReactElement | null {
    if (isLocating && permission === 'granted') {
      return <StatusLine icon="target" text={t('regions.check.locating')} />;
    }
    if (verdict) {
      return <OutcomeNotice verdict={verdict} />;
    }
    if (permission === 'requestable') {
      return <StatusLine icon="lock" text={t('regions.permission.needed')} />;
    }
    return isProminent && permission === 'granted' ? <LastCheckLine /> : null;
  }

  return (
    <View style={styles.panel}>
      {/* Android reports a dismissed prompt as blocked, so the Regions tab can always ask again. */}
      {(isProminent || !isBlocked) && (
        <Button
          label={t('regions.check.button')}
          icon="target"
          variant={isProminent && !isBlocked ? 'primary' : 'secondary'}
          size={isProminent ? 'large' : 'small'}
          isBusy={isLocating}
          isDisabled={cooldownSeconds > 0}
          onPress={startCheck}
        />
      )}
      {cooldownSeconds > 0 && <CooldownBar seconds={cooldownSeconds} />}
      {renderStatus()}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {gap: spacing.sm},
});
