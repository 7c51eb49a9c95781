import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {useServices} from '../../context/useServices';

export function StorageErrorScreen(): ReactElement {
  const {t} = useTranslation();
  const {session} = useServices();
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          scene="sceneError"
          title={t('common.unreadableStorage.title')}
          message={t('common.unreadableStorage.message')}
          action={{
            label: t('common.retry'),
            onPress: () => session.retryRestore(),
          }}
        />
      </ScrollContent>
    </Screen>
  );
}
