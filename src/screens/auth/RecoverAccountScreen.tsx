import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CredentialField} from '../../components/accountForm/CredentialField';
import {FormScreen} from '../../components/accountForm/FormScreen';
import {
  LoginIdField,
  normalizeLoginId,
} from '../../components/accountForm/LoginIdField';
import {PasswordField} from '../../components/accountForm/PasswordField';
import {useAccountForm} from '../../components/accountForm/useAccountForm';
import {Card} from '../../components/Card';
import {Notice} from '../../components/Notice';
import {SceneIntro} from '../../components/SceneIntro';
import {useServices} from '../../context/useServices';
import type {StackScreenProps} from '../../navigation/types';
import type {Recovery} from '../../services/api/AuthApi';
import {useMissingCodeWarning} from './useMissingCodeWarning';

export function RecoverAccountScreen({
  route,
}: StackScreenProps<'RecoverAccount'>): ReactElement {
  const {t} = useTranslation();
  const {auth} = useServices();
  const warnIfCodeIsMissing = useMissingCodeWarning();

  const form = useAccountForm<Recovery>({
    defaultValues: {...route.params, recoveryCode: '', newPassword: ''},
    fieldByErrorCode: {
      invalid_recovery_code: 'recoveryCode',
      password_too_common: 'newPassword',
    },
    async sendRequest({loginId, recoveryCode, newPassword}) {
      await auth.recoverAccount({
        loginId: normalizeLoginId(loginId),
        recoveryCode: recoveryCode.trim(),
        newPassword,
      });
      warnIfCodeIsMissing();
    },
  });

  return (
    <FormScreen
      title={t('auth.recover.title')}
      form={form}
      submitLabel={t('auth.recover.submit')}>
      <SceneIntro scene="sceneKey" message={t('auth.recover.message')} />
      <Card>
        <LoginIdField
          control={form.control}
          name="loginId"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('recoveryCode')}
        />
        <CredentialField
          control={form.control}
          name="recoveryCode"
          label={t('auth.recover.codeLabel')}
          hint={t('auth.recover.codeHint')}
          findError={text =>
            text.trim() ? undefined : t('auth.recover.codeRequired')
          }
          autoCapitalize="characters"
          autoComplete="off"
          keyboardType="ascii-capable"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <PasswordField
          control={form.control}
          name="newPassword"
          label={t('auth.password.newLabel')}
          isNew
          returnKeyType="go"
          onSubmitEditing={form.submit}
        />
      </Card>
      <Notice
        tone="neutral"
        title={t('auth.recover.noCodeTitle')}
        message={t('auth.recover.noCodeMessage')}
      />
    </FormScreen>
  );
}
