import { useStore } from 'zustand';

import type { Artist } from '@/api/types';
import { indexById } from '@/core/collections/indexById';
import { findArtist } from '@/core/library/artists';
import { suggestArtistQueries } from '@/core/search/suggestArtistQueries';
import { useServices } from '@/hooks/useServices';
import { useTrackSources } from '@/hooks/useTrackSources';

/**
 * Suggests every purchased artist, and those of `storeArtists` that device tracks name. Other device
 * artists are only `suggestedQueries`: looking them up unasked would disclose the phone's music.
 */
export function useArtistSuggestions(storeArtists: Artist[]) {
  const purchasedArtists = useStore(useServices().purchasesStore, (state) => state.artists);
  const sources = useTrackSources();
  const unpurchasedArtists = storeArtists.filter(({ id }) => !indexById(purchasedArtists).has(id));
  const listedArtists = [...purchasedArtists, ...unpurchasedArtists];
  const isInLibrary = ({ name }: Artist) => findArtist(sources, name) !== undefined;

  return {
    libraryArtists: [...purchasedArtists, ...unpurchasedArtists.filter(isInLibrary)],
    otherArtists: unpurchasedArtists.filter((artist) => !isInLibrary(artist)),
    suggestedQueries: suggestArtistQueries(sources.deviceTracks, listedArtists),
  };
}
