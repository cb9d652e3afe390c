import { useMemo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { CurrentTrackIndicator } from '@/components/tracks/CurrentTrackIndicator';
import { TrackSummary } from '@/components/tracks/TrackSummary';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { formatTrackSummary } from '@/core/format/formatTrackSummary';
import type { QueueEntry } from '@/core/queue/queue';
import { useCurrentTrack } from '@/hooks/useCurrentTrack';
import { useServices } from '@/hooks/useServices';
import { createThemedStyles } from '@/theme/createThemedStyles';

const MISSING_TRACK = { durationMs: 0 };

interface QueueListHeaderProps {
  upcomingEntries: readonly QueueEntry[];
  onClearPress: () => void;
}

function useEntrySummary(entries: readonly QueueEntry[]): string {
  const tracksById = useStore(useServices().libraryStore, (state) => state.tracksById);
  return useMemo(
    () =>
      formatTrackSummary(entries.map(({ trackId }) => tracksById.get(trackId) ?? MISSING_TRACK)),
    [entries, tracksById],
  );
}

/** The current track, then the heading of the upcoming entries. */
export function QueueListHeader({ upcomingEntries, onClearPress }: QueueListHeaderProps) {
  const styles = useStyles();
  const currentTrack = useCurrentTrack();
  const upcomingSummary = useEntrySummary(upcomingEntries);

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
          title={`Up next · ${upcomingSummary}`}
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
