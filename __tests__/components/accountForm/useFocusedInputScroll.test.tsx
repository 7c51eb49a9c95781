import {renderHook} from '@testing-library/react-native';
import {DeviceEventEmitter, TextInput} from 'react-native';
import {useFocusedInputScroll} from '../../../src/components/accountForm/useFocusedInputScroll';

it('scrolls to the label of the focused input when the keyboard opens', () => {
  const scrollTo = jest.fn();
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_: unknown, onSuccess: (x: number, y: number) => void) =>
      onSuccess(0, 300),
  } as never);
  const {result} = renderHook(useFocusedInputScroll);
  result.current.ref.current = {scrollTo} as never;

  DeviceEventEmitter.emit('keyboardDidShow', {});

  expect(scrollTo).toHaveBeenCalledWith({y: 260});
});
