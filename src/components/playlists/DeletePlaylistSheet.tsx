import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import type { Playlist } from '@/core/playlists/playlist';
import { useServices } from '@/hooks/useServices';
import { useShowSnackbar } from '@/hooks/useShowSnackbar';

interface DeletePlaylistSheetProps {
  playlist: Playlist;
  onClose: () => void;
  onDeleted: () => void;
}

/** It is open while mounted. */
export function DeletePlaylistSheet({ playlist, onClose, onDeleted }: DeletePlaylistSheetProps) {
  const { playlistStore } = useServices();
  const showSnackbar = useShowSnackbar();

  function deletePlaylist() {
    playlistStore.getState().deletePlaylist(playlist.id);
    showSnackbar({ kind: 'success', text: 'Playlist deleted' });
    onDeleted();
  }

  return (
    <ConfirmationSheet
      visible
      title={`Delete “${playlist.name}”?`}
      message="Its songs stay in your library."
      confirmLabel="Delete"
      onConfirm={deletePlaylist}
      onClose={onClose}
    />
  );
}
