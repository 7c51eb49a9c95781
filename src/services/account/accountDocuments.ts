import * as z from 'zod';
import {
  bookSchema,
  settingsSchema,
  unlockSchema,
  visitSchema,
} from '../schemas';
import {parseDocument, type StoredValues} from '../storage/DocumentStorage';

/** An account's small documents. Each is stored under its own name. */
export const documentSchemas = {
  /** Null until the first pull. `pulledOn` is the day that `streakDayCount` refers to. */
  book: bookSchema.extend({pulledOn: z.iso.date()}).nullable(),
  /** Null until the first pull. */
  confirmedSettings: settingsSchema.nullable(),
  visits: z.array(visitSchema),
  /** `isComplete` turns true when a pull from an empty cursor reaches the last page. */
  download: z.object({cursor: z.string().nullable(), isComplete: z.boolean()}),
  lastSyncedAt: z.string().nullable(),
  /** `revision` identifies the record write that earned the unlock. */
  provisionalUnlocks: z.array(
    z.object({unlock: unlockSchema, revision: z.string()}),
  ),
  /** The achievements whose overlay this device has shown. */
  playedIds: z.array(z.string()),
  /** True while a manual region check waits for a connection. */
  isRegionCheckDeferred: z.boolean(),
};

export type AccountDocuments = {
  [Name in keyof typeof documentSchemas]: z.infer<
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
