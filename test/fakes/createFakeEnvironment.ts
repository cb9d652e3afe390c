import { createEventEmitter } from '@/core/async/createEventEmitter';
import type { ConnectionType } from '@/platform/networkMonitor';

/** The connection belongs to the phone, so it survives a relaunch. */
export function createFakeNetworkMonitor(phone: { connectionType: ConnectionType }) {
  const { emit, subscribe } = createEventEmitter<ConnectionType>();
  return {
    subscribe,
    getConnectionType: async () => phone.connectionType,
    setConnectionType(connectionType: ConnectionType) {
      phone.connectionType = connectionType;
      emit(connectionType);
    },
  };
}

export function createFakeForegroundMonitor() {
  const { emit, subscribe } = createEventEmitter<boolean>();
  let isForeground = true;
  return {
    subscribe,
    isForeground: () => isForeground,
    setForeground(nextIsForeground: boolean) {
      isForeground = nextIsForeground;
      emit(isForeground);
    },
  };
}
