import Disc3 from 'lucide-react-native/icons/disc-3';
import { useStore } from 'zustand';

import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { StatusView } from '@/components/ui/StatusView';
import { TopAppBar } from '@/components/ui/TopAppBar';
import { findAlbum } from '@/core/library/albums';
import { useServices } from '@/hooks/useServices';
import { useTrackSources } from '@/hooks/useTrackSources';
import type { ScreenProps } from '@/navigation/routes';

import { AlbumDetail } from './AlbumDetail';

export function AlbumScreen({ route, navigation }: ScreenProps<'Album'>) {
  const album = findAlbum(useTrackSources(), route.params.albumId);
  const isLoaded = useStore(useServices().libraryStore, (state) => state.isLoaded);

  if (album) return <AlbumDetail key={album.id} album={album} />;
  return (
    <Screen>
      <TopAppBar title="Album" />
      {isLoaded ? (
        <ScreenScrollView>
          <StatusView
            icon={Disc3}
            title="Album not found"
            message="This album is no longer in your library."
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        </ScreenScrollView>
      ) : (
        <SkeletonList />
      )}
    </Screen>
  );
}
