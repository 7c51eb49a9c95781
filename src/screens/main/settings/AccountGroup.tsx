import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {PixelFrame} from '../../../components/PixelFrame';
import {SettingsGroup} from '../../../components/SettingsGroup';
import {SettingsRow} from '../../../components/SettingsRow';
import {useSession} from '../../../context/useSession';
import {useFormatter} from '../../../i18n/useFormatter';
import type {User} from '../../../services/schemas';
import {spacing} from '../../../theme/metrics';
import {useColors} from '../../../theme/themes';

export function AccountGroup(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  if (session.status !== 'signedIn') {
    return null;
  }
  const hasPassword = session.user.authProvider === 'password';
  return (
    <SettingsGroup>
      <Profile user={session.user} />
      {hasPassword && (
        <SettingsRow
          icon="lock"
          label={t('settings.changePassword.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      )}
      {hasPassword && (
        <SettingsRow
          icon="key"
          label={t('settings.newRecoveryCode.label')}
          onPress={() => navigation.navigate('NewRecoveryCode')}
        />
      )}
    </SettingsGroup>
  );
}

function Profile({
  user: {authProvider, loginId, createdAt},
}: {
  user: User;
}): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const {formatDate} = useFormatter();
  const provider =
    authProvider === 'password' ? null : t(`auth.providers.${authProvider}`);
  return (
    <View accessible style={styles.profile}>
      <PixelFrame
        borderColor={colors.goldFrame}
        fillColor={colors.goldFill}
        style={styles.avatar}>
        <Badge badgeAsset="first_record" size={48} />
      </PixelFrame>
      <View style={styles.textColumn}>
        <AppText variant="heading">
          {provider ? t('settings.account.providerName', {provider}) : loginId}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {provider
            ? t('settings.account.providerMethod', {provider})
            : t('settings.account.passwordMethod')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('settings.account.since', {date: formatDate(createdAt)})}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  profile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  avatar: {padding: 6},
  textColumn: {flex: 1},
});
