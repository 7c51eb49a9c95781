import {
  flushPromises,
  PASSWORD,
  setUpEnvironment,
  UNAVAILABLE,
} from '../support/TestDevice';

const NEW_PASSWORD = 'squirrel-9-winter';
const environment = setUpEnvironment();
let device;
let auth;

beforeEach(async () => {
  device = await environment.launchDevice();
  auth = device.services.auth;
});

async function signInWithKakao(targetDevice) {
  const result = await targetDevice.services.auth.signInWithProvider('kakao');
  await flushPromises();
  return result;
}

describe('sign-up', () => {
  it('holds a recovery code in memory until it is acknowledged', async () => {
    await device.signUp();
    const {pendingRecoveryCode} = device.session;
    expect(pendingRecoveryCode).toEqual(expect.any(String));
    expect([...device.adapters.storage.entries.values()].join()).not.toContain(
      pendingRecoveryCode,
    );

    auth.acknowledgeRecoveryCode();
    expect(device.session.pendingRecoveryCode).toBeNull();
  });

  it('succeeds when the recovery code cannot be created', async () => {
    device.connection.addFault(UNAVAILABLE, {route: 'POST /account'});
    await device.signUp();

    expect(device.session).toMatchObject({
      status: 'signedIn',
      pendingRecoveryCode: null,
    });
  });

  it('rejects a taken login ID with its code', async () => {
    await environment.launchSignedUpDevice();

    await expect(device.signUp()).rejects.toMatchObject({
      code: 'login_id_taken',
    });
  });

  it('stores neither the password nor the token outside the keychain', async () => {
    await device.signUp();
    const storedText = [...device.adapters.storage.entries.values()].join();

    expect(storedText).not.toContain(PASSWORD);
    expect(storedText).not.toContain(device.adapters.tokenStorage.token);
  });
});

it('stays signed out after invalid credentials', async () => {
  await expect(device.signIn()).rejects.toMatchObject({
    code: 'invalid_credentials',
  });
  expect(device.session).toEqual({status: 'signedOut', reason: null});
});

describe('provider sign-in', () => {
  it.each([
    ['kakao', 1],
    ['apple', 1],
    ['google', 0],
  ])('signs in with %s after %i nonce requests', async (name, nonceCount) => {
    expect(await auth.signInWithProvider(name)).toBe('signedIn');
    expect(device.session.user.authProvider).toBe(name);
    expect(device.connection.findRequests('POST /auth/nonce')).toHaveLength(
      nonceCount,
    );
  });

  it.each(['cancelled', 'refused'])('reports a %s sign-in', async outcome => {
    device.adapters.identityProviders.kakao.outcome = outcome;

    expect(await signInWithKakao(device)).toBe(outcome);
    expect(device.session.status).toBe('signedOut');
  });

  it('reports a provider that the build lacks', async () => {
    device.adapters.identityProviders.kakao.isConfigured = false;

    expect(await signInWithKakao(device)).toBe('unconfigured');
  });

  it('reports a provider that the server lacks', async () => {
    device.connection.addFault(
      {kind: 'status', status: 422, body: {code: 'provider_not_configured'}},
      {route: 'POST /auth/kakao'},
    );

    expect(await signInWithKakao(device)).toBe('unconfigured');
  });
});

describe('password care', () => {
  let recoveryCode;

  beforeEach(async () => {
    await device.signUp();
    recoveryCode = device.session.pendingRecoveryCode;
    auth.acknowledgeRecoveryCode();
  });

  it('signs in with a recovery code and offers a new one', async () => {
    const newDevice = await environment.launchDevice();
    await newDevice.services.auth.recoverAccount({
      loginId: 'mina',
      recoveryCode,
      newPassword: NEW_PASSWORD,
    });

    expect(newDevice.session.pendingRecoveryCode).toEqual(expect.any(String));
    expect(newDevice.session.pendingRecoveryCode).not.toBe(recoveryCode);
  });

  it('stays signed in after a password change and offers a new code', async () => {
    await auth.changePassword(PASSWORD, NEW_PASSWORD);
    await device.sync();

    expect(device.session.pendingRecoveryCode).toEqual(expect.any(String));
  });

  it('stays signed in after a wrong current password', async () => {
    await expect(auth.createRecoveryCode('wrong-1234')).rejects.toMatchObject({
      code: 'wrong_password',
    });
    expect(device.session.status).toBe('signedIn');
  });
});

describe('account deletion', () => {
  const deletedSession = {
    status: 'signedOut',
    reason: {kind: 'accountDeleted'},
  };

  beforeEach(async () => {
    await signInWithKakao(device);
    await device.createRecord();
  });

  it('erases the device and signs out', async () => {
    await auth.deleteAccount();

    expect(device.session).toEqual(deletedSession);
    expect([...device.adapters.storage.entries.keys()]).toEqual([]);
  });

  it('succeeds when repeated after a lost response', async () => {
    device.connection.addFault({kind: 'lostResponse'});
    await expect(auth.deleteAccount()).rejects.toMatchObject({
      code: 'unreachable',
    });
    await auth.deleteAccount();

    expect(device.session).toEqual(deletedSession);
  });

  it('clears a second device, whose next sign-in inherits nothing', async () => {
    const otherDevice = await environment.launchDevice();
    await signInWithKakao(otherDevice);
    await auth.deleteAccount();
    await otherDevice.createRecord();
    expect(otherDevice.session).toEqual(deletedSession);

    await signInWithKakao(otherDevice);
    expect(otherDevice.titles).toEqual([]);
    expect(otherDevice.state.unlockedIds.size).toBe(0);
  });
});
