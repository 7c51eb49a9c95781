import {useStore} from 'zustand';
import type {LocalDate} from '../domain/types';
import {useServices} from './useServices';

/** The device's local date. It changes at midnight and on foreground. */
export function useToday(): LocalDate {
  return useStore(useServices().device.store, state => state.today);
}
