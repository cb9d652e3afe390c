import { useCallback, useMemo } from 'react';

import { getPlayableTrackIds, isPlayable, type Track } from '@/core/library/track';
import { useServices } from '@/hooks/useServices';
import type { QueueSource } from '@/stores/queueStore';

/** Plays the playable tracks of a list. `playFromTrack` is stable, so memoized rows can take it. */
export function useListPlayback(tracks: readonly Track[], { kind, title }: QueueSource) {
  const { playbackController } = useServices();
  const canPlay = useMemo(() => tracks.some(isPlayable), [tracks]);

  const playFromTrack = useCallback(
    (track: Track) => {
      const trackIds = getPlayableTrackIds(tracks);
      const startIndex = trackIds.indexOf(track.id);
      playbackController.playTracks({ trackIds, startIndex, source: { kind, title } });
    },
    [playbackController, tracks, kind, title],
  );

  function playAll({ shuffle }: { shuffle: boolean }) {
    const trackIds = getPlayableTrackIds(tracks);
    playbackController.playTracks({ trackIds, shuffle, source: { kind, title } });
  }

  return { canPlay, playAll, playFromTrack };
}
