import * as v from 'valibot';
import {recordSchema} from '../schemas';

const failureSchema = v.object({
  code: v.string(),
  fieldErrors: v.record(v.string(), v.string()),
  /** The server's version, on `revision_conflict`. */
  serverRecord: v.nullable(recordSchema),
});

const recordEntrySchema = v.object({
  sequence: v.number(),
  /** The record after the write. For a delete, the record that the user saw. */
  record: recordSchema,
  writtenAt: v.string(),
  failure: v.nullable(failureSchema),
});

export const outboxEntrySchema = v.variant('kind', [
  v.object({
    ...recordEntrySchema.entries,
    kind: v.literal('create'),
    /** True when an earlier create with this record ID was refused. */
    isReplacement: v.boolean(),
  }),
  v.object({
    ...recordEntrySchema.entries,
    kind: v.literal('update'),
    baseRevision: v.string(),
  }),
  v.object({
    ...recordEntrySchema.entries,
    kind: v.literal('delete'),
    baseRevision: v.string(),
  }),
  v.object({
    kind: v.literal('settings'),
    sequence: v.number(),
    changes: v.object({
      autoLocation: v.optional(v.boolean()),
      notifications: v.optional(v.boolean()),
      timezone: v.optional(v.string()),
    }),
  }),
  v.object({
    kind: v.literal('seen'),
    sequence: v.number(),
    achievementIds: v.array(v.string()),
  }),
]);

export type OutboxEntry = v.InferOutput<typeof outboxEntrySchema>;
export type RecordEntry = Extract<OutboxEntry, {record: object}>;
export type WriteFailure = v.InferOutput<typeof failureSchema>;

/** The queued writes in ascending `sequence`. */
export type Outbox = readonly OutboxEntry[];

export function isRecordEntry(entry: OutboxEntry): entry is RecordEntry {
  return 'record' in entry;
}
