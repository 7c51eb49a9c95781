import {useNavigation, useScrollToTop} from '@react-navigation/native';
import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import manifest from '../../../../package.json';
import {AppText} from '../../../components/AppText';
import {Screen} from '../../../components/Screen';
import {ScrollContent} from '../../../components/ScrollContent';
import {SettingsGroup} from '../../../components/SettingsGroup';
import {SettingsRow} from '../../../components/SettingsRow';
import {usePrivacyPolicy} from '../../../components/usePrivacyPolicy';
import {AccountGroup} from './AccountGroup';
import {AppearanceGroup} from './AppearanceGroup';
import {SignOutRow} from './SignOutRow';
import {SyncRow} from './SyncRow';
import {UnlockingGroup} from './UnlockingGroup';

export function SettingsScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openPrivacyPolicy = usePrivacyPolicy();
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  return (
    <Screen isTab header={{title: t('common.tabs.settings')}}>
      <ScrollContent ref={scrollViewRef}>
        <AccountGroup />
        <UnlockingGroup />
        <AppearanceGroup />
        <SettingsGroup title={t('settings.data')}>
          <SyncRow />
          <SettingsRow
            icon="download"
            label={t('settings.export.label')}
            description={t('settings.export.description')}
            onPress={() => navigation.navigate('Export')}
          />
        </SettingsGroup>
        <SettingsGroup title={t('settings.about')}>
          <SettingsRow
            role="link"
            icon="shield"
            label={t('auth.privacyPolicy')}
            onPress={openPrivacyPolicy}
          />
          <SettingsRow
            icon="document"
            label={t('settings.licenses.title')}
            onPress={() => navigation.navigate('Licenses')}
          />
          <SettingsRow
            icon="info"
            label={t('settings.version')}
            accessory={
              <AppText variant="tag" color="textSecondary">
                {manifest.version}
              </AppText>
            }
          />
        </SettingsGroup>
        <SettingsGroup>
          <SignOutRow />
          <SettingsRow
            icon="trash"
            isDestructive
            label={t('settings.deleteAccount.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </SettingsGroup>
      </ScrollContent>
    </Screen>
  );
}
