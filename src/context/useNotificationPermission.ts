import {useStore} from 'zustand';
import type {NotificationPermission} from '../platform/notifications/Notifier';
import {useServices} from './useServices';

/**
 * The system's permission, read again on each foreground; null until the first read. Android
 * reports `denied` before the first prompt, which `isNotificationPermissionAsked` in the
 * preferences tells apart. `useServices().notifications.requestPermission` prompts.
 */
export function useNotificationPermission(): NotificationPermission | null {
  return useStore(useServices().notifications.store, state => state.permission);
}
