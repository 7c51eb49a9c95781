import {useMemo} from 'react';
import {useBook} from '../../../context/useBook';
import {useRecords} from '../../../context/useRecords';
import {useVisits} from '../../../context/useVisits';
import type {History} from '../../../domain/statistics';
import {useFocusedValue} from '../../../utils/useFocusedValue';

/** The account's history as of the last time the screen was focused. */
export function useHistory(): History {
  const records = useRecords();
  const visits = useVisits();
  const {unlocksById} = useBook();
  const history = useMemo<History>(
    () => ({records, visits, unlocks: [...unlocksById.values()]}),
    [records, visits, unlocksById],
  );
  return useFocusedValue(history);
}
