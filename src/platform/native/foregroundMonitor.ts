import { AppState } from 'react-native';

import type { ForegroundMonitor } from '@/platform/foregroundMonitor';

// iOS reports "inactive" under a system sheet or Control Center, where timers keep running.
function isForeground(): boolean {
  return AppState.currentState !== 'background';
}

export const foregroundMonitor: ForegroundMonitor = {
  isForeground,
  subscribe(listener) {
    let wasForeground = isForeground();
    const subscription = AppState.addEventListener('change', () => {
      if (isForeground() === wasForeground) return;
      wasForeground = isForeground();
      listener(wasForeground);
    });
    return () => subscription.remove();
  },
};
