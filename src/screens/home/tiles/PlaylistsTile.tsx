import { useStore } from 'zustand';

import { describePlaylists, LOADING_SUBTITLE } from '@/core/menu/tileSubtitles';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePlaylistArtworkUris } from '@/hooks/usePlaylistArtworkUris';
import { useServices } from '@/hooks/useServices';
import { MenuTile } from '@/screens/home/menu/MenuTile';
import { selectSortedPlaylists } from '@/stores/playlistStore';

import { CoverStack } from './CoverStack';

export function PlaylistsTile() {
  const { playlistStore } = useServices();
  const navigation = useAppNavigation();
  const isLoaded = useStore(playlistStore, (state) => state.isLoaded);
  const playlists = useStore(playlistStore, selectSortedPlaylists);
  const coverUris = usePlaylistArtworkUris(playlists.find(({ entries }) => entries.length > 0));

  return (
    <MenuTile
      tileKey="playlists"
      subtitle={isLoaded ? describePlaylists(playlists.map(({ name }) => name)) : LOADING_SUBTITLE}
      accessory={<CoverStack uris={coverUris} />}
      onPress={() => navigation.navigate('Playlists')}
    />
  );
}
