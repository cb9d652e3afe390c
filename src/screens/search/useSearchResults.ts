import { useMemo } from 'react';
import { useStore } from 'zustand';

import { searchLibrary } from '@/core/search/searchLibrary';
import { useServices } from '@/hooks/useServices';
import { useTrackSources } from '@/hooks/useTrackSources';
import { selectSortedPlaylists } from '@/stores/playlistStore';

import type { SearchResults } from './searchResultRows';

export function useSearchResults(query: string): SearchResults {
  const sources = useTrackSources();
  const playlists = useStore(useServices().playlistStore, selectSortedPlaylists);

  return useMemo(() => searchLibrary(sources, playlists, query), [sources, playlists, query]);
}
