import {useStore} from 'zustand';
import type {Preferences} from '../services/device/PreferenceService';
import {useServices} from './useServices';

/** Loaded before the session leaves `restoring`. Change them with `useServices().preferences.update`. */
export function usePreferences(): Preferences {
  return useStore(useServices().preferences.store);
}
