import { StyleSheet, View } from 'react-native';

import { AUTO_PLAYLIST_APPEARANCES } from '@/components/playlists/autoPlaylistAppearances';
import { AutoPlaylistArtwork } from '@/components/playlists/AutoPlaylistArtwork';
import { AppText } from '@/components/ui/AppText';
import { PressableScale } from '@/components/ui/PressableScale';
import { formatCount } from '@/core/format/formatCount';
import type { AutoPlaylistKind } from '@/core/playlists/autoPlaylists';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAutoPlaylistTracks } from '@/hooks/useAutoPlaylistTracks';
import { spacing } from '@/theme/dimensions';
import { BAR_MAX_FONT_SCALE } from '@/theme/typography';

export function AutoPlaylistCard({ kind }: { kind: AutoPlaylistKind }) {
  const navigation = useAppNavigation();
  const tracks = useAutoPlaylistTracks(kind);
  const { title } = AUTO_PLAYLIST_APPEARANCES[kind];
  const songCount = formatCount(tracks.length, 'song');

  return (
    <PressableScale
      aria-label={`${title}, ${songCount}`}
      style={styles.card}
      onPress={() => navigation.navigate('AutoPlaylist', { kind })}
    >
      <AutoPlaylistArtwork kind={kind} tracks={tracks} />
      <View>
        <AppText variant="labelLarge" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {title}
        </AppText>
        <AppText
          variant="labelMedium"
          color="contentSecondary"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {songCount}
        </AppText>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: spacing[8] },
});
