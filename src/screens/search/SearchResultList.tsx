import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import ExternalLink from 'lucide-react-native/icons/external-link';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { PlaylistListItem } from '@/components/playlists/PlaylistListItem';
import { AlbumListItem } from '@/components/tracks/AlbumListItem';
import { ArtistListItem } from '@/components/tracks/ArtistListItem';
import { TrackListItem } from '@/components/tracks/TrackListItem';
import { TrackMenu } from '@/components/tracks/TrackMenu';
import { useListPlayback } from '@/components/tracks/useListPlayback';
import { ScreenList } from '@/components/ui/ScreenList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StatusView } from '@/components/ui/StatusView';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { Track } from '@/core/library/track';
import { useServices } from '@/hooks/useServices';
import { spacing } from '@/theme/dimensions';

import { buildResultRows, type SearchFilter, type SearchResultRow } from './searchResultRows';
import { useSearchResults } from './useSearchResults';

interface SearchResultListProps {
  query: string;
  filter: SearchFilter;
  onFilterChange: (filter: SearchFilter) => void;
}

function NoResults({ query }: { query: string }) {
  const { linkService } = useServices();
  useAnnouncement('No results');
  return (
    <StatusView
      icon={SearchX}
      title={`No results for “${query}”`}
      message="Check the spelling, or look for it in the store."
      action={{
        label: 'Open store website',
        icon: ExternalLink,
        onPress: () => linkService.openStoreSearch(query),
      }}
    />
  );
}

export const SearchResultList = memo(function SearchResultList({
  query,
  filter,
  onFilterChange,
}: SearchResultListProps) {
  const { searchStore } = useServices();
  const listRef = useRef<FlashListRef<SearchResultRow>>(null);
  const results = useSearchResults(query);
  const rows = useMemo(() => buildResultRows(results, filter), [results, filter]);
  const { playFromTrack } = useListPlayback(results.songs, { kind: 'search', title: query });
  const [menuTrack, setMenuTrack] = useState<Track>();

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [query, filter]);

  function handleResultOpen() {
    // The keyboard would hide the mini player of a song that starts.
    Keyboard.dismiss();
    searchStore.getState().addRecentQuery(query);
  }

  const itemProps = { highlight: query, onOpen: handleResultOpen };

  function renderRow({ item: row }: { item: SearchResultRow }) {
    switch (row.type) {
      case 'header':
        return (
          <SectionHeader
            title={row.title}
            action={
              row.hasMore ? { label: 'See all', onPress: () => onFilterChange(row.id) } : undefined
            }
            style={styles.header}
          />
        );
      case 'song':
        return (
          <TrackListItem
            {...itemProps}
            track={row.item}
            onPress={playFromTrack}
            onMenuPress={setMenuTrack}
          />
        );
      case 'album':
        return <AlbumListItem {...itemProps} album={row.item} />;
      case 'artist':
        return <ArtistListItem {...itemProps} artist={row.item} />;
      case 'playlist':
        return <PlaylistListItem {...itemProps} playlist={row.item} />;
    }
  }

  return (
    <>
      <ScreenList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => `${row.type}:${row.id}`}
        getItemType={(row) => row.type}
        ListEmptyComponent={<NoResults query={query} />}
      />
      {menuTrack && <TrackMenu track={menuTrack} onClose={() => setMenuTrack(undefined)} />}
    </>
  );
});

const styles = StyleSheet.create({
  header: { paddingTop: spacing[12] },
});
