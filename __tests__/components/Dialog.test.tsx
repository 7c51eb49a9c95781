import {screen} from '@testing-library/react-native';
import {Keyboard} from 'react-native';
import {Dialog} from '../../src/components/Dialog';
import {renderComponent} from '../support/renderComponent';

afterEach(() => jest.restoreAllMocks());

it('dismisses the keyboard when it opens', () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');

  renderComponent(<Dialog title="Title" actions={[]} onClose={jest.fn()} />);

  expect(dismiss).toHaveBeenCalledTimes(1);
});

it("closes on VoiceOver's escape gesture, through a view that is not flattened", () => {
  const onClose = jest.fn();
  renderComponent(<Dialog title="Title" actions={[]} onClose={onClose} />);

  screen.UNSAFE_getByProps({collapsable: false}).props.onAccessibilityEscape();

  expect(onClose).toHaveBeenCalledTimes(1);
});
