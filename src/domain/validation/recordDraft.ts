import {eventTypes} from '../catalog';
import type {RuleRecord} from '../rules';
import type {LocalDate, RecordCategoryId, RecordFields} from '../types';
import {parseDistanceKm} from './distance';
import {
  findRecordErrors,
  type RecordErrors,
  type RecordValidationContext,
} from './recordFields';
import {normalizeText} from './text';

/** The record form's values, with text exactly as typed. */
export interface RecordDraft {
  categoryId: RecordCategoryId | null;
  title: string;
  date: LocalDate;
  note: string;
  distanceKm: string;
  qualificationCode: string | null;
  eventTypes: string[];
}

export type RecordDraftResult =
  | {isValid: true; fields: RecordFields}
  | {isValid: false; errors: RecordErrors};

// Zero-width characters and the Hangul filler survive `trim` but draw nothing.
const INVISIBLE_TEXT = /^[\s\u200B-\u200F\u2060\u3164]*$/;

/** Returns the form values of a stored record, or of a new one with some fields prefilled. */
export function createRecordDraft(
  fields: Partial<RecordFields> & Pick<RecordFields, 'date'>,
): RecordDraft {
  return {
    categoryId: fields.categoryId ?? null,
    title: fields.title ?? '',
    date: fields.date,
    note: fields.note ?? '',
    distanceKm: fields.distanceKm?.toString() ?? '',
    qualificationCode: fields.qualificationCode ?? null,
    eventTypes: fields.eventTypes ?? [],
  };
}

/** Returns the fields to save, or an error code for every invalid field. */
export function parseRecordDraft(
  draft: RecordDraft,
  context: RecordValidationContext,
): RecordDraftResult {
  const {categoryId} = draft;
  const fields = {
    ...readRuleFields(draft),
    title: readText(draft.title) ?? '',
    note: readText(draft.note),
  };
  const errors = findRecordErrors({...fields, categoryId}, context);
  const distance = parseDistanceKm(draft.distanceKm);
  if (!distance.isValid) {
    errors.distanceKm = distance.error;
  }
  return categoryId && Object.keys(errors).length === 0
    ? {isValid: true, fields: {...fields, categoryId}}
    : {isValid: false, errors};
}

/**
 * Returns what rules would read from an unfinished `draft`, for `previewUnlocks`,
 * or null until it has a category. An invalid distance counts as none.
 */
export function toRuleRecord(draft: RecordDraft): RuleRecord | null {
  const {categoryId} = draft;
  return categoryId && {...readRuleFields(draft), categoryId};
}

// A draft keeps the choices made under another category, so that switching back
// restores them. Only the choices of the current category are read.
function readRuleFields(draft: RecordDraft): Omit<RuleRecord, 'categoryId'> {
  const distance = parseDistanceKm(draft.distanceKm);
  return {
    date: draft.date,
    distanceKm: distance.isValid ? distance.value : null,
    qualificationCode:
      draft.categoryId === 'qualification' ? draft.qualificationCode : null,
    eventTypes: eventTypes
      .filter(
        ({id, categoryId}) =>
          categoryId === draft.categoryId && draft.eventTypes.includes(id),
      )
      .map(({id}) => id),
  };
}

function readText(text: string): string | null {
  return INVISIBLE_TEXT.test(text) ? null : normalizeText(text);
}
