import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { AddTracksSheet } from '@/components/playlists/AddTracksSheet';
import { CreatePlaylistSheet } from '@/components/playlists/CreatePlaylistSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TopAppBar } from '@/components/ui/TopAppBar';
import type { Playlist } from '@/core/playlists/playlist';
import type { ScreenProps } from '@/navigation/routes';

import { PlaylistList } from './PlaylistList';

export function PlaylistsScreen({ navigation }: ScreenProps<'Playlists'>) {
  const [isCreating, setIsCreating] = useState(false);
  const [newPlaylist, setNewPlaylist] = useState<Playlist>();
  const startCreating = () => setIsCreating(true);

  function openNewPlaylist(playlist: Playlist) {
    navigation.navigate('Playlist', { playlistId: playlist.id });
    setNewPlaylist(playlist);
  }

  return (
    <Screen>
      <TopAppBar
        title="Playlists"
        actions={<IconButton icon={Plus} label="Create playlist" onPress={startCreating} />}
      />
      <PlaylistList onCreatePress={startCreating} />
      {isCreating && (
        <CreatePlaylistSheet onClose={() => setIsCreating(false)} onCreated={openNewPlaylist} />
      )}
      {newPlaylist && (
        <AddTracksSheet playlist={newPlaylist} onClose={() => setNewPlaylist(undefined)} />
      )}
    </Screen>
  );
}
