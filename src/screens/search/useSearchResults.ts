import { useMemo } from 'react';
import { useStore } from 'zustand';

import { getAllAlbums } from '@/core/library/albums';
import { getAllArtists } from '@/core/library/artists';
import { getAudioTracks } from '@/core/library/trackSources';
import {
  searchAlbums,
  searchArtists,
  searchPlaylists,
  searchTracks,
} from '@/core/search/searchLibrary';
import { useServices } from '@/hooks/useServices';
import { useTrackSources } from '@/hooks/useTrackSources';
import { selectSortedPlaylists } from '@/stores/playlistStore';

import type { SearchResults } from './searchResultRows';

export function useSearchResults(query: string): SearchResults {
  const sources = useTrackSources();
  const playlists = useStore(useServices().playlistStore, selectSortedPlaylists);

  return useMemo(
    () => ({
      songs: searchTracks(getAudioTracks(sources), query),
      albums: searchAlbums(getAllAlbums(sources), query),
      artists: searchArtists(getAllArtists(sources), query),
      playlists: searchPlaylists(playlists, query),
    }),
    [sources, playlists, query],
  );
}
