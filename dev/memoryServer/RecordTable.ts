import type {LifeRecord} from '../../src/domain/types';
import type {Schemas} from './apiTypes';
import {HttpError} from './HttpError';

interface Row {
  changeNumber: number;
  /** Null in a tombstone. */
  record: LifeRecord | null;
}

/** One account's records and tombstones, with the revision rules that make a repeated write safe. */
export class RecordTable {
  /** In ascending `changeNumber` order. */
  protected readonly rowsById = new Map<string, Row>();
  private lastChangeNumber = 0;

  listRecords(): LifeRecord[] {
    return [...this.rowsById.values()].flatMap(({record}) => record ?? []);
  }

  /** Returns the record with `id`, if there is one. Throws `record_deleted` for a tombstone. */
  findRecord(id: string): LifeRecord | undefined {
    const record = this.rowsById.get(id)?.record;
    if (record === null) {
      throw new HttpError('record_deleted');
    }
    return record;
  }

  /** A create is a replay whenever its ID is stored, whatever edits followed it. */
  isCreateReplay(id: string): boolean {
    return this.findRecord(id) !== undefined;
  }

  isUpdateReplay(id: string, revision: string): boolean {
    return this.findRecord(id)?.revision === revision;
  }

  storeRecord(record: LifeRecord): void {
    this.storeRow(record.id, record);
  }

  deleteRecord(id: string, baseRevision: string): void {
    const record = this.rowsById.get(id)?.record;
    if (record) {
      requireRevision(record, baseRevision);
      this.storeRow(id, null);
    }
  }

  listChanges(
    cursor: string | undefined,
    limit: number,
  ): Schemas['RecordPage'] {
    const startNumber = Number(cursor ?? 0);
    if (!/^\d+$/.test(cursor ?? '0') || startNumber > this.lastChangeNumber) {
      throw new HttpError('cursor_invalid');
    }
    const changes = [...this.rowsById].filter(
      ([, row]) => row.changeNumber > startNumber,
    );
    const page = changes.slice(0, limit);
    return {
      records: page.flatMap(([, row]) => row.record ?? []),
      deletedIds: page.filter(([, row]) => !row.record).map(([id]) => id),
      cursor: String(page.at(-1)?.[1].changeNumber ?? startNumber),
      hasMore: changes.length > limit,
    };
  }

  private storeRow(id: string, record: LifeRecord | null): void {
    this.lastChangeNumber += 1;
    this.rowsById.delete(id);
    this.rowsById.set(id, {changeNumber: this.lastChangeNumber, record});
  }
}

export function requireRevision(
  record: LifeRecord,
  baseRevision: string,
): void {
  if (record.revision !== baseRevision) {
    throw new HttpError('revision_conflict', {record});
  }
}
