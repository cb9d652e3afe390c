import type { Subscribe } from '@/core/async/createEventEmitter';

/** `metered` is cellular, or Wi-Fi that the operating system marks as expensive. */
export type ConnectionType = 'unmetered' | 'metered' | 'offline';

export interface NetworkMonitor {
  getConnectionType(): Promise<ConnectionType>;
  subscribe: Subscribe<ConnectionType>;
}
