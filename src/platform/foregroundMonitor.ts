import type { Subscribe } from '@/core/async/createEventEmitter';

/** In the background, Android stops timers and React updates; events and promises still run. */
export interface ForegroundMonitor {
  isForeground(): boolean;
  subscribe: Subscribe<boolean>;
}
