import notifee, {
  AndroidDefaults,
  AndroidImportance,
  AuthorizationStatus,
  type NotificationSettings,
} from '@notifee/react-native';

import type {NotificationPermission, Notifier} from './Notifier';

// Android fixes a channel's sound and vibration at creation; changing either needs a new ID.
const CHANNEL_ID = 'unlocks-v1';

/** The name appears in the system settings, so it follows the system language, not the app's. */
function getChannelName(): string {
  const {locale} = Intl.DateTimeFormat().resolvedOptions();
  return locale.startsWith('ko') ? '업적 달성' : 'Achievement unlocks';
}

function toNotificationPermission({
  authorizationStatus,
}: NotificationSettings): NotificationPermission {
  switch (authorizationStatus) {
    case AuthorizationStatus.NOT_DETERMINED:
      return 'undetermined';
    case AuthorizationStatus.DENIED:
      return 'denied';
    default:
      return 'granted';
  }
}

export function createNativeNotifier(): Notifier {
  // Notifee requires a handler from launch. A tap only opens the app, so there is nothing to handle.
  notifee.onBackgroundEvent(async () => undefined);

  return {
    async getPermission() {
      return toNotificationPermission(await notifee.getNotificationSettings());
    },

    async requestPermission() {
      return toNotificationPermission(
        await notifee.requestPermission({
          alert: true,
          badge: false,
          carPlay: false,
          sound: false,
        }),
      );
    },

    async show(title, body) {
      // A channel without `sound` is silent. Creating an existing channel only updates its name.
      const channelId = await notifee.createChannel({
        id: CHANNEL_ID,
        name: getChannelName(),
        importance: AndroidImportance.DEFAULT,
        vibration: false,
      });
      await notifee.displayNotification({
        title,
        body,
        android: {
          channelId,
          smallIcon: 'ic_notification',
          pressAction: {id: 'default'},
          // Android 7 has no channels and takes the sound and vibration defaults from here.
          defaults: [AndroidDefaults.LIGHTS],
        },
        ios: {foregroundPresentationOptions: {badge: false, sound: false}},
      });
    },
  };
}
