import ExternalLink from 'lucide-react-native/icons/external-link';
import Music from 'lucide-react-native/icons/music';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { LatestReleases } from '@/components/artists/LatestReleases';
import { AlbumListItem } from '@/components/tracks/AlbumListItem';
import { TrackListItem } from '@/components/tracks/TrackListItem';
import { TrackMenu } from '@/components/tracks/TrackMenu';
import { useListPlayback } from '@/components/tracks/useListPlayback';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { StatusView } from '@/components/ui/StatusView';
import { formatCount } from '@/core/format/formatCount';
import type { Album } from '@/core/library/albums';
import { findArtist, findCoverTrack } from '@/core/library/artists';
import type { Track } from '@/core/library/track';
import { useArtistDetail } from '@/hooks/useArtistDetail';
import { usePurchasedArtist } from '@/hooks/usePurchasedArtist';
import { useServices } from '@/hooks/useServices';
import { useTrackSources } from '@/hooks/useTrackSources';
import type { ScreenProps } from '@/navigation/routes';
import { layoutStyles } from '@/theme/layoutStyles';
import { useWindowLayout } from '@/theme/useWindowLayout';

import { ArtistButtons } from './ArtistButtons';
import { ArtistHero } from './ArtistHero';
import { ArtistLayout } from './ArtistLayout';

const MAX_HERO_HEIGHT = 340;
const MIN_HERO_HEIGHT = 220;
const NO_ITEMS: never[] = [];

function NoSongs({ storeUrl }: { storeUrl: string | undefined }) {
  const { libraryStore, linkService } = useServices();
  const isLoaded = useStore(libraryStore, (state) => state.isLoaded);

  if (!isLoaded) return <SkeletonList />;
  return (
    <StatusView
      icon={Music}
      title="No songs yet"
      message="This artist's music appears here once it is in your library."
      action={
        storeUrl
          ? {
              label: 'View in store',
              icon: ExternalLink,
              onPress: () => linkService.openUrl(storeUrl),
            }
          : undefined
      }
    />
  );
}

function getItemType(item: Track | Album) {
  return 'tracks' in item ? 'album' : 'song';
}

function formatSummary(albumCount: number, songCount: number): string {
  if (albumCount === 0) return 'Not in your library yet';
  return `${formatCount(albumCount, 'release')} · ${formatCount(songCount, 'song')} in your library`;
}

export function ArtistScreen({ route: { params } }: ScreenProps<'Artist'>) {
  const { linkService } = useServices();
  const { height: windowHeight } = useWindowLayout();
  const heroHeight = Math.max(MIN_HERO_HEIGHT, Math.min(MAX_HERO_HEIGHT, windowHeight / 2));

  const artist = findArtist(useTrackSources(), params.artistName);
  const { name = params.artistName, songs = NO_ITEMS, albums = NO_ITEMS } = artist ?? {};
  const artistId = params.artistId ?? artist?.storeArtistId;
  const purchasedArtist = usePurchasedArtist(artistId);
  const storeArtist = useArtistDetail(artistId) ?? purchasedArtist;

  const items = useMemo(() => [...songs, ...albums], [songs, albums]);
  const { canPlay, playAll, playFromTrack } = useListPlayback(songs, {
    kind: 'artist',
    title: name,
  });
  const [menuTrack, setMenuTrack] = useState<Track>();

  const header = (
    <>
      <ArtistHero
        name={name}
        summary={formatSummary(albums.length, songs.length)}
        height={heroHeight}
        imageUri={storeArtist?.imageUrl}
        coverUri={findCoverTrack(albums)?.artworkUri ?? storeArtist?.latestCoverUrl}
      />
      <View style={layoutStyles.contentColumn}>
        <ArtistButtons artistId={artistId} canPlay={canPlay} onPlay={playAll} />
        {artistId ? <LatestReleases artistId={artistId} /> : null}
      </View>
    </>
  );

  function renderItem({ item }: { item: Track | Album }) {
    return (
      <View style={layoutStyles.contentColumn}>
        {item === songs[0] && <SectionHeader title="Songs" />}
        {item === albums[0] && <SectionHeader title="Albums" />}
        {'tracks' in item ? (
          <AlbumListItem album={item} />
        ) : (
          <TrackListItem track={item} onPress={playFromTrack} onMenuPress={setMenuTrack} />
        )}
      </View>
    );
  }

  return (
    <>
      <ArtistLayout
        key={name}
        name={name}
        heroHeight={heroHeight}
        onShare={storeArtist && (() => linkService.shareLink(name, storeArtist.storeUrl))}
        ListHeaderComponent={header}
        ListEmptyComponent={<NoSongs storeUrl={storeArtist?.storeUrl} />}
        data={items}
        getItemType={getItemType}
        keyExtractor={(item) => `${getItemType(item)}:${item.id}`}
        renderItem={renderItem}
      />
      {menuTrack && (
        <TrackMenu track={menuTrack} omittedLink="artist" onClose={() => setMenuTrack(undefined)} />
      )}
    </>
  );
}
