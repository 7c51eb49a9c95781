import {
  flushPromises,
  REFUSED,
  setUpEnvironment,
  UNAVAILABLE,
} from '../support/TestDevice';

const environment = setUpEnvironment();
let device;

beforeEach(async () => {
  device = await environment.launchSignedUpDevice();
});

function listSyncStates() {
  return device.state.records.map(record => record.syncState);
}

describe('offline writes', () => {
  beforeEach(() => device.setOnline(false));

  it('shows a record as pending and its unlock as provisional', async () => {
    const record = await device.createRecord();

    expect(record.syncState).toBe('pending');
    expect(device.state.unlocksById.get('first_record')).toMatchObject({
      isProvisional: true,
      triggerId: record.id,
    });
  });

  it('uploads the record and confirms its unlock on reconnect', async () => {
    await device.createRecord();
    await device.setOnline(true);

    expect(listSyncStates()).toEqual(['synced']);
    expect(device.state.unlocksById.get('first_record').isProvisional).toBe(
      false,
    );
  });

  it('keeps the unlock of a record that was created and deleted', async () => {
    await device.deleteRecord(await device.createRecord());
    await device.setOnline(true);

    expect(environment.listServerTitles()).toEqual([]);
    expect(device.state.unlocksById.get('first_record').isProvisional).toBe(
      false,
    );
  });

  it('uploads 600 queued writes in order after a restart', async () => {
    const titles = Array.from({length: 600}, (_, index) => `Walk ${index}`);
    for (const title of titles) {
      await device.createRecord({title});
    }
    await device.launch();
    await device.setOnline(true);

    expect(environment.listServerTitles()).toEqual(titles);
    expect(device.state.outbox).toEqual([]);
  }, 30_000);

  it('keeps records visible and pending while pulls succeed and uploads give 503', async () => {
    await device.createRecord({title: 'A'});
    await device.createRecord({title: 'B'});
    await device.launch();
    device.connection.addFault(UNAVAILABLE, {route: 'POST /records'});
    device.connection.requests.length = 0;

    await device.setOnline(true);
    expect(device.connection.findRequests('GET /records')).toHaveLength(1);
    expect(listSyncStates()).toEqual(['pending', 'pending']);

    await environment.advanceTime(1000);
    expect(listSyncStates()).toEqual(['synced', 'synced']);
  });
});

describe('retries', () => {
  it('stores a record once when its response is lost twice', async () => {
    for (let index = 0; index < 8; index++) {
      await device.createRecord();
    }
    device.connection.addFault(
      {kind: 'lostResponse'},
      {route: 'POST /records', count: 2},
    );
    await device.createRecord();
    await environment.advanceTime(1000);
    await environment.advanceTime(2000);

    expect(listSyncStates()).toEqual(Array(9).fill('synced'));
    expect(environment.listServerTitles()).toHaveLength(9);
    expect(device.state.unlockedIds.has('records_10')).toBe(false);
  });

  it.each([408, 429, 500, 502])(
    'keeps a write pending after %i',
    async status => {
      device.connection.addFault(
        {kind: 'status', status, body: 'Proxy error'},
        {route: 'POST /records'},
      );

      expect((await device.createRecord()).syncState).toBe('pending');
    },
  );

  it('keeps a delete pending when a captive portal answers 200', async () => {
    const record = await device.createRecord();
    device.connection.addFault(
      {kind: 'status', status: 200, body: '<html>'},
      {count: Infinity},
    );
    await device.deleteRecord(record);

    expect(device.state.syncQueue).toMatchObject([
      {status: 'pending', action: 'delete'},
    ]);
  });

  it('waits for Retry-After before the next attempt', async () => {
    device.connection.addFault(
      {kind: 'status', status: 429, headers: {'retry-after': '30'}},
      {route: 'POST /records'},
    );
    await device.createRecord();

    await environment.advanceTime(30_000);
    expect(listSyncStates()).toEqual(['pending']);
    await environment.advanceTime(1000);
    expect(listSyncStates()).toEqual(['synced']);
  });

  it('retries a write whose request timed out', async () => {
    device.connection.holdNext('POST /records');
    await device.createRecord();

    await environment.advanceTime(15_000);
    expect(device.account.sync.store.getState().errorCode).toBe('unreachable');
    await environment.advanceTime(1000);
    expect(listSyncStates()).toEqual(['synced']);
  });

  it('sends a write again when storing its confirmation fails', async () => {
    const upload = device.connection.holdNext('POST /records');
    await device.createRecord();
    device.adapters.storage.failNextWrite();
    upload.release();
    await flushPromises();
    await environment.advanceTime(1000);

    expect(listSyncStates()).toEqual(['synced']);
    expect(environment.listServerTitles()).toHaveLength(1);
  });
});

describe('an edit during the upload of its record', () => {
  it('stays visible and reaches the server', async () => {
    const firstUpload = device.connection.holdNext('POST /records');
    const secondUpload = device.connection.holdNext('PUT /records');
    await device.updateRecord(await device.createRecord({title: 'A'}), {
      title: 'B',
    });

    firstUpload.release();
    await secondUpload.arrival;
    expect(device.state.records).toMatchObject([
      {title: 'B', syncState: 'pending'},
    ]);

    secondUpload.release();
    await flushPromises();
    expect(environment.listServerTitles()).toEqual(['B']);
  });
});

describe('settings', () => {
  it('applies an offline change at once and uploads it later', async () => {
    await device.setOnline(false);
    await device.account.settings.update({notifications: false});
    await device.launch();
    expect(device.state.settings.notifications).toBe(false);

    await device.setOnline(true);
    expect(environment.server.getAccount('mina').settings.notifications).toBe(
      false,
    );
  });

  it('drops a refused change', async () => {
    device.connection.addFault(REFUSED, {route: 'PUT /settings'});
    await device.account.settings.update({autoLocation: false});
    await flushPromises();

    expect(device.state.outbox).toEqual([]);
    expect(device.state.settings.autoLocation).toBe(true);
  });

  it("keeps the account's time zone equal to the device's", async () => {
    environment.clock.timeZone = 'Pacific/Honolulu';
    await device.emitForeground();

    expect(environment.server.getAccount('mina').settings.timezone).toBe(
      'Pacific/Honolulu',
    );
  });

  it('sends a refused time zone once per pass', async () => {
    environment.clock.timeZone = 'Pacific/Honolulu';
    device.connection.addFault(REFUSED, {route: 'PUT /settings', count: 5});
    await device.emitForeground();

    expect(device.connection.findRequests('PUT /settings')).toHaveLength(1);
  });
});
