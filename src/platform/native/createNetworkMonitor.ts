import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { ConnectionType, NetworkMonitor } from '@/platform/networkMonitor';

function convertToConnectionType({ isConnected, type, details }: NetInfoState): ConnectionType {
  if (!isConnected) return 'offline';
  return type === 'cellular' || details?.isConnectionExpensive ? 'metered' : 'unmetered';
}

export function createNetworkMonitor(): NetworkMonitor {
  // By default, NetInfo polls a Google host to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    getConnectionType: async () => convertToConnectionType(await NetInfo.fetch()),
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(convertToConnectionType(state))),
  };
}
