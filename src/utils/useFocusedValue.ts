import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';

/** Returns `value` as of the last render in which the screen was focused, so that a hidden tab recomputes nothing. */
export function useFocusedValue<Value extends object>(value: Value): Value {
  const isFocused = useIsFocused();
  const [focusedValue, setFocusedValue] = useState(value);
  if (isFocused && focusedValue !== value) {
    setFocusedValue(value);
  }
  return focusedValue;
}
