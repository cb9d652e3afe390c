import { createStore } from 'zustand/vanilla';

import type { TimeRange } from '@/core/playback/timeRange';

/** While `idle`, no source is loaded: the queue is empty, restored or stopped. */
export type PlaybackStatus = 'idle' | 'loading' | 'ready' | 'failed';

/** `endsAt` is in milliseconds since the Unix epoch. */
export type SleepTimer =
  { kind: 'minutes'; minutes: number; endsAt: number } | { kind: 'endOfTrack' };

interface PlaybackState {
  status: PlaybackStatus;
  /** The user's intent: it is already true while the track loads. */
  isPlaying: boolean;
  isBuffering: boolean;
  rate: number;
  loopRange: TimeRange | undefined;
  sleepTimer: SleepTimer | undefined;
}

export function createPlaybackStore() {
  return createStore<PlaybackState>(() => ({
    status: 'idle',
    isPlaying: false,
    isBuffering: false,
    rate: 1,
    loopRange: undefined,
    sleepTimer: undefined,
  }));
}

/** True while the position advances. */
export function selectIsAdvancing(state: PlaybackState): boolean {
  return state.status === 'ready' && state.isPlaying && !state.isBuffering;
}
