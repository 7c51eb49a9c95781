import NetInfo from '@react-native-community/netinfo';

import type {NetworkMonitor} from './NetworkMonitor';

export function createNativeNetworkMonitor(): NetworkMonitor {
  const listeners = new Set<(isOnline: boolean) => void>();
  // An unknown state counts as online, so that it never holds back a request.
  let isOnline = true;

  // By default NetInfo polls a Google URL on iOS. With the poll off,
  // `isInternetReachable` is always false there, so only `isConnected` is read.
  NetInfo.configure({reachabilityShouldRun: () => false});
  NetInfo.addEventListener(state => {
    const isConnected = state.isConnected ?? true;
    if (isConnected !== isOnline) {
      isOnline = isConnected;
      listeners.forEach(listener => listener(isConnected));
    }
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
