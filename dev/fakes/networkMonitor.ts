import type { NetworkMonitor } from '@/platform/networkMonitor';

import { switchStore } from './switchStore';

const CONNECTION_TYPES = { wifi: 'unmetered', cellular: 'metered', offline: 'offline' } as const;

export const networkMonitor: NetworkMonitor = {
  getConnectionType: async () => CONNECTION_TYPES[switchStore.getState().connection],
  subscribe: (listener) =>
    switchStore.subscribe(({ connection }, previousSwitches) => {
      if (connection !== previousSwitches.connection) {
        listener(CONNECTION_TYPES[connection]);
      }
    }),
};
