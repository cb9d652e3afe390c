import ListMinus from 'lucide-react-native/icons/list-minus';

import { getTrackTitle } from '@/components/player/getTrackTitle';
import { useEntryRemoval } from '@/components/playlists/useEntryRemoval';
import { TrackMenu } from '@/components/tracks/TrackMenu';
import { TrackSummary } from '@/components/tracks/TrackSummary';
import { OverflowMenu } from '@/components/ui/OverflowMenu';
import type { Playlist, PlaylistEntry } from '@/core/playlists/playlist';
import { useServices } from '@/hooks/useServices';
import { useTrack } from '@/hooks/useTrack';

interface PlaylistEntryMenuProps {
  playlist: Playlist;
  entry: PlaylistEntry;
  onClose: () => void;
}

/** It is open while mounted. */
export function PlaylistEntryMenu({ playlist, entry, onClose }: PlaylistEntryMenuProps) {
  const { editEntries } = useServices().playlistStore.getState();
  const track = useTrack(entry.trackId);
  const removeEntry = useEntryRemoval((edit) => editEntries(playlist.id, edit));
  const removeItem = {
    label: 'Remove from playlist',
    icon: ListMinus,
    destructive: true,
    onPress: () => removeEntry(entry, playlist.entries.indexOf(entry)),
  };

  if (track) return <TrackMenu track={track} extraItems={[removeItem]} onClose={onClose} />;
  return (
    <OverflowMenu
      visible
      title={getTrackTitle(track)}
      header={<TrackSummary track={track} />}
      items={[removeItem]}
      onClose={onClose}
    />
  );
}
