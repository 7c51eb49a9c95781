import {useCallback, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {describeError} from '../i18n/describeError';
import {useToast} from './Toast';

type RunWrite = (
  write: () => Promise<unknown>,
  successMessage: string,
) => Promise<void>;

/** Returns a function that runs a write and shows its outcome. It ignores calls while a write is in progress. */
export function useLocalWrite(): RunWrite {
  const {t} = useTranslation();
  const showToast = useToast();
  const isWritingRef = useRef(false);
  return useCallback<RunWrite>(
    async (write, successMessage) => {
      if (isWritingRef.current) {
        return;
      }
      isWritingRef.current = true;
      try {
        await write();
        showToast(successMessage);
      } catch (error) {
        showToast(describeError(t, error), 'error');
      } finally {
        isWritingRef.current = false;
      }
    },
    [showToast, t],
  );
}
