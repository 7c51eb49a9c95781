import {getAdapter} from 'axios';
import {setTimeout as sleep} from 'node:timers/promises';
import {createFakeAdapters} from '../../dev/fakes/createFakeAdapters';
import {createUuid} from '../../dev/fakes/createUuid';
import {FaultInjector} from '../../dev/memoryServer/FaultInjector';
import {
  type RealServer,
  startRealServer,
} from '../../dev/realServer/startRealServer';
import {SampleAccount} from '../../dev/sampleData/SampleAccount';
import {runSimulation} from '../../dev/simulation/runSimulation';
import {createRealServerUnderTest} from '../../dev/simulation/ServerUnderTest';
import type {RecordFields} from '../../src/domain/types';
import {createServices, type Services} from '../../src/services/createServices';
import {buildFields} from '../support/builders';

jest.setTimeout(180_000);

const WRITE_COUNT = 500;
const WAIT_TIMEOUT_MS = 150_000;

let server: RealServer;
let services: Services | undefined;

const createCredentials = () => ({
  loginId: `user_${createUuid().slice(0, 8)}`,
  password: 'acorn2harvest',
});

const createFields = (title: string): RecordFields =>
  buildFields({title, date: '2020-01-01'});

async function waitUntil(isDone: () => boolean) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (!isDone()) {
    if (Date.now() > deadline) {
      throw new Error(`${isDone} is still false after ${WAIT_TIMEOUT_MS} ms`);
    }
    await sleep(2);
  }
}

/** Queues 300 creates, 100 edits and 100 deletes offline, then reconnects and resolves when half are sent. */
async function uploadHalfOfQueue() {
  const adapters = createFakeAdapters();
  const connection = new FaultInjector(getAdapter('http'));
  const credentials = createCredentials();
  services = createServices({
    adapters,
    apiUrl: server.url,
    httpAdapter: connection.adapter,
    formatUnlockNotification: title => ({title, body: ''}),
    getRandom: () => 0,
  });
  await services.start();
  await services.auth.signUp(credentials);
  const {data, records, sync} = services.session.signedIn!.account;
  await sync.run();

  adapters.network.setOnline(false);
  const expectedTitles: string[] = [];
  for (let index = 0; index < WRITE_COUNT / 5; index += 1) {
    await records.create(createFields(`Kept ${index}`));
    const editedId = await records.create(createFields(`Draft ${index}`));
    const deletedId = await records.create(createFields(`Deleted ${index}`));
    await records.update(
      data.findRecord(editedId)!,
      createFields(`Edited ${index}`),
    );
    await records.delete(data.findRecord(deletedId)!);
    expectedTitles.push(`Kept ${index}`, `Edited ${index}`);
  }
  expect(data.state.outbox).toHaveLength(WRITE_COUNT);
  adapters.network.setOnline(true);
  await waitUntil(() => data.state.outbox.length <= WRITE_COUNT / 2);

  return {
    expectedTitles: expectedTitles.sort(),
    getUnsentCount: () => data.state.outbox.length,
    hasResponse: (status: number) =>
      connection.requests.some(request => request.status === status),
    async listStoredTitles() {
      await waitUntil(() => data.state.outbox.length === 0);
      const client = await SampleAccount.signIn(server.url, credentials);
      return (await client.listRecords()).map(({title}) => title).sort();
    },
  };
}

beforeAll(async () => {
  server = await startRealServer();
});
afterEach(() => services?.stop());
afterAll(() => server?.stop());

describe('500 queued writes', () => {
  it('all arrive when the API process is killed in the middle', async () => {
    const upload = await uploadHalfOfQueue();
    await server.killAndRestart();
    expect(upload.getUnsentCount()).toBeGreaterThan(0);
    expect(await upload.listStoredTitles()).toEqual(upload.expectedTitles);
  });

  it("all arrive when the API's database connections are terminated in the middle", async () => {
    const upload = await uploadHalfOfQueue();
    // Repeated until a request fails, which proves that the fault reached the app.
    while (!upload.hasResponse(503) && upload.getUnsentCount() > 0) {
      await server.database.terminateConnections();
    }
    expect(upload.getUnsentCount()).toBeGreaterThan(0);
    expect(await upload.listStoredTitles()).toEqual(upload.expectedTitles);
  });
});

describe('two API processes on one database', () => {
  let secondUrl: string;

  beforeAll(async () => {
    secondUrl = await server.addProcess();
  });

  const createBalancedServer = () =>
    createRealServerUnderTest([server.url, secondUrl]);

  it('give each unlock once to 50 concurrent writes', async () => {
    const {url, adapter} = createBalancedServer();
    const {http} = await SampleAccount.signUp(
      url,
      createCredentials(),
      adapter,
    );
    const responses = await Promise.all(
      Array.from({length: 50}, () =>
        http.post('/records', {
          id: createUuid(),
          revision: createUuid(),
          ...createFields('A'),
        }),
      ),
    );
    const unlockedIds = responses
      .flatMap(({data}) => data.newUnlocks)
      .map(unlock => unlock.achievementId);
    expect(unlockedIds.sort()).toEqual([
      'first_record',
      'records_10',
      'records_50',
    ]);
  });

  it("keep the simulation's invariants", async () => {
    const balancedServer = createBalancedServer();
    const {violation} = await runSimulation(balancedServer, 1, 100).finally(
      () => balancedServer.setTime(Date.now()),
    );
    expect(violation).toBeNull();
  });
});
