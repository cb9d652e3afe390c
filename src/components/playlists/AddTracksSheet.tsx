import type { Playlist } from '@/core/playlists/playlist';
import { useServices } from '@/hooks/useServices';

import { TrackPickerSheet } from './TrackPickerSheet';

/** The track picker of a saved playlist. It is open while mounted. */
export function AddTracksSheet({ playlist, onClose }: { playlist: Playlist; onClose: () => void }) {
  const { playlistService } = useServices();
  return (
    <TrackPickerSheet
      entries={playlist.entries}
      onAdd={(trackIds) => playlistService.addTracks(playlist.id, trackIds)}
      onClose={onClose}
    />
  );
}
