import {NativeModules} from 'react-native';

const passwordsByService = new Map();
const keychainModule = {
  setGenericPasswordForOptions: jest.fn(async ({service}, _, password) => {
    passwordsByService.set(service, password);
    return {service};
  }),
  getGenericPasswordForOptions: async ({service}) =>
    passwordsByService.has(service) && {
      password: passwordsByService.get(service),
    },
  resetGenericPasswordForOptions: async ({service}) =>
    passwordsByService.delete(service),
};
NativeModules.RNKeychainManager = keychainModule;

// Loaded after the native module's stand-in is installed.
const {createNativeTokenStorage} = jest.requireActual(
  '../../../src/platform/storage/nativeTokenStorage',
);

beforeEach(async () => {
  passwordsByService.clear();
  await createNativeTokenStorage().setToken('session-token');
});

it('returns the token after a restart', async () => {
  expect(await createNativeTokenStorage().getToken()).toBe('session-token');
});

it('returns null after the token is cleared', async () => {
  const tokenStorage = createNativeTokenStorage();
  await tokenStorage.clearToken();
  expect(await tokenStorage.getToken()).toBeNull();
});

it('binds the token to this device', () => {
  const [options] = keychainModule.setGenericPasswordForOptions.mock.lastCall;
  expect(options.accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
});

it('rejects when the keychain does not store the token', async () => {
  keychainModule.setGenericPasswordForOptions.mockResolvedValueOnce(false);
  await expect(createNativeTokenStorage().setToken('next')).rejects.toThrow(
    'did not store',
  );
});
