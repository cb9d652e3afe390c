import { memo } from 'react';

import { PressableRow } from '@/components/ui/PressableRow';
import { getAlbumId } from '@/core/library/albums';
import type { Track } from '@/core/library/track';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsCurrentTrack } from '@/hooks/useIsCurrentTrack';

import { CurrentTrackIndicator } from './CurrentTrackIndicator';
import { describeItem } from './trackLabels';
import { TrackMenuButton } from './TrackMenuButton';
import { TrackSummary } from './TrackSummary';

interface TrackListItemProps {
  track: Track;
  /** Called for a playable track. A locked one opens sign-in; one without a file, its album. */
  onPress: (track: Track) => void;
  onMenuPress: (track: Track) => void;
  highlight?: string;
  /** Called for every press of the row, whatever the track's availability. */
  onOpen?: () => void;
}

export const TrackListItem = memo(function TrackListItem({
  track,
  onPress,
  onMenuPress,
  highlight,
  onOpen,
}: TrackListItemProps) {
  const navigation = useAppNavigation();
  const isCurrent = useIsCurrentTrack(track.id);

  function handlePress() {
    onOpen?.();
    if (track.availability === 'playable') onPress(track);
    else if (track.availability === 'locked') navigation.navigate('SignIn');
    else navigation.navigate('Album', { albumId: getAlbumId(track) });
  }

  return (
    <PressableRow
      aria-label={describeItem(track.title, track.artistName, track)}
      aria-selected={isCurrent}
      onPress={handlePress}
      onLongPress={() => onMenuPress(track)}
      trailing={<TrackMenuButton title={track.title} onPress={() => onMenuPress(track)} />}
    >
      <TrackSummary track={track} highlight={highlight} isCurrent={isCurrent} />
      {isCurrent && <CurrentTrackIndicator />}
    </PressableRow>
  );
});
