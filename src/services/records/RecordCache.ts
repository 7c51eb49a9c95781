import type {LifeRecord} from '../../domain/types';

/**
 * A record serialises to under 4 KB, so a full chunk stays below the 512 KB limit of a stored value.
 * The 100,000 records of a full account take 800 chunks, which one atomic write can replace.
 */
const CHUNK_CAPACITY = 125;

export type RecordChunk = readonly LifeRecord[];

export interface RecordChanges {
  upserts?: readonly LifeRecord[];
  deletedIds?: readonly string[];
  /** Removes every cached record before applying `upserts`. */
  isReset?: boolean;
}

export interface RecordCachePatch {
  /** The new content of each changed chunk. */
  chunksByIndex: Map<number, LifeRecord[]>;
  changedIds: Set<string>;
}

/** The records that the server has confirmed, in the chunks in which they are stored. */
export class RecordCache {
  private readonly chunkIndexById = new Map<string, number>();

  constructor(private readonly chunks: RecordChunk[]) {
    chunks.forEach((chunk, index) => this.indexChunk(chunk, index));
  }

  get recordCount(): number {
    return this.chunkIndexById.size;
  }

  listRecords(): LifeRecord[] {
    return this.chunks.flat();
  }

  findRecord(recordId: string): LifeRecord | undefined {
    const index = this.chunkIndexById.get(recordId);
    return index === undefined
      ? undefined
      : this.chunks[index]?.find(record => record.id === recordId);
  }

  /** Computes the effect of `changes` without applying it, so that it can be stored first. */
  createPatch({
    upserts = [],
    deletedIds = [],
    isReset = false,
  }: RecordChanges): RecordCachePatch {
    const chunksByIndex = new Map<number, LifeRecord[]>();
    const changedIds = new Set(isReset ? this.chunkIndexById.keys() : []);
    if (isReset) {
      this.chunks.forEach((_, index) => chunksByIndex.set(index, []));
    }
    const getChunk = (index: number): RecordChunk =>
      chunksByIndex.get(index) ?? this.chunks[index] ?? [];
    const remove = (recordId: string): void => {
      const index = this.chunkIndexById.get(recordId);
      if (index !== undefined && !isReset) {
        const chunk = getChunk(index).filter(({id}) => id !== recordId);
        chunksByIndex.set(index, chunk);
        changedIds.add(recordId);
      }
    };

    const changedRecords = upserts.filter(
      ({id, revision}) => isReset || this.findRecord(id)?.revision !== revision,
    );
    deletedIds.forEach(remove);
    changedRecords.forEach(({id}) => remove(id));

    // Fill the gaps in the chunks that are being rewritten anyway, then those in any chunk.
    const targetIndexes = [...chunksByIndex.keys()];
    let nextIndex = 0;
    let offset = 0;
    while (offset < changedRecords.length) {
      const index = targetIndexes.shift() ?? nextIndex++;
      const chunk = getChunk(index);
      const end = offset + Math.max(CHUNK_CAPACITY - chunk.length, 0);
      if (end > offset) {
        chunksByIndex.set(
          index,
          chunk.concat(changedRecords.slice(offset, end)),
        );
      }
      offset = end;
    }
    changedRecords.forEach(({id}) => changedIds.add(id));
    return {chunksByIndex, changedIds};
  }

  applyPatch({chunksByIndex, changedIds}: RecordCachePatch): void {
    changedIds.forEach(recordId => this.chunkIndexById.delete(recordId));
    chunksByIndex.forEach((chunk, index) => {
      this.chunks[index] = chunk;
      this.indexChunk(chunk, index);
    });
  }

  private indexChunk(chunk: RecordChunk, index: number): void {
    for (const record of chunk) {
      this.chunkIndexById.set(record.id, index);
    }
  }
}
