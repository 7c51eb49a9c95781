import {addCalendarDays} from '../../src/domain/dates';
import {getRecordFields} from '../../src/services/records/getRecordFields';

export const TODAY = '2027-01-10';

export function buildRecord(overrides = {}) {
  return {
    id: 'record-1',
    revision: 'revision-1',
    categoryId: 'everyday',
    title: 'Walk',
    date: TODAY,
    note: null,
    distanceKm: null,
    qualificationCode: null,
    eventTypes: [],
    createdAt: '2027-01-10T03:00:00Z',
    updatedAt: '2027-01-10T03:00:00Z',
    ...overrides,
  };
}

/** Returns the part of `buildRecord` that the user enters. */
export function buildFields(overrides = {}) {
  return getRecordFields(buildRecord(overrides));
}

export function buildVisit(overrides = {}) {
  return {
    id: 'visit-1',
    province: '서울특별시',
    district: '종로구',
    firstVisitedOn: TODAY,
    source: 'auto',
    ...overrides,
  };
}

export function buildUnlock(overrides = {}) {
  return {
    achievementId: 'first_record',
    unlockedAt: '2027-01-10T03:00:00Z',
    triggerType: 'record',
    triggerId: 'record-1',
    seen: true,
    ...overrides,
  };
}

export function listDatesEndingAt(lastDate, dayCount) {
  return Array.from({length: dayCount}, (_, index) =>
    addCalendarDays(lastDate, -index),
  );
}

/** Returns the fields of one record a day through `lastDate`, oldest first. */
export function buildStreak(lastDate, dayCount) {
  return listDatesEndingAt(lastDate, dayCount)
    .reverse()
    .map(date => buildFields({date}));
}
