import {useIsFocused} from '@react-navigation/native';
import {startTransition, useEffect, useState} from 'react';

const STEP_DELAY_MS = 50;

/**
 * Counts from 1 to `totalCount` in interruptible renders while the screen is focused, so that a
 * long screen paints its first part at once and mounts the rest without blocking input.
 */
export function useIncrementalCount(totalCount: number): number {
  const [count, setCount] = useState(1);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && count < totalCount) {
      const timer = setTimeout(
        () => startTransition(() => setCount(count + 1)),
        STEP_DELAY_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [count, isFocused, totalCount]);
  return count;
}
