import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {AccountContents} from '../../../components/AccountContents';
import {CredentialField} from '../../../components/accountForm/CredentialField';
import {FormScreen} from '../../../components/accountForm/FormScreen';
import {useAccountForm} from '../../../components/accountForm/useAccountForm';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Divider} from '../../../components/Divider';
import {SceneIntro} from '../../../components/SceneIntro';
import {useServices} from '../../../context/useServices';
import type {StackScreenProps} from '../../../navigation/types';

/** The same in every language. */
const CONFIRMATION_WORD = 'DELETE';

export function DeleteAccountScreen({
  navigation,
}: StackScreenProps<'DeleteAccount'>): ReactElement {
  const {t} = useTranslation();
  const {auth} = useServices();
  const form = useAccountForm<{confirmation: string}>({
    defaultValues: {confirmation: ''},
    sendRequest: () => auth.deleteAccount(),
  });
  const interpolation = {word: CONFIRMATION_WORD};

  return (
    <FormScreen
      title={t('settings.deleteAccount.title')}
      form={form}
      submitLabel={t('settings.deleteAccount.submit')}
      submitVariant="danger">
      <SceneIntro
        scene="sceneFarewell"
        title={t('settings.deleteAccount.heading')}
        message={t('settings.deleteAccount.message')}
      />
      <Card>
        <AccountContents />
        <Button
          variant="secondary"
          size="small"
          icon="download"
          label={t('settings.deleteAccount.exportFirst')}
          onPress={() => navigation.navigate('Export')}
        />
        <Divider />
        <CredentialField
          control={form.control}
          name="confirmation"
          label={t('settings.deleteAccount.confirmationLabel', interpolation)}
          findError={text =>
            text.trim() === CONFIRMATION_WORD
              ? undefined
              : t('settings.deleteAccount.confirmationMismatch', interpolation)
          }
          autoCapitalize="characters"
          autoComplete="off"
          keyboardType="ascii-capable"
          returnKeyType="done"
          onSubmitEditing={Keyboard.dismiss}
        />
      </Card>
    </FormScreen>
  );
}
