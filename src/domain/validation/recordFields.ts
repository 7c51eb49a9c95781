import pickBy from 'lodash-es/pickBy';
import {findEventType, recordCategories} from '../catalog';
import {isLocalDate, MIN_RECORD_DATE} from '../dates';
import {findQualification} from '../qualifications';
import type {LocalDate, RecordFields} from '../types';
import {type DistanceError, findDistanceRangeError} from './distance';
import {findTextError, type TextError} from './text';

export const MAX_TITLE_LENGTH = 60;
export const MAX_NOTE_LENGTH = 500;

/** Holds a key for each invalid field only. */
export type RecordErrors = {
  categoryId?: 'required' | 'unknown';
  title?: 'required' | TextError;
  date?: 'invalid' | 'too_early' | 'in_future';
  note?: TextError;
  distanceKm?: DistanceError;
  qualificationCode?: 'required' | 'unknown' | 'not_allowed';
  eventTypes?: 'unknown';
};

export interface RecordValidationContext {
  today: LocalDate;
  /** The date that an edited record already has, which is not checked again. */
  storedDate?: LocalDate;
}

export type UncheckedRecordFields = Omit<RecordFields, 'categoryId'> & {
  categoryId: string | null;
};

/** Applies the server's rules to `fields` as given, without normalizing them. */
export function findRecordErrors(
  fields: UncheckedRecordFields,
  context: RecordValidationContext,
): RecordErrors {
  const {title, note, distanceKm} = fields;
  const errors: RecordErrors = {
    categoryId: findCategoryError(fields.categoryId),
    title:
      title.trim() === '' ? 'required' : findTextError(title, MAX_TITLE_LENGTH),
    date: findDateError(fields.date, context),
    note: findTextError(note ?? '', MAX_NOTE_LENGTH),
    distanceKm:
      distanceKm === null ? undefined : findDistanceRangeError(distanceKm),
    qualificationCode: findQualificationError(fields),
    eventTypes: findEventTypesError(fields),
  };
  return pickBy(errors);
}

function findCategoryError(
  categoryId: string | null,
): RecordErrors['categoryId'] {
  if (categoryId === null) {
    return 'required';
  }
  return recordCategories.some(({id}) => id === categoryId)
    ? undefined
    : 'unknown';
}

function findDateError(
  date: string,
  {today, storedDate}: RecordValidationContext,
): RecordErrors['date'] {
  if (date === storedDate) {
    return undefined;
  }
  if (!isLocalDate(date)) {
    return 'invalid';
  }
  if (date < MIN_RECORD_DATE) {
    return 'too_early';
  }
  return date > today ? 'in_future' : undefined;
}

function findQualificationError({
  categoryId,
  qualificationCode,
}: UncheckedRecordFields): RecordErrors['qualificationCode'] {
  if (categoryId !== 'qualification') {
    return qualificationCode === null ? undefined : 'not_allowed';
  }
  if (qualificationCode === null) {
    return 'required';
  }
  return findQualification(qualificationCode) ? undefined : 'unknown';
}

function findEventTypesError({
  categoryId,
  eventTypes,
}: UncheckedRecordFields): RecordErrors['eventTypes'] {
  return eventTypes.some(id => findEventType(id)?.categoryId !== categoryId)
    ? 'unknown'
    : undefined;
}
