import {use} from 'react';
import type {Services} from '../services/createServices';
import {ServicesContext} from './ServicesProvider';

/**
 * The services that exist while signed out too: `auth` (sign-in and account actions), `session`
 * (`signOut`, `retryRestore`), `preferences`, `notifications`, and the platform's `adapters`.
 */
export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesProvider ancestor');
  }
  return services;
}
