import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {SceneIntro} from '../../components/SceneIntro';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {useServices} from '../../context/useServices';
import {RecoveryCodeCard} from './RecoveryCodeCard';

/** Covers the app until the code is acknowledged. Android back only shows a reminder, since the code cannot be shown again. */
export function RecoveryCodeScreen({
  recoveryCode,
}: {
  recoveryCode: string;
}): ReactElement {
  const {t} = useTranslation();
  const {auth} = useServices();
  const [isReminderShown, setIsReminderShown] = useState(false);
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('auth.recoveryCode.title')}
      onRequestClose={() => setIsReminderShown(true)}>
      <Screen
        footer={
          <>
            {isReminderShown && (
              <Notice tone="error" message={t('auth.recoveryCode.reminder')} />
            )}
            <Button
              label={t('auth.recoveryCode.acknowledge')}
              onPress={() => auth.acknowledgeRecoveryCode()}
            />
          </>
        }>
        <ScrollContent contentContainerStyle={styles.content}>
          <SceneIntro
            scene="sceneKey"
            title={t('auth.recoveryCode.title')}
            message={t('auth.recoveryCode.message')}
          />
          <RecoveryCodeCard recoveryCode={recoveryCode} />
          <Notice
            tone="warning"
            icon="eyeOff"
            message={t('auth.recoveryCode.shownOnce')}
          />
          <Notice
            tone="info"
            icon="key"
            message={t('auth.recoveryCode.worksOnce')}
          />
        </ScrollContent>
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({content: {justifyContent: 'center'}});
