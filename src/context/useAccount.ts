import {use} from 'react';
import {useStore} from 'zustand';
import type {Account} from '../services/account/Account';
import type {AccountState} from '../services/account/accountState';
import {AccountContext} from './ServicesProvider';

/**
 * The signed-in account's actions: `records` (create, update, delete, and the resolution of failed
 * writes), `settings`, `regions`, `unlockQueue` and `sync`. Reading it causes no re-render.
 */
export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) {
    throw new Error('useAccount requires a signed-in session');
  }
  return account;
}

/** Re-renders when the result of `selector` changes identity. */
export function useAccountState<Selected>(
  selector: (state: AccountState) => Selected,
): Selected {
  return useStore(useAccount().data.store, selector);
}
