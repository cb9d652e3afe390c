import Shuffle from 'lucide-react-native/icons/shuffle';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { PlayAllButton, type ListPlaybackProps } from '@/components/tracks/PlayAllButton';
import { TrackListItem } from '@/components/tracks/TrackListItem';
import { TrackMenu } from '@/components/tracks/TrackMenu';
import { useListPlayback } from '@/components/tracks/useListPlayback';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { formatTrackSummary } from '@/core/format/formatTrackSummary';
import { sortSongs } from '@/core/library/sorting';
import type { Track } from '@/core/library/track';
import { useServices } from '@/hooks/useServices';
import { useValueWhileFocused } from '@/hooks/useValueWhileFocused';
import { sizes, spacing } from '@/theme/dimensions';
import { layoutStyles } from '@/theme/layoutStyles';
import { BAR_MAX_FONT_SCALE } from '@/theme/typography';

import { LibraryList } from './LibraryList';

const SHUFFLE_BUTTON_SIZE = 36;

interface SongsToolbarProps extends ListPlaybackProps {
  songs: Track[];
}

function SongsToolbar({ songs, canPlay, onPlay }: SongsToolbarProps) {
  const summary = useMemo(() => formatTrackSummary(songs), [songs]);
  return (
    <View style={styles.toolbar}>
      <AppText
        variant="bodySmall"
        color="contentSecondary"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={layoutStyles.fill}
      >
        {summary}
      </AppText>
      <PlayAllButton canPlay={canPlay} onPlay={onPlay} variant="tonal" size="small" />
      <IconButton
        label="Shuffle"
        icon={Shuffle}
        variant="tonal"
        size={SHUFFLE_BUTTON_SIZE}
        iconSize={sizes.iconSmall}
        disabled={!canPlay}
        onPress={() => onPlay({ shuffle: true })}
      />
    </View>
  );
}

export function SongsTab() {
  const { libraryStore } = useServices();
  const songs = useValueWhileFocused(useStore(libraryStore, (state) => state.songs));
  const sortOrder = useStore(libraryStore, (state) => state.sortOrders.songs);
  const list = sortSongs(songs, sortOrder);
  const playback = useListPlayback(list.items, { kind: 'library', title: 'Songs' });
  const [menuTrack, setMenuTrack] = useState<Track>();

  return (
    <>
      <LibraryList
        key={sortOrder}
        list={list}
        skeleton={<SkeletonList />}
        toolbar={
          <SongsToolbar songs={songs} canPlay={playback.canPlay} onPlay={playback.playAll} />
        }
        renderItem={(track) => (
          <TrackListItem
            track={track}
            onPress={playback.playFromTrack}
            onMenuPress={setMenuTrack}
          />
        )}
      />
      {menuTrack && <TrackMenu track={menuTrack} onClose={() => setMenuTrack(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[8],
    paddingHorizontal: spacing.screenMargin,
    paddingVertical: spacing[6],
  },
});
