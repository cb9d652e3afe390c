import { formatCount } from '@/core/format/formatCount';
import type { Track } from '@/core/library/track';
import { clampPosition } from '@/core/playback/clampPosition';
import { findPlayableEntry, type SearchStart } from '@/core/queue/findPlayableEntry';
import { getCurrentEntry, type Queue } from '@/core/queue/queue';
import type { ServiceContext } from '@/services/serviceContext';
import { selectCurrentTrackId } from '@/stores/queueStore';

import type { TrackPlayer } from './createTrackPlayer';
import { getCurrentTrack, getPlayableTrack, getTrack } from './trackLookup';

export type QueuePlayer = ReturnType<typeof createQueuePlayer>;

/** Keeps the track player and the playback state in step with the queue's current entry. */
export function createQueuePlayer(context: ServiceContext, trackPlayer: TrackPlayer) {
  const { queueStore, playbackStore, progressStore, libraryStore, snackbarStore } = context;
  /**
   * Skipped until the user asks for them again or their file changes, so that a queue of only such
   * tracks stops.
   */
  const failedTracksById = new Map<string, Track>();
  /** The current entry was started, but the library is loading and has not found its track yet. */
  let isAwaitingLibrary = false;
  const getCurrentTrackId = () => selectCurrentTrackId(queueStore.getState());

  /** No track counts as missing until the library has loaded. */
  function mayBePlayable(trackId: string | undefined): boolean {
    if (trackId === undefined || failedTracksById.has(trackId)) return false;
    return !libraryStore.getState().isLoaded || getPlayableTrack(context, trackId) !== undefined;
  }

  function findEntry(start: SearchStart, queue = queueStore.getState().queue) {
    return findPlayableEntry(queue, {
      start,
      repeatMode: queueStore.getState().repeatMode,
      isPlayable: mayBePlayable,
    });
  }

  function stopPlayback(status: 'idle' | 'failed'): void {
    trackPlayer.unloadTrack();
    playbackStore.setState({ status, isPlaying: false, isBuffering: false });
  }

  function loadCurrentTrack(isPlaying: boolean): void {
    const track = getPlayableTrack(context, getCurrentTrackId());
    isAwaitingLibrary = !track;
    playbackStore.setState({ status: 'loading', isPlaying, isBuffering: false });
    if (track) trackPlayer.loadTrack(track, findEntry('next')?.trackId);
    else trackPlayer.unloadTrack();
  }

  /** Adopts `queue`, and rewinds the progress to the start of its current entry. */
  function beginPass(queue: Queue): void {
    const entry = getCurrentEntry(queue);
    const isSameEntry = entry === getCurrentEntry(queueStore.getState().queue);
    const durationMs = getTrack(context, entry?.trackId)?.durationMs ?? 0;
    isAwaitingLibrary = false;
    playbackStore.setState((state) => ({
      status: 'loading',
      loopRange: isSameEntry ? state.loopRange : undefined,
    }));
    progressStore.setState({ positionMs: 0, durationMs, measuredAt: Date.now(), listenedMs: 0 });
    queueStore.setState({ queue });
  }

  /** Starts the nearest playable entry. Returns false, and changes nothing, if there is none. */
  function startEntry(
    start: SearchStart,
    { queue = queueStore.getState().queue, isPlaying = true } = {},
  ): boolean {
    const match = findEntry(start, queue);
    if (!match) return false;

    if (match.skippedCount > 0) {
      const text = `Skipped ${formatCount(match.skippedCount, 'unavailable track')}`;
      snackbarStore.getState().showSnackbar({ kind: 'info', text });
    }
    beginPass({ ...queue, currentIndex: match.index });
    loadCurrentTrack(isPlaying);
    return true;
  }

  function refusePlayback(): void {
    stopPlayback('failed');
    const isLocked = getCurrentTrack(context)?.availability === 'locked';
    const text = isLocked ? 'Sign in to play this track' : "This track isn't on this phone";
    snackbarStore.getState().showSnackbar({ kind: 'error', text });
  }

  /** Adopts a queue whose current entry the user chose, playable or not. */
  function startQueue(queue: Queue, isPlaying: boolean): void {
    failedTracksById.clear();
    if (startEntry('current', { queue, isPlaying })) return;
    beginPass(queue);
    if (isPlaying && getCurrentEntry(queue)) refusePlayback();
    else stopPlayback('idle');
  }

  /** Loads the current entry at the position at which it was stopped or restored. */
  function resumeQueue(isPlaying: boolean): void {
    failedTracksById.clear();
    if (mayBePlayable(getCurrentTrackId())) loadCurrentTrack(isPlaying);
    else startQueue(queueStore.getState().queue, isPlaying);
  }

  function isActive(): boolean {
    const { status } = playbackStore.getState();
    return status === 'loading' || status === 'ready';
  }

  function setPlaying(isPlaying: boolean): void {
    if (isPlaying === playbackStore.getState().isPlaying) return;
    if (!isActive()) return resumeQueue(true);
    progressStore.setState({ measuredAt: Date.now() });
    playbackStore.setState({ isPlaying });
    trackPlayer.setPlaying(isPlaying);
  }

  function seekTo(targetMs: number): void {
    const positionMs = clampPosition(targetMs, progressStore.getState().durationMs);
    progressStore.setState({ positionMs, measuredAt: Date.now() });
    trackPlayer.seekTo(positionMs);
  }

  /** A new download can have the path and size of the file that failed, but not its `addedAt`. */
  function clearOutdatedFailures(): void {
    for (const { id, addedAt } of failedTracksById.values()) {
      if (getPlayableTrack(context, id)?.addedAt !== addedAt) failedTracksById.delete(id);
    }
  }

  /** Stops a track that was deleted or locked, and keeps the entry that plays next decrypted. */
  function reconcileTracks(): void {
    clearOutdatedFailures();
    if (!isActive()) return;
    if (isAwaitingLibrary) return resumeQueue(playbackStore.getState().isPlaying);
    if (!getPlayableTrack(context, getCurrentTrackId())) return stopPlayback('idle');
    // While the current track is decrypted, a second decryption would delay it.
    if (playbackStore.getState().status === 'ready') {
      trackPlayer.prefetchTrack(getTrack(context, findEntry('next')?.trackId));
    }
  }

  return {
    startEntry,
    startQueue,
    stopPlayback,
    setPlaying,
    seekTo,
    reconcileTracks,
    markTrackFailed: (track: Track) => void failedTracksById.set(track.id, track),
  };
}
