import sortBy from 'lodash-es/sortBy';
import type {LifeRecord, Unlock, Visit} from '../types';

export interface SnapshotRecord extends LifeRecord {
  syncState: 'synced' | 'pending' | 'failed';
}

/** An account as the device sees it, including writes that the server has not confirmed. */
export interface AccountSnapshot {
  user: {
    id: string;
    authProvider: string;
    loginId: string | null;
    createdAt: string;
  };
  settings: {autoLocation: boolean; notifications: boolean; timezone: string};
  records: readonly SnapshotRecord[];
  visits: readonly Visit[];
  unlocks: readonly (Unlock & {isProvisional: boolean})[];
}

export interface ExportFile {
  name: string;
  mimeType: 'application/json' | 'text/csv';
  content: string;
}

/** Returns `records` oldest first, in an order that is the same on every device. */
export function sortRecordsForExport(
  records: readonly SnapshotRecord[],
): SnapshotRecord[] {
  return sortBy(records, [
    ({date}) => date,
    ({createdAt}) => Date.parse(createdAt),
    ({id}) => id,
  ]);
}
