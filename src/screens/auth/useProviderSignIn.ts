import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/useServices';
import {describeError} from '../../i18n/describeError';
import type {ProviderName} from '../../platform/identity/IdentityProvider';
import {useAsyncAction} from '../../utils/useAsyncAction';

interface ProviderSignIn {
  activeProvider: ProviderName | null;
  /** Null after a cancellation, which is not an error. */
  errorMessage: string | null;
  signIn: (provider: ProviderName) => Promise<void>;
  clearError: () => void;
}

export function useProviderSignIn(): ProviderSignIn {
  const {t} = useTranslation();
  const {auth} = useServices();
  const {activeName, runAction} = useAsyncAction<ProviderName>();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function requestSession(provider: ProviderName): Promise<void> {
    setErrorMessage(null);
    try {
      const result = await auth.signInWithProvider(provider);
      if (result === 'refused' || result === 'unconfigured') {
        setErrorMessage(
          t(`auth.${result}`, {provider: t(`auth.providers.${provider}`)}),
        );
      }
    } catch (error) {
      setErrorMessage(describeError(t, error));
    }
  }

  return {
    activeProvider: activeName,
    errorMessage,
    signIn: provider => runAction(provider, () => requestSession(provider)),
    clearError: () => setErrorMessage(null),
  };
}
