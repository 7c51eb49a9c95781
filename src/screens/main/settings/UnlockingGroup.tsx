import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {SettingsGroup} from '../../../components/SettingsGroup';
import {SystemSettingsButton} from '../../../components/SystemSettingsButton';
import {useErrorToast} from '../../../components/useErrorToast';
import {useAccount} from '../../../context/useAccount';
import {useNotificationPermission} from '../../../context/useNotificationPermission';
import {usePreferences} from '../../../context/usePreferences';
import {useLocationPermission} from '../../../context/useRegionCheck';
import {useServices} from '../../../context/useServices';
import {useSettings} from '../../../context/useSettings';
import {SwitchRow} from './SwitchRow';

export function UnlockingGroup(): ReactElement {
  const {t} = useTranslation();
  return (
    <SettingsGroup title={t('settings.unlocking')}>
      <AutoLocationRow />
      <NotificationRow />
    </SettingsGroup>
  );
}

function AutoLocationRow(): ReactElement {
  const {t} = useTranslation();
  const {regions, settings} = useAccount();
  const showError = useErrorToast();
  const permission = useLocationPermission();
  const hints = {
    granted: null,
    blocked: <BlockedHint message={t('settings.autoLocation.blocked')} />,
    requestable: (
      <Notice tone="info" message={t('settings.autoLocation.permissionNeeded')}>
        <Button
          variant="secondary"
          size="small"
          label={t('settings.autoLocation.allow')}
          onPress={() => regions.requestPermission()}
        />
      </Notice>
    ),
  };
  return (
    <SwitchRow
      icon="pin"
      label={t('settings.autoLocation.label')}
      description={t('settings.autoLocation.description')}
      isOn={useSettings().autoLocation}
      onChange={autoLocation =>
        settings.update({autoLocation}).catch(showError)
      }
      hint={permission && hints[permission]}
    />
  );
}

function NotificationRow(): ReactElement {
  const {t} = useTranslation();
  const {notifications} = useServices();
  const {settings} = useAccount();
  const showError = useErrorToast();
  const permission = useNotificationPermission();
  const {isNotificationPermissionAsked} = usePreferences();

  async function setEnabled(isOn: boolean): Promise<void> {
    await settings.update({notifications: isOn});
    if (isOn && permission !== 'granted') {
      await notifications.requestPermission();
    }
  }

  return (
    <SwitchRow
      icon="bell"
      label={t('settings.notifications.label')}
      description={t('settings.notifications.description')}
      isOn={useSettings().notifications}
      onChange={isOn => setEnabled(isOn).catch(showError)}
      hint={
        permission === 'denied' &&
        isNotificationPermissionAsked && (
          <BlockedHint message={t('settings.notifications.blocked')} />
        )
      }
    />
  );
}

function BlockedHint({message}: {message: string}): ReactElement {
  return (
    <Notice tone="warning" message={message}>
      <SystemSettingsButton />
    </Notice>
  );
}
