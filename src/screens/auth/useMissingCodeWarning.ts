import {useTranslation} from 'react-i18next';
import {useToast} from '../../components/Toast';
import {useServices} from '../../context/useServices';

/** Returns a function to call after sign-up or recovery, which succeed even if no code is issued. */
export function useMissingCodeWarning(): () => void {
  const {t} = useTranslation();
  const {session} = useServices();
  const showToast = useToast();
  return () => {
    if (session.signedIn?.pendingRecoveryCode === null) {
      showToast(t('auth.recoveryCode.notIssued'), 'error');
    }
  };
}
