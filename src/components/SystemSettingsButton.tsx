import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../context/useServices';
import {Button} from './Button';
import {useToast} from './Toast';

/** Opens the app's page in the system settings. */
export function SystemSettingsButton(): ReactElement {
  const {t} = useTranslation();
  const {linkOpener} = useServices().adapters;
  const showToast = useToast();
  return (
    <Button
      variant="secondary"
      size="small"
      label={t('common.openSettings')}
      onPress={() =>
        linkOpener
          .openSystemSettings()
          .catch(() => showToast(t('settings.systemSettingsFailed'), 'error'))
      }
    />
  );
}
