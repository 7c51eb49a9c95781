import memoize from 'lodash-es/memoize';
import {z} from 'zod';
import {recordCategories} from '../../src/domain/catalog';
import {
  findCurrentPasswordError,
  findLoginIdError,
  findNewPasswordError,
} from '../../src/domain/validation';
import {createValidationError} from './HttpError';

function createCheckedString(
  findError: (text: string) => string | undefined,
): z.ZodString {
  return z.string().superRefine((text, context) => {
    const message = findError(text);
    if (message) {
      context.addIssue({code: 'custom', message});
    }
  });
}

export const isTimeZone = memoize((name: string): boolean => {
  try {
    new Intl.DateTimeFormat('en-US', {timeZone: name});
    return true;
  } catch {
    return false;
  }
});

const loginId = createCheckedString(findLoginIdError);
const password = createCheckedString(findCurrentPasswordError).normalize('NFC');
const newPassword = createCheckedString(findNewPasswordError).normalize('NFC');
const timezone = z.string().nullish();

export const signUpSchema = z.strictObject({
  loginId,
  password: newPassword,
  timezone,
});
export const signInSchema = z.strictObject({loginId, password});
export const providerSignInSchema = z.strictObject({
  idToken: z.string().min(1),
  nonce: z.string().nullish(),
  authorizationCode: z.string().nullish(),
  timezone,
});
export const recoverySchema = z.strictObject({
  loginId,
  recoveryCode: z.string().min(1),
  newPassword,
});
export const recoveryCodeSchema = z.strictObject({currentPassword: password});
export const passwordChangeSchema = recoveryCodeSchema.extend({newPassword});

export const settingsSchema = z.strictObject({
  autoLocation: z.boolean().nullish(),
  notifications: z.boolean().nullish(),
  timezone: z.string().refine(isTimeZone, 'unknown').nullish(),
});
export const seenUnlocksSchema = z.strictObject({
  achievementIds: z.array(z.string()),
});
export const regionCheckSchema = z.strictObject({
  province: z.string(),
  district: z.string(),
  checkedOn: z.iso.date(),
});
export const regionQuerySchema = z.object({
  source: z.enum(['auto', 'manual']).default('manual'),
});

// `findRecordErrors` checks the remaining rules.
const recordWriteSchema = z.strictObject({
  revision: z.guid(),
  writtenAt: z.iso.datetime({offset: true}).nullish(),
  categoryId: z.enum(recordCategories.map(({id}) => id)),
  title: z.string(),
  date: z.string(),
  note: z.string().nullable().default(null),
  distanceKm: z.number().nullable().default(null),
  qualificationCode: z.string().nullable().default(null),
  eventTypes: z
    .array(z.string())
    .default([])
    .transform(ids => [...new Set(ids)]),
});
export const recordCreateSchema = recordWriteSchema.extend({id: z.guid()});
export const recordUpdateSchema = recordWriteSchema.extend({
  baseRevision: z.guid(),
});
export const recordDeleteQuerySchema = z.object({baseRevision: z.guid()});
export const recordPageQuerySchema = z.object({
  cursor: z.string().optional(),
  limit: z.coerce.number().int().min(1).max(1000).default(500),
});

function getFieldCode(issue: z.core.$ZodIssue): string {
  if (issue.code === 'unrecognized_keys') {
    return 'unknown_field';
  }
  return issue.code === 'custom' ? issue.message : 'invalid';
}

/** Returns the parsed `input`, or throws `validation_failed` with a code for each invalid field. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
): Output {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const fieldErrors = Object.fromEntries(
    result.error.issues.map(issue => [
      String(issue.path[0] ?? 'body'),
      getFieldCode(issue),
    ]),
  );
  throw createValidationError(fieldErrors);
}
