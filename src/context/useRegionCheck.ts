import {useEffect, useReducer} from 'react';
import {useStore} from 'zustand';
import type {LocationPermission} from '../platform/location/LocationProvider';
import type {RegionCheckState} from '../services/regions/RegionCheckService';
import {useAccount} from './useAccount';

const COUNTDOWN_INTERVAL_MS = 1000;

/** Its actions are `checkNow`, `requestPermission` and `acknowledgeNewVisit` of `useAccount().regions`. */
export function useRegionCheck(): RegionCheckState {
  return useStore(useAccount().regions.store);
}

/** Read again on each foreground; null until the first read. */
export function useLocationPermission(): LocationPermission | null {
  return useStore(useAccount().regions.store, state => state.permission);
}

/** The seconds until the next manual check is allowed. It re-renders each second until 0. */
export function useCooldownSeconds(): number {
  const {regions} = useAccount();
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const seconds = useStore(regions.store, () => regions.getCooldownSeconds());
  const isCountingDown = seconds > 0;
  useEffect(() => {
    if (isCountingDown) {
      const timer = setInterval(rerender, COUNTDOWN_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [isCountingDown]);
  return seconds;
}
