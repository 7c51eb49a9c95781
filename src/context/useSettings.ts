import type {AccountSettings} from '../services/schemas';
import {useAccountState} from './useAccount';

/** The account's settings, unsent changes included. Change them with `useAccount().settings.update`. */
export function useSettings(): AccountSettings {
  return useAccountState(state => state.settings);
}
