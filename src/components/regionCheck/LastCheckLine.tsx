import {startOfDay} from 'date-fns/startOfDay';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useRegionCheck} from '../../context/useRegionCheck';
import {useServices} from '../../context/useServices';
import {useSettings} from '../../context/useSettings';
import {useToday} from '../../context/useToday';
import {describeDistrict} from '../../i18n/describeDistrict';
import {useFormatter} from '../../i18n/useFormatter';
import {describeOutcome} from './describeOutcome';
import {StatusLine} from './StatusLine';

/** Today's latest result. After a restart, the account's settings still say whether today was checked. */
export function LastCheckLine(): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const {activeSource, lastOutcome} = useRegionCheck();
  const {autoLocation, lastAutoCheckDate} = useSettings();
  const {clock} = useServices().adapters;
  const outcome =
    lastOutcome && lastOutcome.checkedAt >= startOfDay(clock.getNow()).getTime()
      ? lastOutcome
      : null;

  if (activeSource !== null) {
    return <StatusLine icon="target" text={t('regions.check.locating')} />;
  }
  if (outcome && 'visit' in outcome) {
    const district = describeDistrict(t, formatter.language, outcome.visit);
    return (
      <StatusLine
        icon="check"
        text={t('regions.lastCheck.found', {district})}
      />
    );
  }
  if (outcome?.source === 'auto') {
    const {icon, title, message} = describeOutcome(t, formatter, outcome);
    return <StatusLine icon={icon} text={`${title}. ${message}`} />;
  }
  if (!autoLocation) {
    return <StatusLine icon="info" text={t('regions.lastCheck.off')} />;
  }
  return lastAutoCheckDate === today ? (
    <StatusLine icon="check" text={t('regions.lastCheck.done')} />
  ) : (
    <StatusLine icon="calendar" text={t('regions.lastCheck.due')} />
  );
}
