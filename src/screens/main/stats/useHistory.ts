import {useIsFocused} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useBook} from '../../../context/useBook';
import {useRecords} from '../../../context/useRecords';
import {useVisits} from '../../../context/useVisits';
import type {History} from '../../../domain/statistics';

/** The account's history as of the last time the screen was focused, so that a save elsewhere recomputes nothing. */
export function useHistory(): History {
  const records = useRecords();
  const visits = useVisits();
  const {unlocksById} = useBook();
  const isFocused = useIsFocused();
  const currentHistory = useMemo<History>(
    () => ({records, visits, unlocks: [...unlocksById.values()]}),
    [records, visits, unlocksById],
  );
  const [history, setHistory] = useState(currentHistory);
  if (isFocused && history !== currentHistory) {
    setHistory(currentHistory);
  }
  return history;
}
