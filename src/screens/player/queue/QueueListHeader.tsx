import { View } from 'react-native';

import { CurrentTrackIndicator } from '@/components/tracks/CurrentTrackIndicator';
import { TrackSummary } from '@/components/tracks/TrackSummary';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { QueueEntry } from '@/core/queue/queue';
import { useCurrentTrack } from '@/hooks/useCurrentTrack';
import { usePlaylistContents } from '@/hooks/usePlaylistContents';
import { createThemedStyles } from '@/theme/createThemedStyles';

interface QueueListHeaderProps {
  upcomingEntries: readonly QueueEntry[];
  onClearPress: () => void;
}

/** The current track, then the heading of the upcoming entries. */
export function QueueListHeader({ upcomingEntries, onClearPress }: QueueListHeaderProps) {
  const styles = useStyles();
  const currentTrack = useCurrentTrack();
  const { summaryText } = usePlaylistContents(upcomingEntries);

  return (
    <>
      <SectionHeader variant="overline" title="Now playing" style={styles.firstHeading} />
      <View accessible style={styles.currentRow}>
        <TrackSummary track={currentTrack} isCurrent />
        <CurrentTrackIndicator />
      </View>
      {upcomingEntries.length > 0 && (
        <SectionHeader
          variant="overline"
          title={`Up next · ${summaryText}`}
          action={{ label: 'Clear', onPress: onClearPress }}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  firstHeading: { paddingTop: spacing[10] },
  currentRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[12],
    minHeight: sizes.trackRow,
    marginHorizontal: spacing[12],
    padding: spacing[8],
    paddingRight: spacing[16],
    borderRadius: radii.large,
    backgroundColor: colors.accentContainer,
  },
}));
