import Disc3 from 'lucide-react-native/icons/disc-3';
import { useStore } from 'zustand';

import { CollectionPlaceholder } from '@/components/tracks/CollectionPlaceholder';
import { findAlbum } from '@/core/library/albums';
import { useServices } from '@/hooks/useServices';
import { useTrackSources } from '@/hooks/useTrackSources';
import type { ScreenProps } from '@/navigation/routes';

import { AlbumDetail } from './AlbumDetail';

export function AlbumScreen({ route }: ScreenProps<'Album'>) {
  const album = findAlbum(useTrackSources(), route.params.albumId);
  const isLoaded = useStore(useServices().libraryStore, (state) => state.isLoaded);

  if (album) return <AlbumDetail key={album.id} album={album} />;
  return (
    <CollectionPlaceholder
      title="Album"
      icon={Disc3}
      notFoundMessage="This album is no longer in your library."
      isLoaded={isLoaded}
    />
  );
}
