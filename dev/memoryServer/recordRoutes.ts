import {millisecondsInDay, millisecondsInMinute} from 'date-fns/constants';
import type {LifeRecord, RecordFields} from '../../src/domain/types';
import {findRecordErrors} from '../../src/domain/validation';
import type {Schemas} from './apiTypes';
import {createValidationError, HttpError} from './HttpError';
import type {HttpResponse} from './httpMessages';
import type {WriteTime} from './MemoryAccount';
import {requireRevision} from './RecordTable';
import {
  parseInput,
  recordCreateSchema,
  recordDeleteQuerySchema,
  recordPageQuerySchema,
  recordUpdateSchema,
} from './requestSchemas';
import {NO_CONTENT, type Routes, type SessionContext} from './Route';

const MAX_CLOCK_LEAD_MS = 10 * millisecondsInMinute;
const MAX_CLOCK_LAG_MS = 400 * millisecondsInDay;

type RecordWrite = RecordFields & {
  revision: string;
  writtenAt?: string | null;
};

/** Uses the device's time unless it is implausible. */
function getWriteTime(
  {account, now}: SessionContext,
  writtenAt?: string | null,
): WriteTime {
  if (writtenAt) {
    const leadMs = Date.parse(writtenAt) - now.getTime();
    if (leadMs <= MAX_CLOCK_LEAD_MS && leadMs >= -MAX_CLOCK_LAG_MS) {
      return {instant: new Date(writtenAt), today: writtenAt.slice(0, 10)};
    }
  }
  return {instant: now, today: account.getToday(now)};
}

function applyWrite(
  context: SessionContext,
  id: string,
  {revision, writtenAt, ...fields}: RecordWrite,
  storedRecord?: LifeRecord,
): Schemas['RecordWriteResult'] {
  const writeTime = getWriteTime(context, writtenAt);
  const fieldErrors = findRecordErrors(fields, {
    today: writeTime.today,
    storedDate: storedRecord?.date,
  });
  if (Object.keys(fieldErrors).length > 0) {
    throw createValidationError(fieldErrors);
  }
  const updatedAt = writeTime.instant.toISOString();
  const createdAt = storedRecord?.createdAt ?? updatedAt;
  const record = {
    id,
    revision,
    ...fields,
    createdAt,
    updatedAt,
  };
  context.account.records.storeRecord(record);
  return {record, newUnlocks: context.account.evaluateRules(id, writeTime)};
}

function getRecordId({path}: SessionContext): string {
  return path.slice('/records/'.length);
}

function createRecord(context: SessionContext): HttpResponse {
  const {records} = context.account;
  const {id, ...write} = parseInput(recordCreateSchema, context.body);
  if (records.isCreateReplay(id)) {
    return {
      status: 200,
      body: {record: records.findRecord(id), newUnlocks: []},
    };
  }
  if (records.listRecords().length >= context.maxRecordCount) {
    throw new HttpError('record_limit_reached');
  }
  return {status: 201, body: applyWrite(context, id, write)};
}

function updateRecord(context: SessionContext): HttpResponse {
  const {records} = context.account;
  const id = getRecordId(context);
  const {baseRevision, ...write} = parseInput(recordUpdateSchema, context.body);
  const record = records.findRecord(id);
  if (!record) {
    throw new HttpError('record_not_found');
  }
  if (records.isUpdateReplay(id, write.revision)) {
    return {status: 200, body: {record, newUnlocks: []}};
  }
  requireRevision(record, baseRevision);
  return {status: 200, body: applyWrite(context, id, write, record)};
}

export const recordRoutes: Routes<SessionContext> = {
  'POST /records': createRecord,
  'PUT /records/{id}': updateRecord,

  'DELETE /records/{id}': context => {
    const {baseRevision} = parseInput(recordDeleteQuerySchema, context.query);
    context.account.records.deleteRecord(getRecordId(context), baseRevision);
    return NO_CONTENT;
  },

  'GET /records': ({account, query}) => {
    const {cursor, limit} = parseInput(recordPageQuerySchema, query);
    return {status: 200, body: account.records.listChanges(cursor, limit)};
  },
};
