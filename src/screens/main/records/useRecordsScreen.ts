import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {BackHandler, Platform} from 'react-native';
import {useRecords} from '../../../context/useRecords';
import type {LocalRecord} from '../../../services/records/RecordIndex';
import {useFocusedValue} from '../../../utils/useFocusedValue';
import type {RecordsView} from './ViewSwitch';

interface RecordsScreenState {
  records: readonly LocalRecord[];
  view: RecordsView;
  setView: (view: RecordsView) => void;
  isSearching: boolean;
  setIsSearching: (isSearching: boolean) => void;
}

export function useRecordsScreen(): RecordsScreenState {
  const records = useFocusedValue(useRecords());
  const [view, setView] = useState<RecordsView>('list');
  const [isSearching, setIsSearching] = useState(false);

  // Android's back button closes the search before it leaves the tab.
  useFocusEffect(
    useCallback(() => {
      if (!isSearching || Platform.OS !== 'android') {
        return;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          setIsSearching(false);
          return true;
        },
      );
      return () => subscription.remove();
    }, [isSearching]),
  );

  return {records, view, setView, isSearching, setIsSearching};
}
