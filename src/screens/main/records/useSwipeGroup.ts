import {useMemo, useRef, useState} from 'react';
import type {SwipeRow} from 'react-native-swipe-list-view';

/** Shared by the rows of one list, of which at most one is open. */
export interface SwipeGroup {
  /** Closes the previously open row. */
  setOpenRow(row: SwipeRow<unknown> | null): void;
  setScrollEnabled(isEnabled: boolean): void;
}

export function useSwipeGroup(): {
  swipeGroup: SwipeGroup;
  isScrollEnabled: boolean;
} {
  const openRowRef = useRef<SwipeRow<unknown> | null>(null);
  const [isScrollEnabled, setScrollEnabled] = useState(true);
  const swipeGroup = useMemo<SwipeGroup>(
    () => ({
      setOpenRow(row) {
        if (openRowRef.current !== row) {
          openRowRef.current?.closeRow();
          openRowRef.current = row;
        }
      },
      setScrollEnabled,
    }),
    [],
  );
  return {swipeGroup, isScrollEnabled};
}
