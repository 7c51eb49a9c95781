import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DownloadNotice} from '../../../components/DownloadNotice';
import {IconButton} from '../../../components/IconButton';
import {Screen} from '../../../components/Screen';
import {TextButton} from '../../../components/TextButton';
import {CalendarView} from './CalendarView';
import {FailureNotice} from './FailureNotice';
import {ListView} from './ListView';
import {SearchView} from './SearchView';
import {useRecordsScreen} from './useRecordsScreen';
import {ViewSwitch} from './ViewSwitch';

export function RecordsScreen(): ReactElement {
  const {t} = useTranslation();
  const {records, view, setView, isSearching, setIsSearching} =
    useRecordsScreen();
  const SelectedView = view === 'list' ? ListView : CalendarView;

  const accessory = isSearching ? (
    <TextButton
      label={t('common.close')}
      onPress={() => setIsSearching(false)}
    />
  ) : (
    <>
      <ViewSwitch value={view} onChange={setView} />
      <IconButton
        icon="search"
        label={t('records.search.open')}
        onPress={() => setIsSearching(true)}
      />
    </>
  );

  return (
    <Screen isTab header={{title: t('common.tabs.records'), accessory}}>
      <FailureNotice />
      <DownloadNotice />
      {isSearching ? (
        <SearchView records={records} />
      ) : (
        <SelectedView records={records} />
      )}
    </Screen>
  );
}
