import ListMusic from 'lucide-react-native/icons/list-music';
import { Fragment, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { StatusView } from '@/components/ui/StatusView';
import { TopAppBar } from '@/components/ui/TopAppBar';
import type { Playlist } from '@/core/playlists/playlist';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useServices } from '@/hooks/useServices';

interface PlaylistLoaderProps {
  playlistId: string;
  children: (playlist: Playlist) => ReactNode;
}

/** Shows a loading or "not found" screen unless the playlist and the library are there. */
export function PlaylistLoader({ playlistId, children }: PlaylistLoaderProps) {
  const { libraryStore, playlistStore } = useServices();
  const navigation = useAppNavigation();
  const playlist = useStore(playlistStore, (state) => state.playlists.get(playlistId));
  const arePlaylistsLoaded = useStore(playlistStore, (state) => state.isLoaded);
  const isLoaded = useStore(libraryStore, (state) => state.isLoaded) && arePlaylistsLoaded;

  if (isLoaded && playlist) return <Fragment key={playlistId}>{children(playlist)}</Fragment>;
  return (
    <Screen>
      <TopAppBar title="Playlist" />
      {isLoaded ? (
        <ScreenScrollView>
          <StatusView
            icon={ListMusic}
            title="Playlist not found"
            message="This playlist has been deleted."
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        </ScreenScrollView>
      ) : (
        <SkeletonList />
      )}
    </Screen>
  );
}
