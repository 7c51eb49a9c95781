import {
  type AxiosAdapter,
  type AxiosInstance,
  create as createAxios,
} from 'axios';
import chunk from 'lodash-es/chunk';
import {addCalendarDays} from '../../src/domain/dates';
import type {LifeRecord, RecordFields, Visit} from '../../src/domain/types';
import {createUuid} from '../fakes/createUuid';
import type {Schemas} from '../memoryServer/apiTypes';

/** The server ignores a `writtenAt` that is more than 400 days old. */
const MAX_WRITE_AGE_DAY_COUNT = 398;

export interface Credentials {
  loginId: string;
  password: string;
}

/** A missing `id` is generated. Uploading the same `id` again changes nothing. */
export type SampleRecord = RecordFields & {id?: string};

export type SampleVisit = Pick<
  Visit,
  'province' | 'district' | 'firstVisitedOn'
>;

/** Returns 20:00 in Seoul on `date`, limited to the range that the server accepts. */
function getWrittenAt(date: string): string | undefined {
  const now = new Date();
  const earliestDate = addCalendarDays(
    now.toISOString().slice(0, 10),
    -MAX_WRITE_AGE_DAY_COUNT,
  );
  const writtenAt = `${date < earliestDate ? earliestDate : date}T20:00:00+09:00`;
  return new Date(writtenAt) < now ? writtenAt : undefined;
}

/** A signed-in API client that fills and inspects an account without the app. */
export class SampleAccount {
  private constructor(
    readonly http: AxiosInstance,
    readonly session: Schemas['AuthSession'],
  ) {
    http.defaults.headers.common.Authorization = `Bearer ${session.token}`;
  }

  static signUp(
    apiUrl: string,
    credentials: Credentials,
    adapter?: AxiosAdapter,
  ): Promise<SampleAccount> {
    return SampleAccount.startSession(
      '/auth/signup',
      apiUrl,
      credentials,
      adapter,
    );
  }

  static signIn(
    apiUrl: string,
    credentials: Credentials,
    adapter?: AxiosAdapter,
  ): Promise<SampleAccount> {
    return SampleAccount.startSession(
      '/auth/password',
      apiUrl,
      credentials,
      adapter,
    );
  }

  private static async startSession(
    path: string,
    baseURL: string,
    {loginId, password}: Credentials,
    adapter?: AxiosAdapter,
  ): Promise<SampleAccount> {
    const http = createAxios({baseURL, adapter});
    const {data} = await http.post(path, {loginId, password});
    return new SampleAccount(http, data);
  }

  /** Uploads each record as if written on its date. A `concurrency` above 1 reorders neighbours. */
  async uploadRecords(
    records: readonly SampleRecord[],
    concurrency = 1,
  ): Promise<void> {
    for (const batch of chunk(records, concurrency)) {
      await Promise.all(
        batch.map(record =>
          this.http.post(
            '/records',
            {
              id: createUuid(),
              revision: createUuid(),
              writtenAt: getWrittenAt(record.date),
              ...record,
            },
            // 409 means that the record was uploaded and deleted since.
            {validateStatus: status => status < 300 || status === 409},
          ),
        ),
      );
    }
  }

  /** Sends automatic checks, which have no rate limit. Each date must be today on the server's clock. */
  async addVisits(visits: readonly SampleVisit[]): Promise<void> {
    for (const {province, district, firstVisitedOn} of visits) {
      await this.http.post('/regions/check?source=auto', {
        province,
        district,
        checkedOn: firstVisitedOn,
      });
    }
  }

  async markUnlocksSeen(): Promise<void> {
    const {unlocks} = await this.getBook();
    const achievementIds = unlocks.map(unlock => unlock.achievementId);
    await this.http.post('/unlocks/seen', {achievementIds});
  }

  async getBook(): Promise<Schemas['Book']> {
    return (await this.http.get('/book')).data;
  }

  async listVisits(): Promise<Visit[]> {
    return (await this.http.get('/regions')).data.visits;
  }

  async listRecords(): Promise<LifeRecord[]> {
    const records: LifeRecord[] = [];
    let page: Schemas['RecordPage'] | undefined;
    do {
      const params = {cursor: page?.cursor, limit: 1000};
      page = (await this.http.get('/records', {params}))
        .data as Schemas['RecordPage'];
      records.push(...page.records);
    } while (page.hasMore);
    return records;
  }
}
