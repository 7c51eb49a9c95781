import * as z from 'zod';
import type {Schemas} from './api/apiTypes';

// These validate both the server's responses and the values read from storage.

export const recordSchema = z.object({
  id: z.string(),
  revision: z.string(),
  categoryId: z.enum([
    'qualification',
    'exercise',
    'learning',
    'travel',
    'everyday',
  ]),
  title: z.string(),
  date: z.iso.date(),
  note: z.string().nullable(),
  distanceKm: z.number().nullable(),
  qualificationCode: z.string().nullable(),
  eventTypes: z.array(z.string()),
  createdAt: z.string(),
  updatedAt: z.string(),
}) satisfies z.ZodType<Schemas['Record']>;

export const unlockSchema = z.object({
  achievementId: z.string(),
  unlockedAt: z.string(),
  triggerType: z.enum(['region', 'record', 'cumulative']),
  triggerId: z.string().nullable(),
  seen: z.boolean(),
}) satisfies z.ZodType<Schemas['Unlock']>;

export const visitSchema = z.object({
  id: z.string(),
  province: z.string(),
  district: z.string(),
  firstVisitedOn: z.iso.date(),
  source: z.enum(['auto', 'manual']),
}) satisfies z.ZodType<Schemas['Visit']>;

export const bookSchema = z.object({
  unlocks: z.array(unlockSchema),
  streakDayCount: z.number(),
  recordCount: z.number(),
}) satisfies z.ZodType<Schemas['Book']>;

export const settingsSchema = z.object({
  autoLocation: z.boolean(),
  notifications: z.boolean(),
  timezone: z.string(),
  lastAutoCheckDate: z.iso.date().nullable(),
}) satisfies z.ZodType<Schemas['Settings']>;

export const userSchema = z.object({
  id: z.string(),
  authProvider: z.enum(['password', 'kakao', 'google', 'apple']),
  loginId: z.string().nullable(),
  createdAt: z.string(),
  timezone: z.string(),
}) satisfies z.ZodType<Schemas['User']>;

export type AccountSettings = z.infer<typeof settingsSchema>;
export type User = z.infer<typeof userSchema>;
