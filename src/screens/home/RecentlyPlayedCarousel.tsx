import { Carousel } from '@/components/carousel/Carousel';
import { CoverCard } from '@/components/carousel/CoverCard';
import { groupByKey } from '@/core/collections/groupByKey';
import { getAlbumId } from '@/core/library/albums';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAutoPlaylistTracks } from '@/hooks/useAutoPlaylistTracks';

import { COVER_SIZE, MAX_CARD_COUNT } from './carouselLayout';

/** The albums of the Recently Played playlist. */
export function RecentlyPlayedCarousel() {
  const navigation = useAppNavigation();
  const tracksByAlbumId = groupByKey(useAutoPlaylistTracks('recentlyPlayed'), getAlbumId);

  return (
    <Carousel
      title="Recently played"
      onSeeAll={() => navigation.navigate('AutoPlaylist', { kind: 'recentlyPlayed' })}
    >
      {[...tracksByAlbumId].slice(0, MAX_CARD_COUNT).map(([albumId, [track]]) => (
        <CoverCard
          key={albumId}
          coverUri={track.artworkUri}
          coverSize={COVER_SIZE}
          title={track.albumTitle}
          subtitle={track.albumArtistName ?? track.artistName}
          onPress={() => navigation.navigate('Album', { albumId })}
        />
      ))}
    </Carousel>
  );
}
