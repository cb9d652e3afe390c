import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { DeletePlaylistSheet } from '@/components/playlists/DeletePlaylistSheet';
import { TrackCollectionMenu } from '@/components/tracks/TrackCollectionMenu';
import { IconButton } from '@/components/ui/IconButton';
import type { Track } from '@/core/library/track';
import type { Playlist } from '@/core/playlists/playlist';
import { useAppNavigation } from '@/hooks/useAppNavigation';

/** The buttons of the playlist's app bar, and the sheets that they open. */
export function PlaylistActions({ playlist, tracks }: { playlist: Playlist; tracks: Track[] }) {
  const navigation = useAppNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const deleteItem = {
    label: 'Delete playlist',
    icon: Trash,
    destructive: true,
    onPress: () => setIsDeleting(true),
  };

  return (
    <>
      <IconButton
        icon={Pencil}
        label="Edit"
        onPress={() => navigation.navigate('EditPlaylist', { playlistId: playlist.id })}
      />
      {tracks.length > 0 && (
        <IconButton icon={Ellipsis} label="Playlist options" onPress={() => setIsMenuOpen(true)} />
      )}
      {isMenuOpen && (
        <TrackCollectionMenu
          title={playlist.name}
          tracks={tracks}
          extraItems={[deleteItem]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {isDeleting && (
        <DeletePlaylistSheet
          playlist={playlist}
          onClose={() => setIsDeleting(false)}
          onDeleted={navigation.goBack}
        />
      )}
    </>
  );
}
