import type { NetworkMonitor } from '@/platform/networkMonitor';

import { switchStore } from './switchStore';

const CONNECTION_TYPES = { wifi: 'unmetered', cellular: 'metered', offline: 'offline' } as const;

export const networkMonitor: NetworkMonitor = {
  async getConnectionType() {
    const { connection, isLaunchFailing } = switchStore.getState();
    // The launch waits for this call.
    if (isLaunchFailing) throw new Error('The isLaunchFailing switch is true');
    return CONNECTION_TYPES[connection];
  },
  subscribe: (listener) =>
    switchStore.subscribe(({ connection }, previousSwitches) => {
      if (connection !== previousSwitches.connection) {
        listener(CONNECTION_TYPES[connection]);
      }
    }),
};
