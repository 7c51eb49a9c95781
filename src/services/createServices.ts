import type {AxiosAdapter} from 'axios';
import type {PlatformAdapters} from '../platform/PlatformAdapters';
import {AuthApi} from './api/AuthApi';
import {HttpClient} from './api/HttpClient';
import {DeviceService} from './device/DeviceService';
import {
  NotificationService,
  type UnlockNotificationFormatter,
} from './device/NotificationService';
import {PreferenceService} from './device/PreferenceService';
import {type Scheduler, systemScheduler} from './Scheduler';
import {AuthService} from './session/AuthService';
import {SessionService} from './session/SessionService';
import {SessionStorage} from './session/SessionStorage';
import {DocumentStorage} from './storage/DocumentStorage';

export interface ServiceOptions {
  adapters: PlatformAdapters;
  apiUrl: string;
  formatUnlockNotification: UnlockNotificationFormatter;
  /** Replaces the network. It must reject when the request's `signal` aborts. */
  httpAdapter?: AxiosAdapter;
  scheduler?: Scheduler;
  /** The source of retry jitter, in [0, 1). */
  getRandom?: () => number;
}

export interface Services {
  adapters: PlatformAdapters;
  apiUrl: string;
  auth: AuthService;
  device: DeviceService;
  notifications: NotificationService;
  preferences: PreferenceService;
  /** While signed in, `session.signedIn.account` holds the account's services. */
  session: SessionService;
  /** Resolves when the session has left the `restoring` state. It never waits for the network. */
  start(): Promise<void>;
  /** Cancels every timer, subscription and request at once, and resolves when no write is running. */
  stop(): Promise<void>;
}

export function createServices({
  adapters,
  apiUrl,
  formatUnlockNotification,
  httpAdapter,
  scheduler = systemScheduler,
  getRandom = Math.random,
}: ServiceOptions): Services {
  const http = new HttpClient(apiUrl, scheduler, httpAdapter);
  const authApi = new AuthApi(http);
  const deviceStorage = new DocumentStorage(adapters.storage, 'device/');
  const device = new DeviceService(adapters, scheduler);
  const preferences = new PreferenceService(deviceStorage);
  const notifications = new NotificationService(
    adapters.notifier,
    preferences,
    formatUnlockNotification,
  );
  const session = new SessionService({
    adapters,
    authApi,
    getRandom,
    http,
    notifications,
    preferences,
    scheduler,
    sessionStorage: new SessionStorage(deviceStorage, adapters),
  });
  const subscriptions: (() => void)[] = [];

  const refreshDevice = (): void => {
    device.refresh();
    void notifications.refreshPermission();
    void session.refreshTokenIfDue();
  };

  return {
    adapters,
    apiUrl,
    auth: new AuthService(session, authApi, http, adapters),
    device,
    notifications,
    preferences,
    session,
    start() {
      subscriptions.push(
        adapters.lifecycle.subscribeToForeground(refreshDevice),
        adapters.network.subscribe(refreshDevice),
      );
      refreshDevice();
      return session.start();
    },
    stop() {
      subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
      device.stop();
      const stopping = session.stop();
      http.abortActiveRequests();
      return stopping;
    },
  };
}
