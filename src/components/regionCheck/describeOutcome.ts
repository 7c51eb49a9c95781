import type {TFunction} from 'i18next';
import {describeDistrict} from '../../i18n/describeDistrict';
import {describeErrorCode} from '../../i18n/describeError';
import type {Formatter} from '../../i18n/useFormatter';
import type {RegionCheckVerdict} from '../../services/regions/RegionCheckOutcome';
import type {IconName} from '../Icon';
import type {Tone} from '../tones';

export interface OutcomeDescription {
  tone: Tone;
  icon: IconName;
  title: string;
  message: string;
}

// No status has the error tone, which every mounted panel would announce.
const appearanceByStatus: Record<
  RegionCheckVerdict['status'],
  {tone: Tone; icon: IconName}
> = {
  new: {tone: 'success', icon: 'pin'},
  visited: {tone: 'info', icon: 'check'},
  outside: {tone: 'neutral', icon: 'globe'},
  imprecise: {tone: 'warning', icon: 'target'},
  denied: {tone: 'warning', icon: 'lock'},
  servicesOff: {tone: 'warning', icon: 'gear'},
  timeout: {tone: 'warning', icon: 'clock'},
  playServicesMissing: {tone: 'warning', icon: 'download'},
  unavailable: {tone: 'warning', icon: 'warning'},
  deferred: {tone: 'info', icon: 'offline'},
  rateLimited: {tone: 'neutral', icon: 'clock'},
  failed: {tone: 'warning', icon: 'warning'},
};

export function describeOutcome(
  t: TFunction,
  formatter: Formatter,
  verdict: RegionCheckVerdict,
): OutcomeDescription {
  return {
    ...appearanceByStatus[verdict.status],
    title: t(`regions.outcomes.${verdict.status}.title`),
    message: getMessage(t, formatter, verdict),
  };
}

function getMessage(
  t: TFunction,
  {language, formatDate}: Formatter,
  verdict: RegionCheckVerdict,
): string {
  switch (verdict.status) {
    case 'new':
      return describeDistrict(t, language, verdict.visit);
    case 'visited':
      return t('regions.outcomes.visited.message', {
        district: describeDistrict(t, language, verdict.visit),
        date: formatDate(verdict.visit.firstVisitedOn),
      });
    case 'failed':
      return getFailureMessage(t, verdict.code);
    default:
      return t(`regions.outcomes.${verdict.status}.message`);
  }
}

function getFailureMessage(t: TFunction, code: string): string {
  switch (code) {
    case 'storage_failed':
      return t('errors.storage');
    // The date is the only field of the request that the device can get wrong.
    case 'validation_failed':
      return t('regions.outcomes.failed.wrongDate');
    case 'unknown_district':
      return t('regions.outcomes.failed.unknownDistrict');
    default:
      return describeErrorCode(t, code);
  }
}
