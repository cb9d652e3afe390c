import { useIsFocused } from '@react-navigation/native';
import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { NewsItem } from '@/api/types';
import { SavedListBanner } from '@/components/account/SavedListBanner';
import { NewsListItem } from '@/components/news/NewsListItem';
import { ScreenList } from '@/components/ui/ScreenList';
import { ScrollableContent } from '@/components/ui/ScrollableContent';
import { useNewsFeed } from '@/hooks/useNewsFeed';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useServices } from '@/hooks/useServices';

import { EmptyFeed } from './EmptyFeed';
import { FeaturedNewsCard } from './FeaturedNewsCard';
import { FollowedArtists } from './FollowedArtists';
import { NextPageFooter } from './NextPageFooter';

/** Items that arrive while another screen or app covers the feed stay unread. */
function useMarkSeenWhileVisible(items: NewsItem[]): void {
  const { environmentStore, newsStore } = useServices();
  const isFocused = useIsFocused();
  const isForeground = useStore(environmentStore, (state) => state.isForeground);

  useEffect(() => {
    if (isFocused && isForeground) newsStore.getState().markFeedSeen();
  }, [newsStore, items, isFocused, isForeground]);
}

function renderItem({ item, index }: ListRenderItemInfo<NewsItem>) {
  return index === 0 ? <FeaturedNewsCard item={item} /> : <NewsListItem item={item} />;
}

export function NewsFeed({ onRefresh }: { onRefresh: () => Promise<unknown> }) {
  const { newsService, newsStore } = useServices();
  const items = useNewsFeed();
  const refreshControl = usePullToRefresh(onRefresh);
  useMarkSeenWhileVisible(items);

  function handleEndReached() {
    if (newsStore.getState().nextPageStatus === 'idle') void newsService.loadNextPage();
  }

  const header = (
    <>
      <SavedListBanner store={newsStore} />
      <FollowedArtists items={items} />
    </>
  );

  if (items.length === 0) {
    return (
      <ScrollableContent refreshControl={refreshControl}>
        {header}
        <EmptyFeed />
      </ScrollableContent>
    );
  }
  return (
    <ScreenList
      data={items}
      keyExtractor={(item) => item.id}
      getItemType={(_item, index) => (index === 0 ? 'card' : 'row')}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListFooterComponent={NextPageFooter}
      onEndReached={handleEndReached}
      refreshControl={refreshControl}
    />
  );
}
