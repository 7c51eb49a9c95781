import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useLocalWrite} from '../../../components/useLocalWrite';
import {useAccount} from '../../../context/useAccount';
import {useToday} from '../../../context/useToday';
import type {LocalRecord} from '../../../services/records/RecordIndex';

export interface RecordSheetState {
  step: 'menu' | 'confirmDelete';
  /** The version that the user saw, so that a concurrent edit turns a delete into a conflict. */
  record: LocalRecord;
}

export interface RecordActions {
  edit(record: LocalRecord): void;
  logAgain(record: LocalRecord): void;
  delete(record: LocalRecord): void;
  openAchievement(achievementId: string): void;
  openSyncQueue(record: LocalRecord): void;
  openSheet(sheet: RecordSheetState): void;
  closeSheet(): void;
}

/** `actions` keeps its identity between renders, so rows can be memoised. */
export function useRecordActions(): {
  actions: RecordActions;
  sheet: RecordSheetState | null;
} {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {records} = useAccount();
  const today = useToday();
  const runWrite = useLocalWrite();
  const [sheet, setSheet] = useState<RecordSheetState | null>(null);

  const actions = useMemo<RecordActions>(
    () => ({
      edit: ({id}) => navigation.navigate('EditRecord', {recordId: id}),
      logAgain: record =>
        runWrite(
          () => records.create({...record, date: today, note: null}),
          t('records.menu.loggedAgain'),
        ),
      delete: record =>
        runWrite(() => records.delete(record), t('records.delete.done')),
      openAchievement: achievementId =>
        navigation.navigate('AchievementDetail', {achievementId}),
      openSyncQueue: ({id}) => navigation.navigate('SyncQueue', {recordId: id}),
      openSheet(nextSheet) {
        Keyboard.dismiss();
        setSheet(nextSheet);
      },
      closeSheet: () => setSheet(null),
    }),
    [navigation, records, runWrite, t, today],
  );
  return {actions, sheet};
}
