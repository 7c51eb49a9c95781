import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ButtonProps} from '../../../components/Button';
import {Dialog} from '../../../components/Dialog';
import {SettingsRow} from '../../../components/SettingsRow';
import {useErrorToast} from '../../../components/useErrorToast';
import {useServices} from '../../../context/useServices';
import {useSyncStatus} from '../../../context/useSyncStatus';

export function SignOutRow(): ReactElement {
  const {t} = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <SettingsRow
        icon="signOut"
        label={t('settings.signOut.label')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <SignOutDialog onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}

/** The count stays live, so the warning disappears if the records upload while it is open. */
function SignOutDialog({onClose}: {onClose: () => void}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {session} = useServices();
  const {unsentCount} = useSyncStatus();
  const showError = useErrorToast();

  function signOut(): void {
    onClose();
    session.signOut().catch(showError);
  }

  function openSyncQueue(): void {
    onClose();
    navigation.navigate('SyncQueue');
  }

  const hasUnsentRecords = unsentCount > 0;
  const actions: ButtonProps[] = hasUnsentRecords
    ? [
        {label: t('settings.signOut.review'), onPress: openSyncQueue},
        {
          label: t('settings.signOut.confirmUnsent'),
          variant: 'danger',
          onPress: signOut,
        },
      ]
    : [{label: t('settings.signOut.label'), onPress: signOut}];
  return (
    <Dialog
      title={t('settings.signOut.title')}
      message={
        hasUnsentRecords
          ? t('settings.signOut.unsent', {count: unsentCount})
          : t('settings.signOut.message')
      }
      onClose={onClose}
      actions={[
        ...actions,
        {label: t('common.cancel'), variant: 'secondary', onPress: onClose},
      ]}
    />
  );
}
