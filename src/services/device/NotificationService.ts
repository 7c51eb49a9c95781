import {createStore} from 'zustand/vanilla';
import type {
  NotificationPermission,
  Notifier,
} from '../../platform/notifications/Notifier';
import {ignoreServiceError} from '../errors';
import type {PreferenceService} from './PreferenceService';

export type UnlockNotificationFormatter = (achievementId: string) => {
  title: string;
  body: string;
};

export interface NotificationState {
  /** Null until the first read completes. */
  permission: NotificationPermission | null;
}

/** The system's notification permission and the unlock notifications. A notifier error counts as a denial. */
export class NotificationService {
  readonly store = createStore<NotificationState>(() => ({permission: null}));

  constructor(
    private readonly notifier: Notifier,
    private readonly preferences: PreferenceService,
    private readonly formatUnlockNotification: UnlockNotificationFormatter,
  ) {}

  get isPermissionAsked(): boolean {
    return this.preferences.store.getState().isNotificationPermissionAsked;
  }

  refreshPermission(): Promise<NotificationPermission> {
    return this.publishPermission(this.notifier.getPermission());
  }

  /** Shows the system prompt, if the system still allows one. */
  async requestPermission(): Promise<NotificationPermission> {
    await this.preferences
      .update({isNotificationPermissionAsked: true})
      .catch(ignoreServiceError);
    return this.publishPermission(this.notifier.requestPermission());
  }

  /** Resolves to whether the notification was shown. */
  async showUnlock(achievementId: string): Promise<boolean> {
    if ((await this.refreshPermission()) !== 'granted') {
      return false;
    }
    const {title, body} = this.formatUnlockNotification(achievementId);
    return this.notifier.show(title, body).then(
      () => true,
      () => false,
    );
  }

  private async publishPermission(
    result: Promise<NotificationPermission>,
  ): Promise<NotificationPermission> {
    const permission = await result.catch(() => 'denied' as const);
    this.store.setState({permission});
    return permission;
  }
}
