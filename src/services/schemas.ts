import * as v from 'valibot';
import {recordCategories} from '../domain/catalog';
import type {Schemas} from './api/apiTypes';

// These validate both the server's responses and the values read from storage.

const recordCategoryIds = new Set<unknown>(recordCategories.map(({id}) => id));

function isString(value: unknown): value is string {
  return typeof value === 'string';
}

/** A plain predicate, because a launch checks every record and an object schema would copy each one. */
function isRecord(value: unknown): boolean {
  const record: {[Key in keyof Schemas['Record']]?: unknown} = value ?? {};
  return (
    isString(record.id) &&
    isString(record.revision) &&
    recordCategoryIds.has(record.categoryId) &&
    isString(record.title) &&
    isString(record.date) &&
    v.ISO_DATE_REGEX.test(record.date) &&
    (record.note === null || isString(record.note)) &&
    (record.distanceKm === null || typeof record.distanceKm === 'number') &&
    (record.qualificationCode === null || isString(record.qualificationCode)) &&
    Array.isArray(record.eventTypes) &&
    record.eventTypes.every(isString) &&
    isString(record.createdAt) &&
    isString(record.updatedAt)
  );
}

export const recordSchema = v.custom<Schemas['Record']>(isRecord);

export const localDateSchema = v.pipe(v.string(), v.isoDate());

export const unlockSchema = v.object({
  achievementId: v.string(),
  unlockedAt: v.string(),
  triggerType: v.picklist(['region', 'record', 'cumulative']),
  triggerId: v.nullable(v.string()),
  seen: v.boolean(),
}) satisfies v.GenericSchema<Schemas['Unlock']>;

export const visitSchema = v.object({
  id: v.string(),
  province: v.string(),
  district: v.string(),
  firstVisitedOn: localDateSchema,
  source: v.picklist(['auto', 'manual']),
}) satisfies v.GenericSchema<Schemas['Visit']>;

export const bookSchema = v.object({
  unlocks: v.array(unlockSchema),
  streakDayCount: v.number(),
  recordCount: v.number(),
}) satisfies v.GenericSchema<Schemas['Book']>;

export const settingsSchema = v.object({
  autoLocation: v.boolean(),
  notifications: v.boolean(),
  timezone: v.string(),
  lastAutoCheckDate: v.nullable(localDateSchema),
}) satisfies v.GenericSchema<Schemas['Settings']>;

export const userSchema = v.object({
  id: v.string(),
  authProvider: v.picklist(['password', 'kakao', 'google', 'apple']),
  loginId: v.nullable(v.string()),
  createdAt: v.string(),
  timezone: v.string(),
}) satisfies v.GenericSchema<Schemas['User']>;

export type AccountSettings = v.InferOutput<typeof settingsSchema>;
export type User = v.InferOutput<typeof userSchema>;
