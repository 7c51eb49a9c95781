export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

export interface Notifier {
  /** Reads the permission without prompting. Android reports `denied` before the first prompt too. */
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Shows a local notification with no sound or vibration. */
  show(title: string, body: string): Promise<void>;
}
