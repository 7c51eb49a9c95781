import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {FlatPressable} from '../../components/FlatPressable';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {usePrivacyPolicy} from '../../components/usePrivacyPolicy';
import type {StackScreenProps} from '../../navigation/types';
import {spacing} from '../../theme/metrics';
import {SignedOutNotice} from './SignedOutNotice';
import {SignInButton} from './SignInButton';
import {SignInHero} from './SignInHero';
import {useProviderSignIn} from './useProviderSignIn';
import {useSignedOutReason} from './useSignedOutReason';

const PROVIDERS = ['kakao', 'google', 'apple'] as const;

export function SignInScreen({
  navigation,
}: StackScreenProps<'SignIn'>): ReactElement {
  const {t} = useTranslation();
  const reason = useSignedOutReason();
  const openPrivacyPolicy = usePrivacyPolicy();
  const {activeProvider, errorMessage, signIn, clearError} =
    useProviderSignIn();

  return (
    <Screen>
      <ScrollContent contentContainerStyle={styles.content}>
        <SignInHero hasNotice={errorMessage !== null || reason !== null} />
        {errorMessage === null ? (
          reason && <SignedOutNotice reason={reason} />
        ) : (
          <Notice tone="error" message={errorMessage} />
        )}
        {PROVIDERS.map(provider => (
          <SignInButton
            key={provider}
            method={provider}
            activeMethod={activeProvider}
            onPress={() => signIn(provider)}
          />
        ))}
        <SignInButton
          method="password"
          activeMethod={activeProvider}
          onPress={() => {
            clearError();
            navigation.navigate('PasswordSignIn');
          }}
        />
        <FlatPressable
          role="link"
          onPress={openPrivacyPolicy}
          style={styles.privacyLink}>
          <AppText variant="caption" color="textSecondary">
            {t('auth.privacyNote')}
          </AppText>
          <AppText variant="caption" color="accent" style={styles.underlined}>
            {t('auth.privacyPolicy')}
          </AppText>
        </FlatPressable>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  privacyLink: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: 6,
  },
  underlined: {textDecorationLine: 'underline'},
});
