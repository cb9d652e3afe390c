import { createEventEmitter } from '@/core/async/createEventEmitter';
import type { ForegroundMonitor } from '@/platform/foregroundMonitor';

import { switchStore } from './switchStore';

/**
 * The preview stays in the foreground while its tab is hidden, because the controls page hides it.
 * On a phone, the user leaves the app to change its permission or add music, and then returns.
 */
export function createForegroundMonitor(): ForegroundMonitor {
  const { emit, subscribe } = createEventEmitter<boolean>();
  let isForeground = true;

  function setForeground(value: boolean): void {
    isForeground = value;
    emit(value);
  }

  switchStore.subscribe((switches, previousSwitches) => {
    if (
      switches.musicPermission !== previousSwitches.musicPermission ||
      switches.extraDeviceTrackCount !== previousSwitches.extraDeviceTrackCount
    ) {
      setForeground(false);
      setForeground(true);
    }
  });

  return { isForeground: () => isForeground, subscribe };
}
