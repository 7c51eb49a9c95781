import {AppState} from 'react-native';

import {nativeAppLifecycle} from '../../../src/platform/lifecycle/nativeAppLifecycle';

const addEventListener = jest.mocked(AppState.addEventListener);

beforeEach(() => addEventListener.mockClear());

it('calls the listener only when the app becomes active', () => {
  const listener = jest.fn();
  nativeAppLifecycle.subscribeToForeground(listener);
  const [, emitChange] = addEventListener.mock.calls[0];
  (['inactive', 'background', 'active'] as const).forEach(state =>
    emitChange(state),
  );
  expect(listener).toHaveBeenCalledTimes(1);
});

it('removes the AppState subscription on unsubscribe', () => {
  const unsubscribe = nativeAppLifecycle.subscribeToForeground(jest.fn());
  unsubscribe();
  expect(addEventListener.mock.results[0].value.remove).toHaveBeenCalled();
});
