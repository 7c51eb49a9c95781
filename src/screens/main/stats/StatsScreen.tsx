import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DownloadNotice} from '../../../components/DownloadNotice';
import {EmptyState} from '../../../components/EmptyState';
import {NoRecords} from '../../../components/records/NoRecords';
import {Screen} from '../../../components/Screen';
import {ScrollContent} from '../../../components/ScrollContent';
import {useDownloadProgress} from '../../../context/useSyncStatus';
import {StatsReport} from './StatsReport';
import {useHistory} from './useHistory';

export function StatsScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const history = useHistory();
  const isDownloading = useDownloadProgress() !== null;
  const isEmpty = Object.values(history).every(items => items.length === 0);

  return (
    <Screen isTab header={{title: t('common.tabs.stats')}}>
      <DownloadNotice />
      {isEmpty ? (
        <ScrollContent>
          {isDownloading ? (
            <NoRecords />
          ) : (
            <EmptyState
              scene="sceneStats"
              title={t('stats.empty.title')}
              message={t('stats.empty.message')}
              action={{
                label: t('stats.empty.action'),
                onPress: () => navigation.navigate('NewRecord'),
              }}
            />
          )}
        </ScrollContent>
      ) : (
        <StatsReport history={history} />
      )}
    </Screen>
  );
}
