import {findQualification} from '../qualifications';
import {addDatesToRuns, type DayRun} from '../streak';
import type {LocalDate, RecordCategoryId, RecordFields, Visit} from '../types';

/** The fields of a record that rules read. */
export type RuleRecord = Omit<RecordFields, 'title' | 'note'>;

export type RuleVisit = Pick<Visit, 'province' | 'district'>;

/** Everything that rules need to know about an account's records and visits. */
export interface ActivitySummary {
  recordCount: number;
  countsByCategory: ReadonlyMap<RecordCategoryId, number>;
  countsByEventType: ReadonlyMap<string, number>;
  countsByGrade: ReadonlyMap<string, number>;
  maxDistancesKmByCategory: ReadonlyMap<RecordCategoryId, number>;
  dayRuns: readonly DayRun[];
  districtCount: number;
  districtCountsByProvince: ReadonlyMap<string, number>;
}

export function summarizeActivity(
  records: readonly RuleRecord[],
  visits: readonly RuleVisit[],
): ActivitySummary {
  const provincesByDistrictKey = new Map(
    visits.map(({province, district}) => [`${province}|${district}`, province]),
  );
  const districtCountsByProvince = new Map<string, number>();
  for (const province of provincesByDistrictKey.values()) {
    incrementCount(districtCountsByProvince, province);
  }
  return addRecordsToSummary(
    {
      recordCount: 0,
      countsByCategory: new Map(),
      countsByEventType: new Map(),
      countsByGrade: new Map(),
      maxDistancesKmByCategory: new Map(),
      dayRuns: [],
      districtCount: provincesByDistrictKey.size,
      districtCountsByProvince,
    },
    records,
  );
}

/** Returns a new summary that also counts `record`, without rescanning earlier records. */
export function addRecordToSummary(
  summary: ActivitySummary,
  record: RuleRecord,
): ActivitySummary {
  return addRecordsToSummary(summary, [record]);
}

function addRecordsToSummary(
  summary: ActivitySummary,
  records: readonly RuleRecord[],
): ActivitySummary {
  const countsByCategory = new Map(summary.countsByCategory);
  const countsByEventType = new Map(summary.countsByEventType);
  const countsByGrade = new Map(summary.countsByGrade);
  const maxDistancesKmByCategory = new Map(summary.maxDistancesKmByCategory);
  const dates: LocalDate[] = [];

  for (const record of records) {
    const {categoryId, distanceKm, qualificationCode} = record;
    dates.push(record.date);
    incrementCount(countsByCategory, categoryId);
    for (const eventType of record.eventTypes) {
      incrementCount(countsByEventType, eventType);
    }
    const qualification =
      qualificationCode && findQualification(qualificationCode);
    if (qualification) {
      incrementCount(countsByGrade, qualification.grade);
    }
    if (
      distanceKm &&
      distanceKm > (maxDistancesKmByCategory.get(categoryId) ?? 0)
    ) {
      maxDistancesKmByCategory.set(categoryId, distanceKm);
    }
  }

  return {
    ...summary,
    recordCount: summary.recordCount + records.length,
    countsByCategory,
    countsByEventType,
    countsByGrade,
    maxDistancesKmByCategory,
    dayRuns: addDatesToRuns(summary.dayRuns, dates),
  };
}

function incrementCount<Key>(counts: Map<Key, number>, key: Key): void {
  counts.set(key, (counts.get(key) ?? 0) + 1);
}
