import {useRef, useState} from 'react';

export interface AsyncAction<Name> {
  /** The name of the action in progress, or null. */
  activeName: Name | null;
  /** Ignored while another action is in progress. `action` handles its own errors. */
  runAction: (name: Name, action: () => Promise<void>) => Promise<void>;
}

/** Runs one action at a time, also when two taps arrive before a re-render. */
export function useAsyncAction<Name extends string>(): AsyncAction<Name> {
  const [activeName, setActiveName] = useState<Name | null>(null);
  const isRunningRef = useRef(false);
  return {
    activeName,
    async runAction(name, action) {
      if (isRunningRef.current) {
        return;
      }
      isRunningRef.current = true;
      setActiveName(name);
      try {
        await action();
      } finally {
        isRunningRef.current = false;
        setActiveName(null);
      }
    },
  };
}
