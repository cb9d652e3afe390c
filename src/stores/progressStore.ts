import { createStore } from 'zustand/vanilla';

/** Changes four times a second during playback, so only leaf components subscribe to it. */
export interface ProgressState {
  positionMs: number;
  durationMs: number;
  /** The value of `Date.now()` at which `positionMs` held. */
  measuredAt: number;
  /** The media time played in this pass of the track. Seeking adds nothing. */
  listenedMs: number;
}

export function createProgressStore() {
  return createStore<ProgressState>(() => ({
    positionMs: 0,
    durationMs: 0,
    measuredAt: 0,
    listenedMs: 0,
  }));
}
