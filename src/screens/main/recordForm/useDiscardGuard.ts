import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useExpiryDeferral} from '../../../context/useExpiryDeferral';

export interface DiscardGuard {
  isPrompting: boolean;
  confirmDiscard: () => void;
  cancelDiscard: () => void;
  closeWithoutPrompt: () => void;
}

/** Holds back every way of leaving the screen while `isDirty`, until the user confirms. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  const isClosingRef = useRef(false);

  useExpiryDeferral();
  usePreventRemove(isDirty, ({data: {action}}) => {
    if (isClosingRef.current) {
      navigation.dispatch(action);
    } else {
      setHeldAction(action);
    }
  });

  return {
    isPrompting: heldAction !== null,
    confirmDiscard() {
      setHeldAction(null);
      if (heldAction) {
        navigation.dispatch(heldAction);
      }
    },
    cancelDiscard: () => setHeldAction(null),
    closeWithoutPrompt() {
      isClosingRef.current = true;
      setHeldAction(null);
      // The user may have left while the write was in progress.
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  };
}
