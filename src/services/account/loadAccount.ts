import * as v from 'valibot';
import {type Outbox, outboxEntrySchema} from '../outbox/OutboxEntry';
import type {RecordChunk} from '../records/RecordCache';
import {recordSchema} from '../schemas';
import {
  type DocumentStorage,
  parseDocument,
  type StoredValues,
} from '../storage/DocumentStorage';
import {
  type AccountDocuments,
  initialDocuments,
  parseDocuments,
} from './accountDocuments';

export const OUTBOX_PREFIX = 'outbox/';
export const CHUNK_PREFIX = 'records/';

const chunkSchema = v.array(recordSchema);

export interface LoadedAccount {
  documents: AccountDocuments;
  chunks: RecordChunk[];
  outbox: Outbox;
  /** Greater than the sequence of every stored entry, so an unreadable one is never overwritten. */
  nextSequence: number;
  unreadableWriteCount: number;
}

function parseOutbox(
  names: string[],
  values: StoredValues,
): Omit<LoadedAccount, 'documents' | 'chunks'> {
  const entries = names
    .filter(name => values.has(name))
    .map(name => parseDocument(values.get(name), outboxEntrySchema));
  const outbox = entries
    .filter(entry => entry !== undefined)
    .sort((a, b) => a.sequence - b.sequence);
  const maxSequence = names.reduce(
    (max, name) => Math.max(max, Number(name.slice(OUTBOX_PREFIX.length)) || 0),
    0,
  );
  return {
    outbox,
    nextSequence: maxSequence + 1,
    unreadableWriteCount: entries.length - outbox.length,
  };
}

/** Returns null when any of the chunks numbered below `chunkCount` is missing or invalid. */
function parseChunks(
  chunkCount: number,
  values: StoredValues,
): RecordChunk[] | null {
  const chunks = Array.from({length: chunkCount}, (_, index) =>
    parseDocument(values.get(CHUNK_PREFIX + index), chunkSchema),
  );
  return chunks.every(chunk => chunk !== undefined) ? chunks : null;
}

/**
 * Reads and validates an account's stored data, and rejects with `StorageError` when a read fails.
 * An invalid record cache is removed, to be downloaded again. So is one whose read fails when
 * `isRetry` is true: the first failure may be transient, and the device may be offline.
 */
export async function loadAccount(
  storage: DocumentStorage,
  isRetry: boolean,
): Promise<LoadedAccount> {
  const names = await storage.listNames();
  const chunkNames = names.filter(name => name.startsWith(CHUNK_PREFIX));
  const outboxNames = names.filter(name => name.startsWith(OUTBOX_PREFIX));
  const values = await storage.read([
    ...Object.keys(initialDocuments),
    ...outboxNames,
  ]);
  const chunkValues = await storage.read(chunkNames).catch(error => {
    if (!isRetry) {
      throw error;
    }
    return new Map<string, string>();
  });

  const documents = parseDocuments(values);
  const isCursorUnreadable = values.has('download') && !documents.download;
  const chunks = isCursorUnreadable
    ? null
    : parseChunks(chunkNames.length, chunkValues);
  if (!chunks) {
    await storage.remove(['download', ...chunkNames]);
    delete documents.download;
  }
  return {
    documents: {...initialDocuments, ...documents},
    chunks: chunks ?? [],
    ...parseOutbox(outboxNames, values),
  };
}
