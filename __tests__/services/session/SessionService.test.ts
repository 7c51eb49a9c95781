import {getUnsentRecordCount} from '../../../src/services/account/accountState';
import {flushPromises, setUpEnvironment} from '../support/TestDevice';

const DAY_MS = 24 * 60 * 60_000;
const environment = setUpEnvironment();
let device;

beforeEach(async () => {
  device = await environment.launchSignedUpDevice();
});

function listAccountKeys() {
  return [...device.adapters.storage.entries.keys()].filter(key =>
    key.startsWith('account/'),
  );
}

async function signOut() {
  await device.services.session.signOut();
  await flushPromises();
}

async function createPendingRecords() {
  await device.setOnline(false);
  for (const title of ['A', 'B', 'C']) {
    await device.createRecord({title});
  }
}

describe('launch', () => {
  it('restores the account offline', async () => {
    await device.createRecord({title: 'A'});
    await device.setOnline(false);
    await device.launch();

    expect(device.session.user.loginId).toBe('mina');
    expect(device.titles).toEqual(['A']);
  });

  it('does not inherit a keychain token after a reinstall', async () => {
    device.adapters.storage.entries.clear();
    await device.launch();

    expect(device.session).toEqual({status: 'signedOut', reason: null});
    expect(device.adapters.tokenStorage.token).toBeNull();
  });

  it('asks for sign-in when the keychain fails twice', async () => {
    jest
      .spyOn(device.adapters.tokenStorage, 'getToken')
      .mockRejectedValue(new Error('Keystore error'));
    await device.launch();
    expect(device.session.status).toBe('storageError');

    await device.services.session.retryRestore();
    expect(device.session.reason.kind).toBe('expired');
  });

  it('works again on the same services after stop', async () => {
    await device.services.stop();
    await device.services.start();

    expect((await device.createRecord()).syncState).toBe('synced');
  });
});

it('leaves no timer after stop, even with a request in flight', async () => {
  device.connection.holdNext('POST /records');
  await device.createRecord();
  await device.services.stop();
  await flushPromises();

  expect(jest.getTimerCount()).toBe(0);
});

describe('token refresh', () => {
  it('leaves a recent token alone', async () => {
    await device.emitForeground();

    expect(device.connection.findRequests('POST /auth/refresh')).toEqual([]);
  });

  it('keeps a session in use alive beyond 90 days', async () => {
    for (let index = 0; index < 3; index++) {
      environment.clock.advanceTime(60 * DAY_MS);
      await device.launch();
    }

    expect(device.session.status).toBe('signedIn');
    expect(device.connection.findRequests('POST /auth/refresh')).toHaveLength(
      3,
    );
  });
});

describe('sign-out', () => {
  it('counts unsent records, not writes, for its warning', async () => {
    await createPendingRecords();
    await device.updateRecord(device.state.records[0], {title: 'Edited'});

    expect(getUnsentRecordCount(device.state)).toBe(3);
  });

  it('erases the account from the device, also offline', async () => {
    await createPendingRecords();
    await signOut();

    expect(device.session).toEqual({status: 'signedOut', reason: null});
    expect(listAccountKeys()).toEqual([]);
    expect(device.adapters.tokenStorage.token).toBeNull();
  });

  it('revokes the token', async () => {
    await signOut();

    expect(device.connection.findRequests('POST /auth/signout')).toMatchObject([
      {status: 204},
    ]);
  });

  it('passes no pending record on to the next user', async () => {
    await createPendingRecords();
    await signOut();
    await device.setOnline(true);
    await device.signUp('joon');

    expect(device.titles).toEqual([]);
    expect(environment.listServerTitles('joon')).toEqual([]);
  });

  it('stores nothing from a response that arrives afterwards', async () => {
    const upload = device.connection.holdNext('POST /records', 'heldResponse');
    await device.createRecord();
    await signOut();
    upload.release();
    await flushPromises();

    expect(listAccountKeys()).toEqual([]);
  });

  it('rejects and stays usable when storage fails', async () => {
    device.adapters.storage.failNextWrite();

    await expect(signOut()).rejects.toMatchObject({code: 'storage_failed'});
    expect((await device.createRecord()).syncState).toBe('synced');
  });

  it('finishes an interrupted erasure at the next launch', async () => {
    await createPendingRecords();
    device.adapters.storage.failNextRead();
    await signOut();
    expect(listAccountKeys()).not.toEqual([]);

    await device.launch();
    expect(listAccountKeys()).toEqual([]);
  });

  it('keeps the preferences of the device', async () => {
    await device.services.preferences.update({theme: 'dark'});
    await signOut();
    await device.launch();

    expect(device.services.preferences.store.getState().theme).toBe('dark');
  });
});

describe('an expired session with three pending records', () => {
  beforeEach(async () => {
    await createPendingRecords();
    environment.server.revokeSessions('mina');
    await device.setOnline(true);
  });

  it('asks the same user to sign in, also after a restart', async () => {
    await device.launch();

    expect(device.session).toMatchObject({
      status: 'signedOut',
      reason: {kind: 'expired', user: {loginId: 'mina'}},
    });
  });

  it('uploads them after the same user signs in', async () => {
    await device.signIn();

    expect(environment.listServerTitles()).toEqual(['A', 'B', 'C']);
  });

  it('keeps them apart while another user is signed in', async () => {
    await device.signUp('joon');
    expect(device.titles).toEqual([]);

    await signOut();
    await device.signIn();
    expect(environment.listServerTitles()).toEqual(['A', 'B', 'C']);
  });
});
