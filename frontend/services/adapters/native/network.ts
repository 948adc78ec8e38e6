import NetInfo from '@react-native-community/netinfo';

import type { NetworkStatus } from '@/services/adapters/types';

export function createNativeNetwork(): NetworkStatus {
  // The default reachability check polls a third-party host on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
