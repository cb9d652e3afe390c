import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { ArtworkMosaic } from '@/components/ui/ArtworkMosaic';
import { PressableRow } from '@/components/ui/PressableRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { Playlist } from '@/core/playlists/playlist';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePlaylistArtworkUris } from '@/hooks/usePlaylistArtworkUris';
import { useServices } from '@/hooks/useServices';
import { selectSortedPlaylists } from '@/stores/playlistStore';
import { radii, sizes, spacing } from '@/theme/dimensions';
import { layoutStyles } from '@/theme/layoutStyles';
import { BAR_MAX_FONT_SCALE } from '@/theme/typography';

const COVER_SIZE = 32;
/** The sidebar is not virtualized. */
const MAX_PLAYLIST_COUNT = 12;

const SidebarPlaylist = memo(function SidebarPlaylist({ playlist }: { playlist: Playlist }) {
  const { navigate } = useAppNavigation();
  const artworkUris = usePlaylistArtworkUris(playlist);

  return (
    <PressableRow
      role="link"
      minHeight={sizes.touchTarget}
      horizontalPadding={spacing[14]}
      style={styles.row}
      onPress={() => navigate('Playlist', { playlistId: playlist.id }, { pop: true })}
    >
      <ArtworkMosaic uris={artworkUris} size={COVER_SIZE} radius="extraSmall" />
      <AppText
        variant="labelLarge"
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={layoutStyles.fill}
      >
        {playlist.name}
      </AppText>
    </PressableRow>
  );
});

export function SidebarPlaylists() {
  const { navigate } = useAppNavigation();
  const playlists = useStore(useServices().playlistStore, selectSortedPlaylists);
  if (playlists.length === 0) return null;

  const seeAllAction = {
    label: 'See all',
    onPress: () => navigate('Playlists', undefined, { pop: true }),
  };
  return (
    <View>
      <SectionHeader
        variant="overline"
        title="Playlists"
        action={playlists.length > MAX_PLAYLIST_COUNT ? seeAllAction : undefined}
        style={styles.header}
      />
      {playlists.slice(0, MAX_PLAYLIST_COUNT).map((playlist) => (
        <SidebarPlaylist key={playlist.id} playlist={playlist} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing[14], paddingTop: spacing[24], paddingBottom: spacing[8] },
  row: { borderRadius: radii.large },
});
