import { setImmediate } from 'node:timers/promises';

/** Runs every pending promise callback and no fake timer, as a phone with its screen off does. */
export function flushPromises(): Promise<void> {
  return setImmediate();
}
