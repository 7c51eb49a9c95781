import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../i18n/useFormatter';
import type {RegionCheckVerdict} from '../../services/regions/RegionCheckOutcome';
import {Notice} from '../Notice';
import {SystemSettingsButton} from '../SystemSettingsButton';
import {describeOutcome} from './describeOutcome';

export function OutcomeNotice({
  verdict,
}: {
  verdict: RegionCheckVerdict;
}): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  // The app's page in the system settings has the permission and the precise location switch.
  const hasSettingsButton =
    verdict.status === 'denied' || verdict.status === 'imprecise';
  return (
    <Notice {...describeOutcome(t, formatter, verdict)}>
      {hasSettingsButton && <SystemSettingsButton />}
    </Notice>
  );
}
