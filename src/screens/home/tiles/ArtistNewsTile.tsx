import { useStore } from 'zustand';

import { getArtistThumbnailUri } from '@/components/artists/getArtistThumbnailUri';
import { describeNews } from '@/core/menu/tileSubtitles';
import { getArtistsOfItems, getUnreadItems } from '@/core/news/recentNews';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCurrentHour } from '@/hooks/useCurrentHour';
import { useFollowedArtists } from '@/hooks/useFollowedArtists';
import { useNewsFeed } from '@/hooks/useNewsFeed';
import { useServices } from '@/hooks/useServices';
import { selectFollowsAnyArtist } from '@/stores/artistsStore';

import { CoverStack } from './CoverStack';
import { MemberTile } from './MemberTile';

export function ArtistNewsTile() {
  const { artistsStore, newsStore } = useServices();
  const navigation = useAppNavigation();
  const items = useNewsFeed();
  const seenItemIds = useStore(newsStore, (state) => state.seenItemIds);
  const hasNextPage = useStore(newsStore, (state) => state.nextCursor !== null);
  const followsAnyArtist = useStore(artistsStore, selectFollowsAnyArtist);
  const followedArtists = useFollowedArtists();

  const unreadItems = getUnreadItems(items, seenItemIds, useCurrentHour());
  const unreadCount = unreadItems.length;
  const mayHaveMore = hasNextPage && unreadItems.at(-1) === items.at(-1);
  const artists =
    unreadCount > 0 ? getArtistsOfItems(unreadItems, followedArtists) : followedArtists;

  return (
    <MemberTile
      tileKey="artistNews"
      store={newsStore}
      subtitle={describeNews({ unreadCount, mayHaveMore, followsAnyArtist })}
      guestSubtitle="Sign in to follow artists"
      accessory={<CoverStack uris={artists.map(getArtistThumbnailUri)} radius="full" />}
      onPress={() => navigation.navigate('ArtistNews')}
    />
  );
}
