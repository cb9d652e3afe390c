import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { Track } from '@/core/library/track';
import {
  getMostPlayedTracks,
  getRecentlyAddedTracks,
  getRecentlyPlayedTracks,
  type AutoPlaylistKind,
} from '@/core/playlists/autoPlaylists';

import { useServices } from './useServices';
import { useValueWhileFocused } from './useValueWhileFocused';

/** The time of mounting, or of the app's latest return to the foreground. */
function useForegroundTime(): number {
  const { environmentStore } = useServices();
  const [time, setTime] = useState(Date.now);
  useEffect(
    () =>
      environmentStore.subscribe(({ isForeground }, previousState) => {
        if (isForeground && !previousState.isForeground) setTime(Date.now());
      }),
    [environmentStore],
  );
  return time;
}

export function useAutoPlaylistTracks(kind: AutoPlaylistKind): Track[] {
  const { libraryStore, playHistoryStore } = useServices();
  const songs = useValueWhileFocused(useStore(libraryStore, (state) => state.songs));
  const tracksById = useValueWhileFocused(useStore(libraryStore, (state) => state.tracksById));
  const history = useStore(playHistoryStore, (state) => state.history);
  const now = useForegroundTime();

  return useMemo(() => {
    switch (kind) {
      case 'recentlyAdded':
        return getRecentlyAddedTracks(songs, now);
      case 'mostPlayed':
        return getMostPlayedTracks(history, tracksById);
      case 'recentlyPlayed':
        return getRecentlyPlayedTracks(history, tracksById);
    }
  }, [kind, songs, tracksById, history, now]);
}
