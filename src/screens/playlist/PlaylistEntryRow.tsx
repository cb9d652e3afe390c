import { memo } from 'react';

import { getTrackTitle } from '@/components/player/getTrackTitle';
import { TrackListItem } from '@/components/tracks/TrackListItem';
import { TrackMenuButton } from '@/components/tracks/TrackMenuButton';
import { TrackSummary } from '@/components/tracks/TrackSummary';
import { PressableRow } from '@/components/ui/PressableRow';
import type { PlaylistEntry } from '@/core/playlists/playlist';
import { useTrack } from '@/hooks/useTrack';

interface PlaylistEntryRowProps {
  entry: PlaylistEntry;
  onPlay: (entry: PlaylistEntry) => void;
  onMenuPress: (entry: PlaylistEntry) => void;
}

export const PlaylistEntryRow = memo(function PlaylistEntryRow({
  entry,
  onPlay,
  onMenuPress,
}: PlaylistEntryRowProps) {
  const track = useTrack(entry.trackId);
  const openMenu = () => onMenuPress(entry);

  if (track) {
    return <TrackListItem track={track} onPress={() => onPlay(entry)} onMenuPress={openMenu} />;
  }
  return (
    <PressableRow
      onPress={openMenu}
      trailing={<TrackMenuButton title={getTrackTitle(track)} onPress={openMenu} />}
    >
      <TrackSummary track={track} />
    </PressableRow>
  );
});
