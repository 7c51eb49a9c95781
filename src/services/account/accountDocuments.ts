import * as v from 'valibot';
import {
  bookSchema,
  localDateSchema,
  settingsSchema,
  unlockSchema,
  visitSchema,
} from '../schemas';
import {parseDocument, type StoredValues} from '../storage/DocumentStorage';

/** An account's small documents. Each is stored under its own name. */
const documentSchemas = {
  /** Null until the first pull. `pulledOn` is the day that `streakDayCount` refers to. */
  book: v.nullable(
    v.object({...bookSchema.entries, pulledOn: localDateSchema}),
  ),
  /** Null until the first pull. */
  confirmedSettings: v.nullable(settingsSchema),
  visits: v.array(visitSchema),
  /** `isComplete` turns true when a pull from an empty cursor reaches the last page. */
  download: v.object({cursor: v.nullable(v.string()), isComplete: v.boolean()}),
  lastSyncedAt: v.nullable(v.string()),
  /** `revision` identifies the record write that earned the unlock. */
  provisionalUnlocks: v.array(
    v.object({unlock: unlockSchema, revision: v.string()}),
  ),
  /** The achievements whose overlay this device has shown. */
  playedIds: v.array(v.string()),
  /** True while a manual region check waits for a connection. */
  isRegionCheckDeferred: v.boolean(),
};

export type AccountDocuments = {
  [Name in keyof typeof documentSchemas]: v.InferOutput<
    (typeof documentSchemas)[Name]
  >;
};

export const initialDocuments: AccountDocuments = {
  book: null,
  confirmedSettings: null,
  visits: [],
  download: {cursor: null, isComplete: false},
  lastSyncedAt: null,
  provisionalUnlocks: [],
  playedIds: [],
  isRegionCheckDeferred: false,
};

/** Returns the documents in `values` that are present and valid. */
export function parseDocuments(
  values: StoredValues,
): Partial<AccountDocuments> {
  return Object.fromEntries(
    Object.entries(documentSchemas)
      .map(([name, schema]) => [
        name,
        parseDocument<unknown>(values.get(name), schema),
      ])
      .filter(([, document]) => document !== undefined),
  );
}
