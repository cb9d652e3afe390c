import { createStore } from 'zustand/vanilla';

import type { PlaybackStatus } from './playbackStore';

interface VideoState {
  /** The clip of the open video screen. */
  trackId: string | undefined;
  status: PlaybackStatus | 'ended';
  /** The user's intent: it is already true while the clip loads. */
  isPlaying: boolean;
  positionMs: number;
  durationMs: number;
}

export function createVideoStore() {
  return createStore<VideoState>(() => ({
    trackId: undefined,
    status: 'idle',
    isPlaying: false,
    positionMs: 0,
    durationMs: 0,
  }));
}

export function selectIsClipOpen(state: VideoState): boolean {
  return state.trackId !== undefined;
}
