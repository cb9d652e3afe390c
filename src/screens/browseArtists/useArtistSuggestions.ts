import { useStore } from 'zustand';

import type { Artist } from '@/api/types';
import { indexById } from '@/core/collections/indexById';
import { findArtist } from '@/core/library/artists';
import { useServices } from '@/hooks/useServices';
import { useTrackSources } from '@/hooks/useTrackSources';

/** Suggests every purchased artist, and those of `storeArtists` that device tracks name. */
export function useArtistSuggestions(storeArtists: Artist[]) {
  const purchasedArtists = useStore(useServices().purchasesStore, (state) => state.artists);
  const sources = useTrackSources();
  const unpurchasedArtists = storeArtists.filter(({ id }) => !indexById(purchasedArtists).has(id));
  const isInLibrary = ({ name }: Artist) => findArtist(sources, name) !== undefined;

  return {
    libraryArtists: [...purchasedArtists, ...unpurchasedArtists.filter(isInLibrary)],
    otherArtists: unpurchasedArtists.filter((artist) => !isInLibrary(artist)),
  };
}
