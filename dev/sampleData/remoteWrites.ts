import {toLocalDate} from '../../src/domain/dates';
import type {LifeRecord, RecordFields} from '../../src/domain/types';
import {getRecordFields} from '../../src/services/records/getRecordFields';
import {createUuid} from '../fakes/createUuid';
import {FakeClock} from '../fakes/FakeClock';
import type {SampleAccount} from './SampleAccount';

/** Uploads Everyday records, dated today unless stated, and marks their unlocks seen. */
export async function addRemoteRecords(
  account: SampleAccount,
  records: readonly (Partial<RecordFields> & {title: string})[],
): Promise<void> {
  const today = toLocalDate(new FakeClock().getNow());
  await account.uploadRecords(
    records.map(fields => ({
      categoryId: 'everyday',
      date: today,
      note: null,
      distanceKm: null,
      qualificationCode: null,
      eventTypes: [],
      ...fields,
    })),
  );
  await account.markUnlocksSeen();
}

async function getRemoteRecord(
  account: SampleAccount,
  title: string,
): Promise<LifeRecord> {
  const record = (await account.listRecords()).find(row => row.title === title);
  if (!record) {
    throw new Error(`The account has no record with title "${title}"`);
  }
  return record;
}

/** Edits the record titled `title` as another device would. */
export async function editRemoteRecord(
  account: SampleAccount,
  title: string,
  changes: Partial<RecordFields>,
): Promise<void> {
  const record = await getRemoteRecord(account, title);
  await account.http.put(`/records/${record.id}`, {
    ...getRecordFields(record),
    ...changes,
    revision: createUuid(),
    baseRevision: record.revision,
  });
}

export async function deleteRemoteRecord(
  account: SampleAccount,
  title: string,
): Promise<void> {
  const {id, revision} = await getRemoteRecord(account, title);
  await account.http.delete(`/records/${id}`, {
    params: {baseRevision: revision},
  });
}

/** Returns the titles of the server's records in alphabetical order. */
export async function listRemoteTitles(
  account: SampleAccount,
): Promise<string[]> {
  return (await account.listRecords()).map(({title}) => title).sort();
}
