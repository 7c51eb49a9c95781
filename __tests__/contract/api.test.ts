import {
  type RealServer,
  startRealServer,
} from '../../dev/realServer/startRealServer';
import {
  createMemoryServerUnderTest,
  createRealServerUnderTest,
} from '../../dev/simulation/ServerUnderTest';
import {describeAccount} from './accountContract';
import {describeAuth} from './authContract';
import {ContractApi, NOW} from './ContractApi';
import {describeRecords} from './recordContract';
import {describeRegions} from './regionContract';
import {describeUnlocks} from './unlockContract';

jest.setTimeout(30_000);

function describeContract(api: ContractApi) {
  beforeEach(() => api.setTime(NOW));
  describeAuth(api);
  describeAccount(api);
  describeRecords(api);
  describeUnlocks(api);
  describeRegions(api);
}

describe('the in-memory server', () => {
  const server = createMemoryServerUnderTest();

  describeContract(new ContractApi(() => server));
});

describe('the real server', () => {
  let server: RealServer;

  beforeAll(async () => {
    server = await startRealServer();
  }, 120_000);
  afterAll(() => server?.stop());

  describeContract(
    new ContractApi(() => createRealServerUnderTest([server.url])),
  );
});
