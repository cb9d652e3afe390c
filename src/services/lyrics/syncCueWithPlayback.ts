import { findCueIndex } from '@/core/lyrics/lyricsTimeline';
import type { ServiceContext } from '@/services/serviceContext';
import { selectOffsetMs } from '@/stores/lyricsStore';
import { observeStore } from '@/stores/observeStore';
import { selectIsAdvancing } from '@/stores/playbackStore';

/** Covers a few late progress events. After that the lyrics wait for the next one. */
const MAX_EXTRAPOLATION_MS = 1_000;
/** About one frame, so that the highlight is on the screen when its line starts. */
const RENDER_LEAD_MS = 20;
/** A pause, a late event or an inexact seek can report a position this far before the cue. */
const BACKWARD_TOLERANCE_MS = 250;

/**
 * Keeps `lyricsStore.cue` at the playback position. Progress events come only every 250 ms, so a
 * timeout, computed from the last measurement, changes the cue between two of them.
 */
export function syncCueWithPlayback(context: ServiceContext): void {
  const { lyricsStore, playbackStore, progressStore } = context;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let resumedAt = 0;

  function getExtrapolationMs(): number {
    if (!selectIsAdvancing(playbackStore.getState())) return 0;
    const elapsedMs = Date.now() - Math.max(progressStore.getState().measuredAt, resumedAt);
    return Math.min(elapsedMs + RENDER_LEAD_MS, MAX_EXTRAPOLATION_MS);
  }

  function estimateLyricTimeMs(extrapolationMs: number): number {
    const { rate, loopRange } = playbackStore.getState();
    const positionMs = progressStore.getState().positionMs + extrapolationMs * rate;
    // The line after a loop must not flash while the player jumps back.
    const maxPositionMs = loopRange ? loopRange.endMs - 1 : Infinity;
    return Math.min(positionMs, maxPositionMs) + selectOffsetMs(lyricsStore.getState());
  }

  function ignoreBackwardJitter(timeMs: number): number {
    const cueStartMs = lyricsStore.getState().cue?.startMs ?? -Infinity;
    return cueStartMs - timeMs < BACKWARD_TOLERANCE_MS ? Math.max(timeMs, cueStartMs) : timeMs;
  }

  function scheduleUpdate(timeMs: number, nextStartMs = Infinity): void {
    clearTimeout(timeoutId);
    const playback = playbackStore.getState();
    if (selectIsAdvancing(playback) && nextStartMs <= estimateLyricTimeMs(MAX_EXTRAPOLATION_MS)) {
      timeoutId = setTimeout(updateCue, Math.ceil((nextStartMs - timeMs) / playback.rate));
    }
  }

  function updateCue(): void {
    const { timeline, cue: previousCue } = lyricsStore.getState();
    const timeMs = estimateLyricTimeMs(getExtrapolationMs());
    const cueIndex = findCueIndex(timeline.cues, ignoreBackwardJitter(timeMs));
    const cue = timeline.cues[cueIndex];
    scheduleUpdate(timeMs, timeline.cues[cueIndex + 1]?.startMs);
    if (cue !== previousCue) lyricsStore.setState({ cue });
  }

  observeStore(playbackStore, selectIsAdvancing, () => {
    resumedAt = Date.now();
  });
  playbackStore.subscribe(updateCue);
  progressStore.subscribe(updateCue);
  observeStore(lyricsStore, (state) => state.timeline, updateCue);
  observeStore(lyricsStore, selectOffsetMs, updateCue);
}
