import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FormScreen} from '../../components/accountForm/FormScreen';
import {
  LoginIdField,
  normalizeLoginId,
} from '../../components/accountForm/LoginIdField';
import {PasswordField} from '../../components/accountForm/PasswordField';
import {useAccountForm} from '../../components/accountForm/useAccountForm';
import {Card} from '../../components/Card';
import {SceneIntro} from '../../components/SceneIntro';
import {SegmentedControl} from '../../components/SegmentedControl';
import {TextButton} from '../../components/TextButton';
import {useServices} from '../../context/useServices';
import type {StackScreenProps} from '../../navigation/types';
import type {Credentials} from '../../services/api/AuthApi';
import {useMissingCodeWarning} from './useMissingCodeWarning';
import {useSignedOutReason} from './useSignedOutReason';

const MODES = ['signIn', 'signUp'] as const;

export function PasswordSignInScreen({
  navigation,
}: StackScreenProps<'PasswordSignIn'>): ReactElement {
  const {t} = useTranslation();
  const {auth} = useServices();
  const reason = useSignedOutReason();
  const warnIfCodeIsMissing = useMissingCodeWarning();
  const [mode, setMode] = useState<(typeof MODES)[number]>('signIn');
  const isSignUp = mode === 'signUp';
  const expiredUser = reason?.kind === 'expired' ? reason.user : null;

  const form = useAccountForm<Credentials>({
    defaultValues: {loginId: expiredUser?.loginId ?? '', password: ''},
    fieldByErrorCode: {
      login_id_taken: 'loginId',
      password_too_common: 'password',
    },
    async sendRequest({loginId, password}) {
      await auth[mode]({loginId: normalizeLoginId(loginId), password});
      if (isSignUp) {
        warnIfCodeIsMissing();
      }
    },
  });

  return (
    <FormScreen
      title={t(`auth.modes.${mode}.title`)}
      form={form}
      submitLabel={t(`auth.modes.${mode}.submit`)}>
      <SceneIntro scene="sceneWelcome" />
      <Card>
        <SegmentedControl
          label={t('auth.modes.label')}
          options={MODES.map(value => ({
            value,
            label: t(`auth.modes.${value}.tab`),
          }))}
          value={mode}
          onChange={nextMode => {
            setMode(nextMode);
            form.clearErrors();
          }}
        />
        <LoginIdField
          control={form.control}
          name="loginId"
          isNew={isSignUp}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          control={form.control}
          name="password"
          label={t('auth.password.label')}
          isNew={isSignUp}
          returnKeyType="go"
          onSubmitEditing={form.submit}
        />
      </Card>
      {!isSignUp && (
        <TextButton
          label={t('auth.recover.link')}
          onPress={() =>
            navigation.navigate('RecoverAccount', {
              loginId: form.getValues('loginId'),
            })
          }
        />
      )}
    </FormScreen>
  );
}
