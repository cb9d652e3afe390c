import { createEventEmitter } from '@/core/async/createEventEmitter';
import type { MediaPlayerEvent } from '@/platform/mediaPlayer';
import { TRACK_DURATION_MS } from '@test/factories';
import { flushPromises } from '@test/flushPromises';

const PROGRESS_INTERVAL_MS = 250;

/**
 * Combines the awkward sides of both platforms: it ignores the current URI as a new source, keeps
 * its paused flag across sources, emits events asynchronously, and emits `pause` during a seek and
 * after `end`.
 */
export function createFakeMediaPlayer() {
  const { emit, subscribe } = createEventEmitter<MediaPlayerEvent>();
  const state = { uri: '', isLoaded: false, isPaused: true, positionMs: 0, rate: 1 };
  /** A source that is not listed lasts `TRACK_DURATION_MS`. */
  const durationsMsByUri = new Map<string, number>();
  const undecodableUris = new Set<string>();

  const getDurationMs = () => durationsMsByUri.get(state.uri) ?? TRACK_DURATION_MS;
  const isAudible = () => state.isLoaded && !state.isPaused && state.positionMs < getDurationMs();

  function finishLoading(uri: string) {
    if (uri !== state.uri) return;
    if (undecodableUris.has(uri)) return emit({ type: 'error', cause: `Cannot decode ${uri}` });
    state.isLoaded = true;
    emit({ type: 'load', durationMs: getDurationMs() });
  }

  function emitPauseIfAudible() {
    if (isAudible()) queueMicrotask(() => emit({ type: 'pause' }));
  }

  function playInterval(intervalMs: number) {
    state.positionMs = Math.min(state.positionMs + intervalMs * state.rate, getDurationMs());
    const hasEnded = state.positionMs === getDurationMs();
    emit({ type: 'progress', positionMs: state.positionMs });
    if (!hasEnded) return;
    emit({ type: 'end' });
    emit({ type: 'pause' });
  }

  /** Lets `elapsedMs` pass on the clock and in playback, also across tracks. It runs no timer. */
  async function advancePlayback(elapsedMs: number) {
    for (let remainingMs = elapsedMs; remainingMs > 0; remainingMs -= PROGRESS_INTERVAL_MS) {
      await flushPromises();
      const intervalMs = Math.min(PROGRESS_INTERVAL_MS, remainingMs);
      jest.setSystemTime(Date.now() + intervalMs);
      if (isAudible()) playInterval(intervalMs);
    }
    await flushPromises();
  }

  return {
    state,
    durationsMsByUri,
    undecodableUris,
    isAudible,
    advancePlayback,
    async playToEnd() {
      await flushPromises();
      await advancePlayback(Math.ceil((getDurationMs() - state.positionMs) / state.rate));
    },
    emit,

    subscribe,
    View: () => null,
    setSource(uri: string) {
      if (uri === state.uri) return;
      Object.assign(state, { uri, isLoaded: false, positionMs: 0 });
      queueMicrotask(() => finishLoading(uri));
    },
    clearSource() {
      Object.assign(state, { uri: '', isLoaded: false, positionMs: 0 });
    },
    play() {
      state.isPaused = false;
    },
    pause() {
      emitPauseIfAudible();
      state.isPaused = true;
    },
    seekTo(positionMs: number) {
      emitPauseIfAudible();
      if (state.isLoaded) state.positionMs = positionMs;
    },
    setRate(rate: number) {
      state.rate = rate;
    },
  };
}
