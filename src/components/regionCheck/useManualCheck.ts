import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {useAccount, useAccountState} from '../../context/useAccount';
import {useCooldownSeconds, useRegionCheck} from '../../context/useRegionCheck';
import {useToday} from '../../context/useToday';
import type {LocalDate} from '../../domain/types';
import {useFormatter} from '../../i18n/useFormatter';
import type {LocationPermission} from '../../platform/location/LocationProvider';
import type {RegionCheckVerdict} from '../../services/regions/RegionCheckOutcome';
import {useAsyncAction} from '../../utils/useAsyncAction';
import {describeOutcome} from './describeOutcome';

export interface ManualCheck {
  permission: LocationPermission | null;
  isLocating: boolean;
  cooldownSeconds: number;
  /** The result that this panel shows, or null. */
  verdict: RegionCheckVerdict | null;
  startCheck: () => void;
}

/** The conditions under which a panel's check ended. */
interface CheckContext {
  date: LocalDate;
  permission: LocationPermission | null;
}

/** A result belongs to the panel that asked for it, until the focus, the date or the permission changes. */
export function useManualCheck(): ManualCheck {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const {regions} = useAccount();
  const {permission, activeSource, lastOutcome} = useRegionCheck();
  const cooldownSeconds = useCooldownSeconds();
  const isDeferred = useAccountState(state => state.isRegionCheckDeferred);
  const {activeName, runAction} = useAsyncAction<'check'>();
  const [context, setContext] = useState<CheckContext | null>(null);
  useFocusEffect(useCallback(() => () => setContext(null), []));

  async function checkAndAnnounce(): Promise<void> {
    const outcome = await regions.checkNow();
    setContext({date: today, permission: regions.store.getState().permission});
    // The celebration announces a new district.
    if (outcome.status !== 'new') {
      const {title, message} = describeOutcome(t, formatter, outcome);
      AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
    }
  }

  function selectVerdict(): RegionCheckVerdict | null {
    const isCurrent =
      context?.date === today && context.permission === permission;
    const outcome = isCurrent ? lastOutcome : null;
    if (permission !== 'granted') {
      const isDenied = permission === 'blocked' || outcome?.status === 'denied';
      return isDenied ? {status: 'denied'} : null;
    }
    if (isDeferred) {
      return {status: 'deferred'};
    }
    const isObsolete =
      outcome?.status === 'rateLimited' && cooldownSeconds === 0;
    return isObsolete ? null : outcome;
  }

  return {
    permission,
    isLocating: activeName !== null || activeSource === 'manual',
    cooldownSeconds,
    verdict: selectVerdict(),
    startCheck: () => void runAction('check', checkAndAnnounce),
  };
}
