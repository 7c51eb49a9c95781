import {useEffect, useRef, type RefObject} from 'react';
import {Keyboard, TextInput, type ScrollView, type View} from 'react-native';

/** The space kept above the focused input for its label, in points. */
const LABEL_HEIGHT = 40;

interface ScrollRefs {
  ref: RefObject<ScrollView | null>;
  innerViewRef: RefObject<View>;
}

/** Returns props for a scroll view that brings its focused input into view when the keyboard opens. */
export function useFocusedInputScroll(): ScrollRefs {
  const ref = useRef<ScrollView>(null);
  const innerViewRef = useRef<View>(null!);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        innerViewRef.current,
        (_, y) => ref.current?.scrollTo({y: Math.max(0, y - LABEL_HEIGHT)}),
        // The measurement fails when the input belongs to another screen of the stack.
        () => undefined,
      ),
    );
    return () => subscription.remove();
  }, []);
  return {ref, innerViewRef};
}
