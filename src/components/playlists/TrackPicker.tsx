import type { FlashListRef } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import { use, useDeferredValue, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import { BottomBarsInsetContext } from '@/components/ui/BottomBarsInsetContext';
import { RoundedButton } from '@/components/ui/RoundedButton';
import { ScreenList } from '@/components/ui/ScreenList';
import { SearchField } from '@/components/ui/SearchField';
import { StatusView } from '@/components/ui/StatusView';
import { formatCount } from '@/core/format/formatCount';
import { sortSongs } from '@/core/library/sorting';
import type { Track } from '@/core/library/track';
import { getTrackIds } from '@/core/playlists/entryEdits';
import type { PlaylistEntry } from '@/core/playlists/playlist';
import { searchTracks } from '@/core/search/searchLibrary';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { TrackPickerRow } from './TrackPickerRow';
import type { TrackSelection } from './useTrackSelection';

interface TrackPickerProps {
  songs: readonly Track[];
  /** The entries that the playlist already has. */
  entries: readonly PlaylistEntry[];
  selection: TrackSelection;
  onSubmit: (trackIds: readonly string[]) => void;
}

export function TrackPicker({ songs, entries, selection, onSubmit }: TrackPickerProps) {
  const styles = useStyles();
  const bottomInset = use(BottomBarsInsetContext);
  const listRef = useRef<FlashListRef<Track>>(null);
  const { selectedIds, toggleSelection } = selection;
  const [text, setText] = useState('');
  const query = useDeferredValue(text);
  const matches = useMemo(
    () => searchTracks(sortSongs(songs, 'title').items, query),
    [songs, query],
  );
  const existingTrackIds = useMemo(() => new Set(getTrackIds(entries)), [entries]);

  function handleTextChange(nextText: string) {
    setText(nextText);
    listRef.current?.scrollToTop();
  }

  return (
    <>
      <SearchField
        label="Search your library"
        value={text}
        onChangeText={handleTextChange}
        style={styles.searchField}
      />
      <ScreenList
        ref={listRef}
        contentContainerStyle={styles.listContent}
        data={matches}
        keyExtractor={(track) => track.id}
        renderItem={({ item: track }) => (
          <TrackPickerRow
            track={track}
            highlight={query}
            isSelected={selectedIds.includes(track.id)}
            isInPlaylist={existingTrackIds.has(track.id)}
            onToggle={toggleSelection}
          />
        )}
        ListEmptyComponent={
          <StatusView
            icon={Search}
            title={`No results for “${query.trim()}”`}
            message="Try another title, artist or album."
          />
        }
      />
      <View style={[styles.footer, { marginBottom: bottomInset }]}>
        <RoundedButton
          label={
            selectedIds.length === 0
              ? 'Select tracks'
              : `Add ${formatCount(selectedIds.length, 'track')}`
          }
          disabled={selectedIds.length === 0}
          onPress={() => onSubmit(selectedIds)}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  searchField: {
    paddingHorizontal: spacing.screenMargin,
    paddingTop: spacing[4],
    paddingBottom: spacing[8],
  },
  // The footer, not the list, lies above the bottom inset.
  listContent: { paddingBottom: 0 },
  footer: {
    paddingHorizontal: spacing.screenMargin,
    paddingTop: spacing[12],
    paddingBottom: spacing[8],
    borderTopWidth: sizes.border,
    borderTopColor: colors.outlineVariant,
  },
}));
