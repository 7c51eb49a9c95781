import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FormScreen} from '../../../components/accountForm/FormScreen';
import {PasswordField} from '../../../components/accountForm/PasswordField';
import {useAccountForm} from '../../../components/accountForm/useAccountForm';
import {Card} from '../../../components/Card';
import {SceneIntro} from '../../../components/SceneIntro';
import {useServices} from '../../../context/useServices';
import {useCloseAfterRecoveryCode} from './useCloseAfterRecoveryCode';

export function NewRecoveryCodeScreen(): ReactElement {
  const {t} = useTranslation();
  const {auth} = useServices();
  const closeAfterRecoveryCode = useCloseAfterRecoveryCode();

  const form = useAccountForm<{password: string}>({
    defaultValues: {password: ''},
    fieldByErrorCode: {wrong_password: 'password'},
    async sendRequest({password}) {
      await auth.createRecoveryCode(password);
      closeAfterRecoveryCode(t('settings.newRecoveryCode.done'));
    },
  });

  return (
    <FormScreen
      title={t('settings.newRecoveryCode.title')}
      form={form}
      submitLabel={t('settings.newRecoveryCode.submit')}>
      <SceneIntro
        scene="sceneKey"
        message={t('settings.newRecoveryCode.message')}
      />
      <Card>
        <PasswordField
          control={form.control}
          name="password"
          label={t('auth.password.currentLabel')}
          returnKeyType="go"
          onSubmitEditing={form.submit}
        />
      </Card>
    </FormScreen>
  );
}
