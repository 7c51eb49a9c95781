import type {LocalRecord} from '../services/records/RecordIndex';
import {useAccount, useAccountState} from './useAccount';

/** Every record, newest first. An unchanged record keeps its object, so rows can be memoised. */
export function useRecords(): readonly LocalRecord[] {
  return useAccountState(state => state.records);
}

/** Undefined when the record is deleted or not downloaded yet. Re-renders only when this record changes. */
export function useRecord(
  recordId: string | null | undefined,
): LocalRecord | undefined {
  const {data} = useAccount();
  return useAccountState(() =>
    recordId ? data.findRecord(recordId) : undefined,
  );
}
