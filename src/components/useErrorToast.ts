import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {describeError} from '../i18n/describeError';
import {useToast} from './Toast';

/** Returns a rejection handler that shows a service's error as a toast. */
export function useErrorToast(): (error: unknown) => void {
  const {t} = useTranslation();
  const showToast = useToast();
  return useCallback(
    error => showToast(describeError(t, error), 'error'),
    [showToast, t],
  );
}
