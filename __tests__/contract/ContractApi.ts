import {type AxiosInstance, create as createAxios} from 'axios';
import {createUuid} from '../../dev/fakes/createUuid';
import type {ServerUnderTest} from '../../dev/simulation/ServerUnderTest';
import type {ProviderName} from '../../src/platform/identity/IdentityProvider';

export const NOW = '2027-01-10T12:00:00+09:00';
export const TODAY = '2027-01-10';
export const PASSWORD = 'acorn2harvest';

export const createLoginId = () => `user_${createUuid().slice(0, 8)}`;

export const createRecordBody = (fields = {}) => ({
  id: createUuid(),
  revision: createUuid(),
  categoryId: 'everyday',
  title: 'A',
  date: TODAY,
  ...fields,
});

export const createUpdateBody = (baseRevision: string, fields = {}) => {
  const {id: _id, ...body} = createRecordBody({title: 'B', ...fields});
  return {...body, baseRevision};
};

/** Matches a response with `status` and the error `code`. */
export const toError = (status: number, code: string) => ({
  status,
  data: {code},
});

export const listIds = (unlocks: {achievementId: string}[]) =>
  unlocks.map(unlock => unlock.achievementId);

export async function createRecord(http: AxiosInstance, fields = {}) {
  const response = await http.post('/records', createRecordBody(fields));
  expect(response.status).toBe(201);
  return response.data.record;
}

export const deleteRecord = (
  http: AxiosInstance,
  record: {id: string; revision: string},
) =>
  http.delete(`/records/${record.id}`, {
    params: {baseRevision: record.revision},
  });

/** Creates clients that resolve on every status. */
export class ContractApi {
  constructor(private readonly getServer: () => ServerUnderTest) {}

  setTime(instant: string) {
    return this.getServer().setTime(Date.parse(instant));
  }

  createClient(token?: string) {
    const {url, adapter} = this.getServer();
    const headers = token ? {Authorization: `Bearer ${token}`} : {};
    return createAxios({baseURL: url, adapter, headers, validateStatus: null});
  }

  post(path: string, body?: object) {
    return this.createClient().post(path, body);
  }

  async signUp(fields = {}) {
    const loginId = createLoginId();
    const {data} = await this.post('/auth/signup', {
      loginId,
      password: PASSWORD,
      ...fields,
    });
    return {loginId, http: this.createClient(data.token)};
  }

  async signIn(loginId: string) {
    const {data} = await this.post('/auth/password', {
      loginId,
      password: PASSWORD,
    });
    return this.createClient(data.token);
  }

  async createProviderBody(provider: ProviderName, subject = createUuid()) {
    const nonce =
      provider === 'google'
        ? undefined
        : (await this.post('/auth/nonce')).data.nonce;
    const {idToken} = await this.getServer().issueIdToken({
      provider,
      subject,
      nonce,
    });
    return {idToken, nonce};
  }
}
