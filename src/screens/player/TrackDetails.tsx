import { View } from 'react-native';

import { FormatBadge } from '@/components/downloads/FormatBadge';
import { PlaybackSeekBar } from '@/components/player/PlaybackSeekBar';
import { SOURCE_LABELS } from '@/components/tracks/trackLabels';
import { Badge } from '@/components/ui/Badge';
import type { Track } from '@/core/library/track';
import { useCurrentTrack } from '@/hooks/useCurrentTrack';

import { PlaybackStatusLine } from './PlaybackStatusLine';
import { TrackHeading } from './TrackHeading';

/** The system's music library reports no format, so a device track shows its source instead. */
function QualityBadge({ track }: { track: Track }) {
  if (track.source === 'device') return <Badge label={SOURCE_LABELS.device} variant="player" />;
  return <FormatBadge format={track.format} variant="full" onPlayer />;
}

/** The current track's heading, status line, seek bar and quality. */
export function TrackDetails({ showsLyricLine }: { showsLyricLine?: boolean }) {
  const track = useCurrentTrack();
  return (
    <View>
      <TrackHeading track={track} />
      <PlaybackStatusLine showsLyricLine={showsLyricLine} />
      <PlaybackSeekBar centerContent={track && <QualityBadge track={track} />} />
    </View>
  );
}
