import {uniformInt} from 'pure-rand/distribution/uniformInt';
import {mersenne} from 'pure-rand/generator/mersenne';
import type {RandomGenerator} from 'pure-rand/types/RandomGenerator';
import {districts} from '../../src/domain/catalog';
import {addCalendarDays} from '../../src/domain/dates';
import type {
  Language,
  LifeRecord,
  LocalDate,
  RecordFields,
  Visit,
} from '../../src/domain/types';
import {
  milestoneTemplates,
  notesByCategory,
  type RecordTemplate,
  recurringTemplates,
} from './recordTemplates';

export interface HistoryOptions {
  recordCount: number;
  today: LocalDate;
  seed: number;
  /** Defaults to Korean. */
  language?: Language;
}

const RECORDS_PER_YEAR_OF_USE = 250;
const MAX_SPAN_DAY_COUNT = 3652;
const MAX_STREAK_DAY_COUNT = 23;
const RECORDS_PER_MILESTONE = 80;
const NOTE_PERCENTAGE = 40;

const weightedTemplates = recurringTemplates.flatMap(template =>
  Array<RecordTemplate>(template.weight).fill(template),
);

/**
 * Returns `recordCount` valid records, oldest first, the same for equal options.
 * 250 records span a year and 2,500 or more span ten. The current streak ends
 * today and is a quarter of `recordCount`, at most 23 days.
 */
export function generateHistory({
  recordCount,
  today,
  seed,
  language = 'ko',
}: HistoryOptions): RecordFields[] {
  const random = mersenne(seed);
  const milestonesByIndex = new Map(
    milestoneTemplates
      .slice(0, Math.floor(recordCount / RECORDS_PER_MILESTONE))
      .map((template, index, milestones) => {
        // Separate index ranges keep two milestones from replacing each other.
        const rangeSize = Math.floor(recordCount / milestones.length);
        const offset = uniformInt(random, 0, rangeSize - 1);
        return [index * rangeSize + offset, template];
      }),
  );
  return generateDayOffsets(random, recordCount).map((dayOffset, index) => ({
    ...fillTemplate(
      random,
      milestonesByIndex.get(index) ?? pickElement(random, weightedTemplates),
      language,
    ),
    date: addCalendarDays(today, -dayOffset),
  }));
}

/** Returns `generateHistory(options)` with the IDs and timestamps of stored records. */
export function generateStoredRecords(options: HistoryOptions): LifeRecord[] {
  return generateHistory(options).map((fields, index) => ({
    ...fields,
    id: formatUuid(1, index),
    revision: formatUuid(2, index),
    createdAt: `${fields.date}T00:00:00Z`,
    updatedAt: `${fields.date}T00:00:00Z`,
  }));
}

/** Returns distinct visits within the span of `generateHistory(options)`, oldest first. */
export function generateVisits({
  recordCount,
  today,
  seed,
}: HistoryOptions): Visit[] {
  const random = mersenne(seed);
  const unvisitedDistricts = [...districts];
  const visitCount = Math.min(Math.floor(Math.sqrt(recordCount)), 120);
  const dates = Array.from({length: visitCount}, () =>
    addCalendarDays(
      today,
      -uniformInt(random, 0, getSpanDayCount(recordCount) - 1),
    ),
  ).sort();
  return dates.map((firstVisitedOn, index) => {
    // The catalog starts with Seoul, so a low upper bound selects districts in or near it.
    const maxIndex = uniformInt(random, 0, unvisitedDistricts.length - 1);
    const {province, district} = unvisitedDistricts.splice(
      uniformInt(random, 0, maxIndex),
      1,
    )[0]!;
    const id = formatUuid(3, index);
    return {id, province, district, firstVisitedOn, source: 'auto'};
  });
}

function getSpanDayCount(recordCount: number): number {
  return Math.min(
    Math.ceil((recordCount * 365) / RECORDS_PER_YEAR_OF_USE),
    MAX_SPAN_DAY_COUNT,
  );
}

/** Returns each record's age in days, oldest first. The day before the streak stays empty. */
function generateDayOffsets(
  random: RandomGenerator,
  recordCount: number,
): number[] {
  const streakDayCount = Math.min(
    Math.ceil(recordCount / 4),
    MAX_STREAK_DAY_COUNT,
  );
  return Array.from({length: recordCount}, (_, index) => {
    if (index < streakDayCount) {
      return index;
    }
    const dayOffset = uniformInt(random, 0, getSpanDayCount(recordCount) - 2);
    return dayOffset < streakDayCount ? dayOffset : dayOffset + 1;
  }).sort((left, right) => right - left);
}

function fillTemplate(
  random: RandomGenerator,
  template: RecordTemplate,
  language: Language,
): Omit<RecordFields, 'date'> {
  const {categoryId, subjects, distanceRangeKm} = template;
  const subject = subjects ? pickElement(random, subjects)[language] : '';
  const hasNote = uniformInt(random, 1, 100) <= NOTE_PERCENTAGE;
  return {
    categoryId,
    title: template.title[language].replace('{}', subject),
    note: hasNote
      ? pickElement(random, notesByCategory[categoryId])[language]
      : null,
    distanceKm: distanceRangeKm
      ? generateDistanceKm(random, ...distanceRangeKm)
      : null,
    qualificationCode: template.qualificationCode ?? null,
    eventTypes: [...(template.eventTypes ?? [])],
  };
}

/** Returns a distance with one decimal. */
function generateDistanceKm(
  random: RandomGenerator,
  minKm: number,
  maxKm: number,
): number {
  return (
    uniformInt(random, Math.round(minKm * 10), Math.round(maxKm * 10)) / 10
  );
}

function pickElement<Element>(
  random: RandomGenerator,
  elements: readonly Element[],
): Element {
  return elements[uniformInt(random, 0, elements.length - 1)]!;
}

function formatUuid(namespace: number, index: number): string {
  return `0000000${namespace}-0000-4000-8000-${String(index).padStart(12, '0')}`;
}
