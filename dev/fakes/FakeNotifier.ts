import type {
  NotificationPermission,
  Notifier,
} from '../../src/platform/notifications/Notifier';
import {FakePermission} from './FakePermission';

export class FakeNotifier
  extends FakePermission<NotificationPermission>
  implements Notifier
{
  /** Every `show` call, whatever the permission. */
  readonly shownNotifications: {title: string; body: string}[] = [];

  constructor(onChange?: () => void) {
    super('undetermined', 'granted', onChange);
  }

  async show(title: string, body: string): Promise<void> {
    this.shownNotifications.push({title, body});
    this.onChange?.();
  }
}
