import type {RecordFields} from '../../domain/types';

/** Copies the fields that the user enters and drops every other property of `source`. */
export function getRecordFields(source: RecordFields): RecordFields {
  return {
    categoryId: source.categoryId,
    title: source.title,
    date: source.date,
    note: source.note,
    distanceKm: source.distanceKm,
    qualificationCode: source.qualificationCode,
    eventTypes: source.eventTypes,
  };
}
