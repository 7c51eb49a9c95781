import {createFakeAdapters} from '../../../dev/fakes/createFakeAdapters';
import {createUuid} from '../../../dev/fakes/createUuid';
import {FakeClock} from '../../../dev/fakes/FakeClock';
import {FaultInjector} from '../../../dev/memoryServer/FaultInjector';
import {MemoryServer} from '../../../dev/memoryServer/MemoryServer';
import {getStreakDayCount} from '../../../src/services/account/accountState';
import {createServices} from '../../../src/services/createServices';
import {buildFields, buildRecord} from '../../support/builders';

export const NOW = '2027-01-10T12:00:00+09:00';
export const PASSWORD = 'acorn-2027-oak';
export const UNAVAILABLE = {
  kind: 'status',
  status: 503,
  body: {code: 'service_unavailable', message: ''},
} as const;
export const REFUSED = {
  kind: 'status',
  status: 422,
  body: {
    code: 'validation_failed',
    message: '',
    fieldErrors: {date: 'in_future'},
  },
} as const;

/** Resolves when every promise chain that waits for neither a timer nor a held request has ended. */
export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

/** The real services of one phone, on fakes and a fault-injecting connection. */
export class TestDevice {
  adapters;
  connection;
  services;

  constructor(server, clock) {
    this.adapters = {...createFakeAdapters(), clock};
    this.connection = new FaultInjector(server.adapter);
  }

  get session() {
    return this.services.session.store.getState();
  }

  get account() {
    return this.session.account;
  }

  get state() {
    return this.account.data.state;
  }

  get titles() {
    return this.state.records.map(record => record.title);
  }

  get streakDayCount() {
    const {today} = this.services.device.store.getState();
    return getStreakDayCount(this.state, today);
  }

  get overlay() {
    return this.account.unlockQueue.store.getState();
  }

  get regionState() {
    return this.account.regions.store.getState();
  }

  get notifiedIds() {
    return this.adapters.notifier.shownNotifications.map(({title}) => title);
  }

  /** Starts new services on the same storage, as after a process restart. */
  async launch() {
    await this.services?.stop();
    this.services = createServices({
      adapters: this.adapters,
      apiUrl: 'http://localhost',
      httpAdapter: this.connection.adapter,
      getRandom: () => 0,
      formatUnlockNotification: title => ({title, body: ''}),
    });
    await this.services.start();
    await flushPromises();
  }

  async signUp(loginId = 'mina') {
    await this.services.auth.signUp({loginId, password: PASSWORD});
    await flushPromises();
  }

  async signIn(loginId = 'mina') {
    await this.services.auth.signIn({loginId, password: PASSWORD});
    await flushPromises();
  }

  async setOnline(isOnline) {
    this.connection.isOffline = !isOnline;
    this.adapters.network.setOnline(isOnline);
    await flushPromises();
  }

  async emitForeground() {
    this.adapters.lifecycle.emitForeground();
    await flushPromises();
  }

  async sync() {
    await this.account.sync.run();
    await flushPromises();
  }

  async createRecord(overrides = {}) {
    const {data, records} = this.account;
    const id = await records.create(buildFields(overrides));
    await flushPromises();
    return data.findRecord(id);
  }

  async updateRecord(record, overrides) {
    await this.account.records.update(record, {...record, ...overrides});
    await flushPromises();
  }

  async deleteRecord(record) {
    await this.account.records.delete(record);
    await flushPromises();
  }

  /** Calls the resolution method `action` of the record service on the first queue item. */
  async resolveFirstItem(action) {
    await this.account.records[action](this.state.syncQueue[0]);
    await flushPromises();
  }

  async dismissOverlay() {
    await this.account.unlockQueue.dismiss();
    await flushPromises();
  }
}

/** Registers hooks that give each test fake timers, a server and a clock shared by all devices. */
export function setUpEnvironment() {
  const devices = [];
  const environment = {
    clock: new FakeClock(),
    server: new MemoryServer(),

    async launchDevice() {
      const device = new TestDevice(environment.server, environment.clock);
      devices.push(device);
      await device.launch();
      return device;
    },

    async launchSignedUpDevice() {
      const device = await environment.launchDevice();
      await device.signUp();
      return device;
    },

    async launchSignedInDevice() {
      const device = await environment.launchDevice();
      await device.signIn();
      return device;
    },

    async advanceTime(durationMs) {
      environment.clock.advanceTime(durationMs);
      jest.advanceTimersByTime(durationMs);
      await flushPromises();
    },

    listServerTitles(loginId = 'mina') {
      const {records} = environment.server.getAccount(loginId);
      return records.listRecords().map(record => record.title);
    },

    /** Stores `count` records on the server without evaluating rules. */
    seedRecords(count, getOverrides = _index => ({})) {
      for (let index = 0; index < count; index++) {
        const ids = {id: createUuid(), revision: createUuid()};
        environment.server
          .getAccount('mina')
          .records.storeRecord(buildRecord({...ids, ...getOverrides(index)}));
      }
    },
  };

  beforeEach(() => {
    jest.useFakeTimers({
      doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask', 'Date'],
    });
    environment.clock = new FakeClock({now: NOW});
    environment.server = new MemoryServer({clock: environment.clock});
  });

  afterEach(async () => {
    await Promise.all(devices.splice(0).map(({services}) => services.stop()));
    jest.useRealTimers();
  });

  return environment;
}
