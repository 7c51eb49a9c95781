import * as z from 'zod';
import {recordSchema} from '../schemas';

const failureSchema = z.object({
  code: z.string(),
  fieldErrors: z.record(z.string(), z.string()),
  /** The server's version, on `revision_conflict`. */
  serverRecord: recordSchema.nullable(),
});

const recordEntrySchema = z.object({
  sequence: z.number(),
  /** The record after the write. For a delete, the record that the user saw. */
  record: recordSchema,
  writtenAt: z.string(),
  failure: failureSchema.nullable(),
});

export const outboxEntrySchema = z.discriminatedUnion('kind', [
  recordEntrySchema.extend({
    kind: z.literal('create'),
    /** True when an earlier create with this record ID was refused. */
    isReplacement: z.boolean(),
  }),
  recordEntrySchema.extend({
    kind: z.literal('update'),
    baseRevision: z.string(),
  }),
  recordEntrySchema.extend({
    kind: z.literal('delete'),
    baseRevision: z.string(),
  }),
  z.object({
    kind: z.literal('settings'),
    sequence: z.number(),
    changes: z.object({
      autoLocation: z.boolean().optional(),
      notifications: z.boolean().optional(),
      timezone: z.string().optional(),
    }),
  }),
  z.object({
    kind: z.literal('seen'),
    sequence: z.number(),
    achievementIds: z.array(z.string()),
  }),
]);

export type OutboxEntry = z.infer<typeof outboxEntrySchema>;
export type RecordEntry = Extract<OutboxEntry, {record: object}>;
export type WriteFailure = z.infer<typeof failureSchema>;

/** The queued writes in ascending `sequence`. */
export type Outbox = readonly OutboxEntry[];

export function isRecordEntry(entry: OutboxEntry): entry is RecordEntry {
  return 'record' in entry;
}
