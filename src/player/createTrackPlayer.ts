import { createEventEmitter } from '@/core/async/createEventEmitter';
import type { Track } from '@/core/library/track';
import type { MediaPlayer } from '@/platform/mediaPlayer';
import type { ServiceContext } from '@/services/serviceContext';

import { createPlaybackCache } from './createPlaybackCache';
import { createPlayerDriver, type PlayerDriverEvent } from './createPlayerDriver';

export type TrackPlayer = ReturnType<typeof createTrackPlayer>;

/** Plays one track at a time on `mediaPlayer`. The track that was requested last always wins. */
export function createTrackPlayer(
  context: ServiceContext,
  mediaPlayer: MediaPlayer,
  cacheDirectoryPath: string,
) {
  const { emit, subscribe } = createEventEmitter<PlayerDriverEvent>();
  const driver = createPlayerDriver(mediaPlayer, emit);
  const cache = createPlaybackCache(context, cacheDirectoryPath);
  let currentRequest: { trackId: string } | undefined;

  return {
    subscribe,
    setPlaying: driver.setPlaying,
    seekTo: driver.seekTo,
    deleteStaleFiles: cache.deleteStaleFiles,

    /** Loads `track` paused, and emits `load` or `error`. A copy of `nextTrackId` stays cached. */
    loadTrack(track: Track, nextTrackId?: string): void {
      const request = { trackId: track.id };
      currentRequest = request;
      driver.suspendSource();
      cache.retainTracks([track.id, nextTrackId]);
      cache.resolvePlaybackUri(track).then(
        (uri) => {
          if (request === currentRequest) driver.loadSource(uri);
        },
        (cause: unknown) => {
          if (request === currentRequest) emit({ type: 'error', cause });
        },
      );
    },

    /** Decrypts `nextTrack` ahead, in place of the track that was prefetched before. */
    prefetchTrack(nextTrack: Track | undefined): void {
      cache.retainTracks([currentRequest?.trackId, nextTrack?.id]);
      if (!nextTrack || nextTrack.id === currentRequest?.trackId) return;
      // A failure repeats, and is reported, when the track is loaded.
      cache.resolvePlaybackUri(nextTrack).catch(() => {});
    },

    unloadTrack(): void {
      currentRequest = undefined;
      driver.clearSource();
      cache.retainTracks([]);
    },
  };
}
