import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HighlightedText } from '@/components/tracks/HighlightedText';
import { AppText } from '@/components/ui/AppText';
import { ArtworkMosaic } from '@/components/ui/ArtworkMosaic';
import { PressableRow } from '@/components/ui/PressableRow';
import type { Playlist } from '@/core/playlists/playlist';
import { usePlaylistContents } from '@/hooks/usePlaylistContents';
import { sizes, spacing } from '@/theme/dimensions';

interface PlaylistRowProps {
  playlist: Playlist;
  /** A search query, whose words are shown in the accent color. */
  highlight?: string;
  onPress: () => void;
  /** Follows the texts. */
  children?: ReactNode;
}

export function PlaylistRow({ playlist, highlight, onPress, children }: PlaylistRowProps) {
  const { summaryText, thumbnailUris } = usePlaylistContents(playlist.entries);

  return (
    <PressableRow
      aria-label={`Playlist: ${playlist.name}, ${summaryText}`}
      minHeight={sizes.productRow}
      onPress={onPress}
    >
      <ArtworkMosaic uris={thumbnailUris} size={sizes.productCover} radius="medium" />
      <View style={styles.texts}>
        <HighlightedText text={playlist.name} highlight={highlight} variant="titleSmall" />
        <AppText variant="bodySmall" color="contentSecondary" numberOfLines={1}>
          {summaryText}
        </AppText>
      </View>
      {children}
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: spacing[2] },
});
