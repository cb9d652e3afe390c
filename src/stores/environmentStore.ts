import { createStore } from 'zustand/vanilla';

import type { ConnectionType } from '@/platform/networkMonitor';

interface EnvironmentState {
  connectionType: ConnectionType;
  isForeground: boolean;
}

export function createEnvironmentStore() {
  return createStore<EnvironmentState>(() => ({ connectionType: 'offline', isForeground: true }));
}

export function selectIsOffline(state: EnvironmentState): boolean {
  return state.connectionType === 'offline';
}
