import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FormScreen} from '../../../components/accountForm/FormScreen';
import {PasswordField} from '../../../components/accountForm/PasswordField';
import {useAccountForm} from '../../../components/accountForm/useAccountForm';
import {Card} from '../../../components/Card';
import {SceneIntro} from '../../../components/SceneIntro';
import {useToast} from '../../../components/Toast';
import {useServices} from '../../../context/useServices';
import {useCloseAfterRecoveryCode} from './useCloseAfterRecoveryCode';

export function ChangePasswordScreen(): ReactElement {
  const {t} = useTranslation();
  const {auth, session} = useServices();
  const navigation = useNavigation();
  const showToast = useToast();
  const closeAfterRecoveryCode = useCloseAfterRecoveryCode();

  const form = useAccountForm<{currentPassword: string; newPassword: string}>({
    defaultValues: {currentPassword: '', newPassword: ''},
    fieldByErrorCode: {
      wrong_password: 'currentPassword',
      password_too_common: 'newPassword',
    },
    async sendRequest({currentPassword, newPassword}) {
      await auth.changePassword(currentPassword, newPassword);
      if (session.signedIn?.pendingRecoveryCode) {
        closeAfterRecoveryCode(t('settings.changePassword.done'));
      } else {
        showToast(t('settings.changePassword.doneWithoutCode'), 'error');
        if (navigation.isFocused()) {
          navigation.goBack();
        }
      }
    },
  });

  return (
    <FormScreen
      title={t('settings.changePassword.title')}
      form={form}
      submitLabel={t('settings.changePassword.title')}>
      <SceneIntro
        scene="sceneKey"
        message={t('settings.changePassword.message')}
      />
      <Card>
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t('auth.password.currentLabel')}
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
    </FormScreen>
  );
}
