import {useTranslation} from 'react-i18next';
import {useServices} from '../context/useServices';
import {useToast} from './Toast';

/** Returns a function that opens the server's privacy page in the browser. */
export function usePrivacyPolicy(): () => Promise<void> {
  const {t} = useTranslation();
  const {adapters, apiUrl} = useServices();
  const showToast = useToast();
  return () =>
    adapters.linkOpener
      .openUrl(`${apiUrl}/privacy`)
      .catch(() => showToast(t('auth.linkFailed'), 'error'));
}
