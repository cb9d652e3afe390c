import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import { StyleSheet, View } from 'react-native';

import { FormatBadge } from '@/components/downloads/FormatBadge';
import { ProductDownloadControl } from '@/components/downloads/ProductDownloadControl';
import { CollectionHeader } from '@/components/tracks/CollectionHeader';
import type { ListPlaybackProps } from '@/components/tracks/PlayAllButton';
import { SourceIcon } from '@/components/tracks/SourceIcon';
import { describeThemeSong, SOURCE_LABELS } from '@/components/tracks/trackLabels';
import { AppText } from '@/components/ui/AppText';
import { Artwork } from '@/components/ui/Artwork';
import { getTouchTargetStyle } from '@/components/ui/getTouchTargetStyle';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { formatTrackSummary } from '@/core/format/formatTrackSummary';
import type { Album } from '@/core/library/albums';
import { getStoreArtistId } from '@/core/library/artists';
import { hasLocalFile } from '@/core/library/track';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { sizes, spacing } from '@/theme/dimensions';

import { AlbumDownloadBanner } from './AlbumDownloadBanner';

const ARTIST_LINK_HEIGHT = 20;

interface AlbumHeaderProps extends ListPlaybackProps {
  album: Album;
}

function ArtistLink({ album: { artistName, primaryTrack } }: { album: Album }) {
  const navigation = useAppNavigation();
  const artistId = getStoreArtistId(primaryTrack, artistName);
  return (
    <PressableScale
      role="link"
      onPress={() => navigation.navigate('Artist', { artistName, artistId })}
      style={[styles.line, getTouchTargetStyle({ height: ARTIST_LINK_HEIGHT })]}
    >
      <AppText variant="titleSmall" numberOfLines={2} style={styles.text}>
        {artistName}
      </AppText>
      <Icon icon={ChevronRight} size={sizes.iconInline} />
    </PressableScale>
  );
}

function AlbumSummary({ album: { primaryTrack, tracks } }: { album: Album }) {
  return (
    <View style={styles.summary}>
      <SourceIcon source={primaryTrack.source} />
      <AppText variant="bodySmall" color="contentSecondary">
        {SOURCE_LABELS[primaryTrack.source]} ·
      </AppText>
      <AppText variant="bodySmall" color="contentSecondary">
        {formatTrackSummary(tracks)}
      </AppText>
    </View>
  );
}

export function AlbumHeader({ album, ...playbackProps }: AlbumHeaderProps) {
  const track = album.primaryTrack;
  const isLocked = track.availability === 'locked';
  const themeSongText = describeThemeSong(track);

  return (
    <>
      <CollectionHeader
        {...playbackProps}
        title={album.title}
        artwork={
          <Artwork uri={track.artworkUri} size="fill" radius="large" shadow="elevationCover" />
        }
        extraAction={
          track.source === 'store' &&
          !isLocked && (
            <ProductDownloadControl productId={track.productId} size={sizes.touchTarget} />
          )
        }
      >
        <ArtistLink album={album} />
        <AlbumSummary album={album} />
        {track.source === 'store' && (
          <View style={[styles.line, styles.badge]}>
            <FormatBadge format={track.format} variant={hasLocalFile(track) ? 'full' : 'short'} />
          </View>
        )}
      </CollectionHeader>
      {themeSongText ? (
        <View style={[styles.line, styles.themeSong]}>
          <Icon icon={Clapperboard} size={sizes.iconSmall} color="accentContent" />
          <AppText variant="labelLarge" style={styles.text}>
            {themeSongText}
          </AppText>
        </View>
      ) : null}
      {track.source === 'store' && <AlbumDownloadBanner track={track} />}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing[6] },
  text: { flexShrink: 1 },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing[4],
    // The artist link's touch target extends under this line.
    pointerEvents: 'none',
  },
  badge: { marginTop: spacing[6] },
  themeSong: { paddingHorizontal: spacing.screenMargin, paddingVertical: spacing[6] },
});
