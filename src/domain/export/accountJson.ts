import pick from 'lodash-es/pick';
import sortBy from 'lodash-es/sortBy';
import {findAchievement} from '../catalog';
import {formatWrittenAt, toLocalDate} from '../dates';
import {findQualification} from '../qualifications';
import {
  type AccountSnapshot,
  type ExportFile,
  type SnapshotRecord,
  sortRecordsForExport,
} from './snapshot';

/** Increment when a key is removed or changes meaning, and update docs/export.md. */
const FORMAT_VERSION = 1;

/** Copies named keys only, so internal state on the snapshot's objects never reaches the file. */
export function createAccountJson(
  {user, settings, records, visits, unlocks}: AccountSnapshot,
  now: Date,
): ExportFile {
  const document = {
    format: 'dotory-account',
    formatVersion: FORMAT_VERSION,
    exportedAt: formatWrittenAt(now),
    user: pick(user, 'id', 'authProvider', 'loginId', 'createdAt'),
    settings: pick(settings, 'autoLocation', 'notifications', 'timezone'),
    records: sortRecordsForExport(records).map(serializeRecord),
    visits: sortBy(visits, 'firstVisitedOn').map(visit =>
      pick(visit, 'id', 'province', 'district', 'firstVisitedOn', 'source'),
    ),
    unlocks: sortBy(unlocks, ({unlockedAt}) => Date.parse(unlockedAt)).map(
      unlock => ({
        achievementId: unlock.achievementId,
        title: findAchievement(unlock.achievementId)?.title ?? null,
        unlockedAt: unlock.unlockedAt,
        triggerType: unlock.triggerType,
        triggerId: unlock.triggerId,
        seen: unlock.seen,
        isProvisional: unlock.isProvisional,
      }),
    ),
  };
  return {
    name: `dotory-account-${toLocalDate(now)}.json`,
    mimeType: 'application/json',
    content: `${JSON.stringify(document, null, 2)}\n`,
  };
}

function serializeRecord(record: SnapshotRecord): object {
  return {
    id: record.id,
    categoryId: record.categoryId,
    title: record.title,
    date: record.date,
    note: record.note,
    distanceKm: record.distanceKm,
    qualificationCode: record.qualificationCode,
    qualificationName:
      findQualification(record.qualificationCode ?? '')?.name ?? null,
    eventTypes: record.eventTypes,
    createdAt: record.createdAt,
    updatedAt: record.updatedAt,
    syncState: record.syncState,
  };
}
