// Only the native module is replaced, so the assertions see Notifee's defaults as the device would.
const nativeModule = {
  ANDROID_API_LEVEL: 36,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createChannel: jest.fn(async () => undefined),
  displayNotification: jest.fn(async () => undefined),
  getNotificationSettings: jest.fn(),
  requestPermission: jest.fn(async () => ({authorizationStatus: 1})),
};

/** Notifee reads the platform when it loads, so each test loads it again. */
function loadNotifier(platform: 'android' | 'ios') {
  jest.resetModules();
  const reactNative = jest.requireActual('react-native');
  reactNative.Platform.OS = platform;
  reactNative.NativeModules.NotifeeApiModule = nativeModule;
  return jest
    .requireActual('../../../src/platform/notifications/nativeNotifier')
    .createNativeNotifier();
}

beforeEach(() => jest.clearAllMocks());

it.each([
  [-1, 'undetermined'],
  [0, 'denied'],
  [1, 'granted'],
  [2, 'granted'],
])('maps authorization status %d to %s', async (status, expected) => {
  nativeModule.getNotificationSettings.mockResolvedValue({
    authorizationStatus: status,
  });
  expect(await loadNotifier('ios').getPermission()).toBe(expected);
});

it('asks iOS for alerts without sounds', async () => {
  expect(await loadNotifier('ios').requestPermission()).toBe('granted');
  expect(nativeModule.requestPermission).toHaveBeenCalledWith(
    expect.objectContaining({alert: true, sound: false}),
  );
});

it('shows a silent banner on iOS', async () => {
  await loadNotifier('ios').show('Unlocked', 'First record');
  const [notification] = nativeModule.displayNotification.mock.lastCall;
  expect(notification).toMatchObject({
    title: 'Unlocked',
    body: 'First record',
    ios: {foregroundPresentationOptions: {banner: true, sound: false}},
  });
  expect(notification.ios.sound).toBeUndefined();
});

it('creates an Android channel without sound or vibration', async () => {
  await loadNotifier('android').show('Unlocked', 'First record');
  const [channel] = nativeModule.createChannel.mock.lastCall;
  expect(channel.vibration).toBe(false);
  expect(channel.sound).toBeUndefined();
});

it('posts to that channel with the pixel icon and only the lights default', async () => {
  await loadNotifier('android').show('Unlocked', 'First record');
  const [channel] = nativeModule.createChannel.mock.lastCall;
  expect(
    nativeModule.displayNotification.mock.lastCall[0].android,
  ).toMatchObject({
    channelId: channel.id,
    smallIcon: 'ic_notification',
    defaults: [4],
  });
});

it('names the channel in Korean on a Korean device', async () => {
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValueOnce({locale: 'ko-KR'});
  await loadNotifier('android').show('Unlocked', 'First record');
  expect(nativeModule.createChannel.mock.lastCall[0].name).toBe('업적 달성');
});
