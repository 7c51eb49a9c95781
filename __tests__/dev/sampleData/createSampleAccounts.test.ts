import {createUuid} from '../../../dev/fakes/createUuid';
import {
  type RealServer,
  startRealServer,
} from '../../../dev/realServer/startRealServer';
import {
  createSampleAccounts,
  fillAccount,
} from '../../../dev/sampleData/createSampleAccounts';
import {SampleAccount} from '../../../dev/sampleData/SampleAccount';
import {testLogins} from '../../../dev/sampleData/testLogins';
import {yearOfVisits} from '../../../dev/sampleData/yearOfVisits';
import {findDistrictByName} from '../../../src/domain/catalog';

jest.setTimeout(120_000);

const history = {recordCount: 20};
let server: RealServer;

const signUp = () =>
  SampleAccount.signUp(server.url, {
    ...testLogins.newAccount,
    loginId: `user_${createUuid().slice(0, 8)}`,
  });

beforeAll(async () => {
  server = await startRealServer();
});
afterAll(() => server?.stop());

describe('fillAccount', () => {
  it('completes an interrupted upload without duplicates', async () => {
    const account = await signUp();
    let recordCount = 0;
    const interceptorId = account.http.interceptors.request.use(config => {
      if (config.url === '/records' && ++recordCount > 7) {
        throw new Error('Interrupted');
      }
      return config;
    });
    await expect(fillAccount(server.url, account, history)).rejects.toThrow(
      'Interrupted',
    );
    account.http.interceptors.request.eject(interceptorId);
    await fillAccount(server.url, account, history);
    expect(await account.listRecords()).toHaveLength(history.recordCount);
  });

  it('leaves seen unlocks on several dates', async () => {
    const account = await signUp();
    await fillAccount(server.url, account, history);
    const {unlocks} = await account.getBook();
    expect(unlocks.filter(({seen}) => !seen)).toEqual([]);
    expect(
      new Set(unlocks.map(({unlockedAt}) => unlockedAt.slice(0, 10))).size,
    ).toBeGreaterThan(2);
  });
});

describe('createSampleAccounts', () => {
  it('skips an account whose password was changed', async () => {
    const credentials = {...testLogins.yearOfUse, password: 'oak7woodland'};
    const account = await SampleAccount.signUp(server.url, credentials);
    await createSampleAccounts(server.url, ['yearOfUse']);
    expect(await account.listRecords()).toEqual([]);
  });

  it('names catalog districts only', () => {
    expect(
      yearOfVisits.filter(
        ([, province, district]) => !findDistrictByName(province, district),
      ),
    ).toEqual([]);
  });
});
