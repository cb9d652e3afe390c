import { useEffect, useState } from 'react';

import type { Artist } from '@/api/types';
import { useServices } from '@/hooks/useServices';

export const SEARCH_DEBOUNCE_MS = 250;

type ArtistSearch =
  | { status: 'loading' }
  | { status: 'failed' }
  | { status: 'succeeded'; query: string; artists: Artist[] };

/** Keeps the previous result until the one for `query` arrives, and drops any older response. */
export function useArtistSearch(query: string) {
  const { artistsService } = useServices();
  const [search, setSearch] = useState<ArtistSearch>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isStale = false;

    async function runSearch() {
      const artists = await artistsService.searchArtists(query).catch(() => undefined);
      if (isStale) return;
      setSearch(artists ? { status: 'succeeded', query, artists } : { status: 'failed' });
    }

    const timer = setTimeout(runSearch, query === '' ? 0 : SEARCH_DEBOUNCE_MS);
    return () => {
      isStale = true;
      clearTimeout(timer);
    };
  }, [artistsService, query, retryCount]);

  function retrySearch() {
    setSearch({ status: 'loading' });
    setRetryCount(retryCount + 1);
  }

  return { search, retrySearch };
}
