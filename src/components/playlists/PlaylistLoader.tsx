import ListMusic from 'lucide-react-native/icons/list-music';
import { Fragment, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { CollectionPlaceholder } from '@/components/tracks/CollectionPlaceholder';
import type { Playlist } from '@/core/playlists/playlist';
import { useServices } from '@/hooks/useServices';

interface PlaylistLoaderProps {
  playlistId: string;
  children: (playlist: Playlist) => ReactNode;
}

/** Shows a loading or "not found" screen unless the playlist and the library are there. */
export function PlaylistLoader({ playlistId, children }: PlaylistLoaderProps) {
  const { libraryStore, playlistStore } = useServices();
  const playlist = useStore(playlistStore, (state) => state.playlists.get(playlistId));
  const arePlaylistsLoaded = useStore(playlistStore, (state) => state.isLoaded);
  const isLoaded = useStore(libraryStore, (state) => state.isLoaded) && arePlaylistsLoaded;

  if (isLoaded && playlist) return <Fragment key={playlistId}>{children(playlist)}</Fragment>;
  return (
    <CollectionPlaceholder
      title="Playlist"
      icon={ListMusic}
      notFoundMessage="This playlist has been deleted."
      isLoaded={isLoaded}
    />
  );
}
