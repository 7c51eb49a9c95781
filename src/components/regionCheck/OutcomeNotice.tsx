import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/useServices';
import {useFormatter} from '../../i18n/useFormatter';
import type {RegionCheckVerdict} from '../../services/regions/RegionCheckOutcome';
import {Button} from '../Button';
import {Notice} from '../Notice';
import {useToast} from '../Toast';
import {describeOutcome} from './describeOutcome';

export function OutcomeNotice({
  verdict,
}: {
  verdict: RegionCheckVerdict;
}): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const showToast = useToast();
  const {linkOpener} = useServices().adapters;
  // The app's page in the system settings has the permission and the precise location switch.
  const hasSettingsButton =
    verdict.status === 'denied' || verdict.status === 'imprecise';
  const openSystemSettings = (): Promise<void> =>
    linkOpener
      .openSystemSettings()
      .catch(() => showToast(t('settings.systemSettingsFailed'), 'error'));
  return (
    <Notice {...describeOutcome(t, formatter, verdict)}>
      {hasSettingsButton && (
        <Button
          label={t('common.openSettings')}
          variant="secondary"
          size="small"
          onPress={openSystemSettings}
        />
      )}
    </Notice>
  );
}
