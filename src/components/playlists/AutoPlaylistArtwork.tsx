import { StyleSheet, View } from 'react-native';

import { Artwork } from '@/components/ui/Artwork';
import { ArtworkFrame, type ArtworkFrameProps } from '@/components/ui/ArtworkFrame';
import { Icon } from '@/components/ui/Icon';
import type { Track } from '@/core/library/track';
import type { AutoPlaylistKind } from '@/core/playlists/autoPlaylists';
import { findCoverTracks } from '@/core/playlists/findCoverTracks';
import { radii, sizes, spacing } from '@/theme/dimensions';
import { useTheme } from '@/theme/useTheme';

import { AUTO_PLAYLIST_APPEARANCES } from './autoPlaylistAppearances';

interface AutoPlaylistArtworkProps extends Pick<ArtworkFrameProps, 'shadow'> {
  kind: AutoPlaylistKind;
  tracks: readonly Track[];
}

function TiltedCover({ track }: { track: Track | undefined }) {
  const { colors } = useTheme();
  if (track) return <Artwork uri={track.thumbnailUri} size="fill" shadow="elevationCover" />;
  return <View style={[styles.emptyCover, { backgroundColor: colors.playerContainer }]} />;
}

/** A square as wide as its parent: the playlist's icon and its first two covers. */
export function AutoPlaylistArtwork({ kind, tracks, shadow }: AutoPlaylistArtworkProps) {
  const { icon, color } = AUTO_PLAYLIST_APPEARANCES[kind];
  const { colors } = useTheme();
  const [frontTrack, backTrack] = findCoverTracks(tracks);

  return (
    <ArtworkFrame size="fill" radius="large" shadow={shadow}>
      <View style={[styles.background, { backgroundColor: colors[color] }]}>
        <Icon icon={icon} size={sizes.iconBar} color="playerContentPrimary" />
      </View>
      <View style={[styles.cover, styles.backCover]}>
        <TiltedCover track={backTrack} />
      </View>
      <View style={[styles.cover, styles.frontCover]}>
        <TiltedCover track={frontTrack} />
      </View>
    </ArtworkFrame>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1, padding: spacing[12] },
  cover: { position: 'absolute', width: '60%' },
  backCover: { top: '49%', left: '16%', transform: [{ rotate: '-14deg' }] },
  frontCover: { top: '40%', left: '42%', transform: [{ rotate: '12deg' }] },
  emptyCover: { aspectRatio: 1, borderRadius: radii.small },
});
