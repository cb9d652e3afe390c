import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { NewPlaylistRow } from '@/components/playlists/NewPlaylistRow';
import { PlaylistListItem } from '@/components/playlists/PlaylistListItem';
import { AppText } from '@/components/ui/AppText';
import { ErrorView } from '@/components/ui/ErrorView';
import { ScreenList } from '@/components/ui/ScreenList';
import { ScrollableContent } from '@/components/ui/ScrollableContent';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { AUTO_PLAYLIST_KINDS } from '@/core/playlists/autoPlaylists';
import { useServices } from '@/hooks/useServices';
import { selectSortedPlaylists } from '@/stores/playlistStore';
import { spacing } from '@/theme/dimensions';

import { AutoPlaylistCard } from './AutoPlaylistCard';

export function PlaylistList({ onCreatePress }: { onCreatePress: () => void }) {
  const { playlistService, playlistStore } = useServices();
  const { isLoaded, hasLoadFailed } = useStore(playlistStore);
  const playlists = useStore(playlistStore, selectSortedPlaylists);

  if (!isLoaded && !hasLoadFailed) return <SkeletonList variant="product" />;
  if (!isLoaded) {
    return (
      <ScrollableContent>
        <ErrorView
          onRetry={playlistService.loadSavedState}
          message="Your saved playlists couldn't be read."
        />
      </ScrollableContent>
    );
  }

  const header = (
    <>
      <SectionHeader title="Auto playlists" style={styles.firstSection} />
      <View style={styles.cards}>
        {AUTO_PLAYLIST_KINDS.map((kind) => (
          <AutoPlaylistCard key={kind} kind={kind} />
        ))}
      </View>
      <SectionHeader title="Your playlists" />
      <NewPlaylistRow onPress={onCreatePress} />
    </>
  );

  return (
    <ScreenList
      ListHeaderComponent={header}
      ListEmptyComponent={
        <AppText variant="bodySmall" color="contentSecondary" style={styles.hint}>
          Make your first playlist from your purchases and the music on this phone.
        </AppText>
      }
      data={playlists}
      keyExtractor={(playlist) => playlist.id}
      renderItem={({ item }) => <PlaylistListItem playlist={item} />}
    />
  );
}

const styles = StyleSheet.create({
  firstSection: { paddingTop: spacing[8] },
  cards: {
    flexDirection: 'row',
    gap: spacing[10],
    paddingHorizontal: spacing.screenMargin,
    paddingBottom: spacing[4],
  },
  hint: { paddingHorizontal: spacing.screenMargin, paddingTop: spacing[8] },
});
