import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Artwork } from '@/components/ui/Artwork';
import { formatCount } from '@/core/format/formatCount';
import { findCoverTrack, type LibraryArtist } from '@/core/library/artists';
import type { Track } from '@/core/library/track';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePurchasedArtist } from '@/hooks/usePurchasedArtist';
import { sizes, spacing } from '@/theme/dimensions';

import { NavigationListItem } from './NavigationListItem';
import { SourceIcon } from './SourceIcon';
import { AVAILABILITY_LABELS, SOURCE_LABELS } from './trackLabels';

interface ArtistListItemProps {
  artist: LibraryArtist;
  highlight?: string;
  onOpen?: () => void;
}

/** An artist without songs is known only from purchases. */
function getSources(songs: Track[]): Track['source'][] {
  if (songs.every((song) => song.source === 'store')) return ['store'];
  return songs.every((song) => song.source === 'device') ? ['device'] : ['store', 'device'];
}

export const ArtistListItem = memo(function ArtistListItem({
  artist,
  highlight,
  onOpen,
}: ArtistListItemProps) {
  const navigation = useAppNavigation();
  const { name, storeArtistId, albums, songs } = artist;
  const imageUri =
    usePurchasedArtist(storeArtistId)?.imageThumbnailUrl ?? findCoverTrack(albums)?.thumbnailUri;
  const sources = getSources(songs);
  const subtitle =
    songs.length > 0 ? formatCount(songs.length, 'song') : AVAILABILITY_LABELS.notDownloaded;

  function openArtist() {
    onOpen?.();
    navigation.navigate('Artist', { artistName: name, artistId: storeArtistId });
  }

  return (
    <NavigationListItem
      aria-label={[name, subtitle, ...sources.map((source) => SOURCE_LABELS[source])].join(', ')}
      artwork={<Artwork uri={imageUri} size={sizes.trackCover} radius="full" />}
      title={name}
      highlight={highlight}
      onPress={openArtist}
    >
      <View style={styles.subtitle}>
        {sources.map((source) => (
          <SourceIcon key={source} source={source} />
        ))}
        <AppText variant="bodySmall" color="contentSecondary">
          {subtitle}
        </AppText>
      </View>
    </NavigationListItem>
  );
});

const styles = StyleSheet.create({
  subtitle: { flexDirection: 'row', alignItems: 'center', gap: spacing[6] },
});
