import { FlashList, type FlashListRef } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import { useCallback, useContext, useDeferredValue, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import { BottomBarsInsetContext } from '@/components/ui/BottomBarsInsetContext';
import { RoundedButton } from '@/components/ui/RoundedButton';
import { SearchField } from '@/components/ui/SearchField';
import { StatusView } from '@/components/ui/StatusView';
import { formatCount } from '@/core/format/formatCount';
import { sortSongs } from '@/core/library/sorting';
import type { Track } from '@/core/library/track';
import { getTrackIds } from '@/core/playlists/entryEdits';
import type { PlaylistEntry } from '@/core/playlists/playlist';
import { searchTracks } from '@/core/search/searchLibrary';
import { usePlatform } from '@/hooks/usePlatform';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { TrackPickerRow } from './TrackPickerRow';

interface TrackPickerProps {
  songs: readonly Track[];
  /** The entries that the playlist already has. */
  entries: readonly PlaylistEntry[];
  /** `trackIds` are in the order of their selection. */
  onSubmit: (trackIds: readonly string[]) => void;
}

function useSelection() {
  const { haptics } = usePlatform();
  const [selectedIds, setSelectedIds] = useState<readonly string[]>([]);
  const toggleSelection = useCallback(
    (id: string) => {
      haptics.trigger('light');
      setSelectedIds((ids) =>
        ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
      );
    },
    [haptics],
  );
  return { selectedIds, toggleSelection };
}

export function TrackPicker({ songs, entries, onSubmit }: TrackPickerProps) {
  const styles = useStyles();
  const bottomInset = useContext(BottomBarsInsetContext);
  const listRef = useRef<FlashListRef<Track>>(null);
  const { selectedIds, toggleSelection } = useSelection();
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
      <FlashList
        ref={listRef}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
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
  footer: {
    paddingHorizontal: spacing.screenMargin,
    paddingTop: spacing[12],
    paddingBottom: spacing[8],
    borderTopWidth: sizes.border,
    borderTopColor: colors.outlineVariant,
  },
}));
