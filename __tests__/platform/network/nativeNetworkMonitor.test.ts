import NetInfo from '@react-native-community/netinfo';

import {createNativeNetworkMonitor} from '../../../src/platform/network/nativeNetworkMonitor';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

function emitState(isConnected: boolean | null) {
  const [handleState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  handleState({isConnected, isInternetReachable: false});
}

beforeEach(() => jest.clearAllMocks());

it('disables the third-party reachability poll before it subscribes', () => {
  createNativeNetworkMonitor();
  const {calls, invocationCallOrder} = jest.mocked(NetInfo.configure).mock;
  expect(calls[0][0].reachabilityShouldRun()).toBe(false);
  expect(invocationCallOrder[0]).toBeLessThan(
    jest.mocked(NetInfo.addEventListener).mock.invocationCallOrder[0],
  );
});

it('is online before the first state arrives', () => {
  expect(createNativeNetworkMonitor().isOnline()).toBe(true);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('maps isConnected %s to %s', (isConnected, expected) => {
  const monitor = createNativeNetworkMonitor();
  emitState(isConnected);
  expect(monitor.isOnline()).toBe(expected);
});

it('notifies a listener only of changes', () => {
  const listener = jest.fn();
  createNativeNetworkMonitor().subscribe(listener);
  [true, false, false, true].forEach(emitState);
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('stops notifying after unsubscribe', () => {
  const listener = jest.fn();
  const unsubscribe = createNativeNetworkMonitor().subscribe(listener);
  unsubscribe();
  emitState(false);
  expect(listener).not.toHaveBeenCalled();
});
