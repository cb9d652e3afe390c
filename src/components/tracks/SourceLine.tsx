import { StyleSheet, View } from 'react-native';

import { FormatBadge } from '@/components/downloads/FormatBadge';
import { Badge } from '@/components/ui/Badge';
import { hasLocalFile, type Track } from '@/core/library/track';
import { spacing } from '@/theme/dimensions';
import { useWindowLayout } from '@/theme/useWindowLayout';

import { HighlightedText } from './HighlightedText';
import { SourceIcon } from './SourceIcon';
import { AVAILABILITY_LABELS } from './trackLabels';

interface SourceLineProps {
  track: Track;
  text: string;
  highlight?: string;
}

function TrackBadge({ track }: { track: Track }) {
  if (!hasLocalFile(track)) return <Badge label={AVAILABILITY_LABELS.notDownloaded} />;
  if (track.source === 'device' || track.format.quality !== 'hiRes') return null;
  return <FormatBadge format={track.format} />;
}

/** The second line of a track or album: its source icon, `text` and badge. */
export function SourceLine({ track, text, highlight }: SourceLineProps) {
  const { hasLargeText } = useWindowLayout();
  return (
    <View style={[styles.line, hasLargeText && styles.wrapping]}>
      <View style={[styles.line, styles.shrinking]}>
        <SourceIcon source={track.source} />
        <HighlightedText
          text={text}
          highlight={highlight}
          variant="bodySmall"
          color="contentSecondary"
          style={styles.shrinking}
        />
      </View>
      <TrackBadge track={track} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', columnGap: spacing[6] },
  shrinking: { flexShrink: 1 },
  wrapping: { flexWrap: 'wrap' },
});
