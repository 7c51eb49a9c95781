import {useCallback, useRef} from 'react';
import {useToast} from './Toast';
import {useErrorToast} from './useErrorToast';

type RunWrite = (
  write: () => Promise<unknown>,
  successMessage: string,
) => Promise<void>;

/** Returns a function that runs a write and shows its outcome. It ignores calls while a write is in progress. */
export function useLocalWrite(): RunWrite {
  const showToast = useToast();
  const showError = useErrorToast();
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
        showError(error);
      } finally {
        isWritingRef.current = false;
      }
    },
    [showError, showToast],
  );
}
