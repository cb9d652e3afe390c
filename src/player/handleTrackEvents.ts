import { crossesPlayThreshold } from '@/core/playback/crossesPlayThreshold';
import type { DownloadService } from '@/services/downloads/createDownloadService';
import type { ServiceContext } from '@/services/serviceContext';
import { selectCurrentTrackId } from '@/stores/queueStore';

import type { QueuePlayer } from './createQueuePlayer';
import type { TrackPlayer } from './createTrackPlayer';
import { InsufficientStorageError } from './decryptContainer';
import { reportPlaybackFailure } from './reportPlaybackFailure';
import { getCurrentTrack } from './trackLookup';

/** Advances the queue and counts plays from player events alone, which also run in the background. */
export function handleTrackEvents(
  context: ServiceContext,
  trackPlayer: TrackPlayer,
  queuePlayer: QueuePlayer,
  downloadService: DownloadService,
): void {
  const { queueStore, playbackStore, progressStore, playHistoryStore } = context;

  function handleLoad(durationMs: number): void {
    progressStore.setState({ durationMs });
    queuePlayer.seekTo(progressStore.getState().positionMs);
    trackPlayer.setPlaying(playbackStore.getState().isPlaying);
    playbackStore.setState({ status: 'ready' });
    queuePlayer.reconcileTracks();
  }

  function handleProgress(positionMs: number, playedMs: number): void {
    const { listenedMs: previousListenedMs, durationMs } = progressStore.getState();
    const listenedMs = previousListenedMs + playedMs;
    progressStore.setState({ positionMs, listenedMs, measuredAt: Date.now() });

    const trackId = selectCurrentTrackId(queueStore.getState());
    if (trackId && crossesPlayThreshold(previousListenedMs, listenedMs, durationMs)) {
      playHistoryStore.getState().recordPlay(trackId, Date.now());
    }
  }

  function handleEnd(): void {
    const { loopRange, sleepTimer, isPlaying } = playbackStore.getState();
    if (loopRange && loopRange.startMs < progressStore.getState().durationMs) {
      queuePlayer.seekTo(loopRange.startMs);
      return trackPlayer.setPlaying(isPlaying);
    }

    const isSleepDue = sleepTimer?.kind === 'endOfTrack';
    if (isSleepDue) playbackStore.setState({ sleepTimer: undefined });
    const start = queueStore.getState().repeatMode === 'one' ? 'current' : 'next';
    const hasAdvanced = queuePlayer.startEntry(start, { isPlaying: isPlaying && !isSleepDue });
    if (!hasAdvanced) queuePlayer.startEntry('current', { isPlaying: false });
  }

  function handleError(cause: unknown): void {
    const track = getCurrentTrack(context);
    if (!track) return queuePlayer.stopPlayback('failed');

    queuePlayer.markTrackFailed(track);
    // On a full disk the following downloads would fail too, so the queue stays at this entry.
    const isDiskFull = cause instanceof InsufficientStorageError;
    const { isPlaying } = playbackStore.getState();
    if (isDiskFull || !queuePlayer.startEntry('next', { isPlaying })) {
      queuePlayer.stopPlayback('failed');
    }
    reportPlaybackFailure(context, downloadService, { track, cause });
  }

  trackPlayer.subscribe((event) => {
    switch (event.type) {
      case 'load':
        return handleLoad(event.durationMs);
      case 'progress':
        return handleProgress(event.positionMs, event.playedMs);
      case 'buffer':
        return playbackStore.setState({ isBuffering: event.isBuffering });
      case 'end':
        return handleEnd();
      case 'error':
        return handleError(event.cause);
      case 'release':
        return queuePlayer.stopPlayback('idle');
    }
  });
}
