import { useStore } from 'zustand';

import { ArtistListItem } from '@/components/tracks/ArtistListItem';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { getLocalArtists } from '@/core/library/artists';
import { sortArtists } from '@/core/library/sorting';
import { useServices } from '@/hooks/useServices';
import { useTrackSources } from '@/hooks/useTrackSources';

import { LibraryList } from './LibraryList';

export function ArtistsTab() {
  const artists = getLocalArtists(useTrackSources());
  const sortOrder = useStore(useServices().libraryStore, (state) => state.sortOrders.artists);

  return (
    <LibraryList
      key={sortOrder}
      list={sortArtists(artists, sortOrder)}
      skeleton={<SkeletonList variant="artist" />}
      renderItem={(artist) => <ArtistListItem artist={artist} />}
    />
  );
}
