import * as v from 'valibot';
import type {LifeRecord, Visit} from '../../domain/types';
import {getRecordFields} from '../records/getRecordFields';
import {
  type AccountSettings,
  bookSchema,
  recordSchema,
  settingsSchema,
  unlockSchema,
  visitSchema,
} from '../schemas';
import {ApiError} from './ApiError';
import type {Schemas} from './apiTypes';
import type {HttpClient, HttpRequest} from './HttpClient';

const RECORD_PAGE_SIZE = 500;

const recordPageSchema = v.object({
  records: v.array(recordSchema),
  deletedIds: v.array(v.string()),
  cursor: v.string(),
  hasMore: v.boolean(),
});

const recordWriteResultSchema = v.object({
  record: recordSchema,
  newUnlocks: v.array(unlockSchema),
});

const regionCheckResultSchema = v.object({
  visit: visitSchema,
  isNew: v.boolean(),
  newUnlocks: v.array(unlockSchema),
});

export type RecordWriteResult = Schemas['RecordWriteResult'];
export type RegionCheck = Schemas['RegionCheck'];
export type SettingsChanges = Partial<
  Omit<AccountSettings, 'lastAutoCheckDate'>
>;

/** The routes of one session. A 401 calls `onUnauthorized` before the request rejects. */
export class AccountApi {
  constructor(
    private readonly http: HttpClient,
    public token: string,
    private readonly onUnauthorized?: (error: ApiError) => Promise<void>,
  ) {}

  getBook(): Promise<Schemas['Book']> {
    return this.requestJson({method: 'GET', url: '/book'}, bookSchema);
  }

  getRecordPage(cursor: string | null): Promise<Schemas['RecordPage']> {
    const params = {cursor: cursor ?? undefined, limit: RECORD_PAGE_SIZE};
    return this.requestJson(
      {method: 'GET', url: '/records', params},
      recordPageSchema,
    );
  }

  createRecord(
    record: LifeRecord,
    writtenAt: string,
  ): Promise<RecordWriteResult> {
    const {id, revision} = record;
    const data: Schemas['RecordCreate'] = {
      id,
      revision,
      writtenAt,
      ...getRecordFields(record),
    };
    return this.requestJson(
      {method: 'POST', url: '/records', data},
      recordWriteResultSchema,
    );
  }

  updateRecord(
    record: LifeRecord,
    baseRevision: string,
    writtenAt: string,
  ): Promise<RecordWriteResult> {
    const {id, revision} = record;
    const data: Schemas['RecordUpdate'] = {
      revision,
      baseRevision,
      writtenAt,
      ...getRecordFields(record),
    };
    return this.requestJson(
      {method: 'PUT', url: `/records/${id}`, data},
      recordWriteResultSchema,
    );
  }

  deleteRecord(recordId: string, baseRevision: string): Promise<void> {
    return this.requestNoContent({
      method: 'DELETE',
      url: `/records/${recordId}`,
      params: {baseRevision},
    });
  }

  markUnlocksSeen(achievementIds: string[]): Promise<void> {
    return this.requestNoContent({
      method: 'POST',
      url: '/unlocks/seen',
      data: {achievementIds} satisfies Schemas['SeenUnlocks'],
    });
  }

  checkRegion(
    data: RegionCheck,
    source: Visit['source'],
  ): Promise<Schemas['RegionCheckResult']> {
    return this.requestJson(
      {method: 'POST', url: '/regions/check', params: {source}, data},
      regionCheckResultSchema,
    );
  }

  getVisits(): Promise<Schemas['VisitList']> {
    return this.requestJson(
      {method: 'GET', url: '/regions'},
      v.object({visits: v.array(visitSchema)}),
    );
  }

  getSettings(): Promise<AccountSettings> {
    return this.requestJson({method: 'GET', url: '/settings'}, settingsSchema);
  }

  updateSettings(data: SettingsChanges): Promise<AccountSettings> {
    return this.requestJson(
      {method: 'PUT', url: '/settings', data},
      settingsSchema,
    );
  }

  changePassword(currentPassword: string, newPassword: string): Promise<void> {
    return this.requestNoContent({
      method: 'PUT',
      url: '/account/password',
      data: {currentPassword, newPassword} satisfies Schemas['PasswordChange'],
    });
  }

  async createRecoveryCode(currentPassword: string): Promise<string> {
    const {recoveryCode} = await this.requestJson(
      {
        method: 'POST',
        url: '/account/recovery-code',
        data: {currentPassword} satisfies Schemas['RecoveryCodeRequest'],
      },
      v.object({recoveryCode: v.string()}),
    );
    return recoveryCode;
  }

  deleteAccount(): Promise<void> {
    return this.requestNoContent({method: 'DELETE', url: '/account'});
  }

  private requestJson<Body>(
    request: HttpRequest,
    schema: v.GenericSchema<unknown, Body>,
  ): Promise<Body> {
    return this.http
      .requestJson({...request, token: this.token}, schema)
      .catch(this.reportUnauthorized);
  }

  private requestNoContent(request: HttpRequest): Promise<void> {
    return this.http
      .requestNoContent({...request, token: this.token})
      .catch(this.reportUnauthorized);
  }

  private readonly reportUnauthorized = async (
    error: unknown,
  ): Promise<never> => {
    if (error instanceof ApiError && error.status === 401) {
      await this.onUnauthorized?.(error);
    }
    throw error;
  };
}
