import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { EMPTY_TIMELINE, type LyricCue, type LyricsTimeline } from '@/core/lyrics/lyricsTimeline';

import type { PersistedRecords } from './persistence/createPersistence';

export const LYRIC_OFFSET_RANGE_MS = { minimum: -5_000, maximum: 5_000, step: 100 };

export interface LyricsState {
  /** The current track, to which the other fields belong. */
  trackId: string | undefined;
  status: 'loading' | 'loaded' | 'failed';
  /** Has no lines while loading, after a failure, and for a track without lyrics. */
  timeline: LyricsTimeline;
  /** The lyrics come from a file that the user added. */
  hasAddedFile: boolean;
  /** Tells the user why `status` is `failed`. */
  failureText: string | undefined;
  /** The cue at the playback position. It changes with the line, not with a progress event. */
  cue: LyricCue | undefined;
  /** A positive offset makes the lyrics come earlier, as in LRC. */
  offsetsMsByTrackId: ReadonlyMap<string, number>;
  setOffsetMs(offsetMs: number): void;
}

export function createLyricsStore() {
  return createStore<LyricsState>((set, get) => ({
    trackId: undefined,
    status: 'loading',
    timeline: EMPTY_TIMELINE,
    hasAddedFile: false,
    failureText: undefined,
    cue: undefined,
    offsetsMsByTrackId: new Map(),
    setOffsetMs(offsetMs) {
      const { trackId, offsetsMsByTrackId } = get();
      if (trackId) set({ offsetsMsByTrackId: new Map(offsetsMsByTrackId).set(trackId, offsetMs) });
    },
  }));
}

export function selectOffsetMs({ trackId, offsetsMsByTrackId }: LyricsState): number {
  return trackId === undefined ? 0 : (offsetsMsByTrackId.get(trackId) ?? 0);
}

/** Undefined while no line is sung. */
export function selectActiveLineIndex({ cue }: LyricsState): number | undefined {
  return cue?.phase === 'active' ? cue.lineIndex : undefined;
}

export const persistedLyricOffsets: PersistedRecords<LyricsState, number> = {
  keyPrefix: 'lyricOffset/',
  version: 1,
  schema: z.int().min(LYRIC_OFFSET_RANGE_MS.minimum).max(LYRIC_OFFSET_RANGE_MS.maximum),
  selectRecords: (state) => state.offsetsMsByTrackId,
  restoreRecords: (offsetsMsByTrackId) => ({ offsetsMsByTrackId }),
};
