import Newspaper from 'lucide-react-native/icons/newspaper';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';

import type { NewsItem } from '@/api/types';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScrollableContent } from '@/components/ui/ScrollableContent';
import { StatusView } from '@/components/ui/StatusView';
import { TopAppBar } from '@/components/ui/TopAppBar';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigation/routes';

import { NewsArticle } from './NewsArticle';

function ShareButton({ item: { title, artistName, linkUrl } }: { item: NewsItem }) {
  const { linkService } = useServices();
  return (
    <IconButton
      icon={Share2}
      label="Share"
      onPress={() => linkService.shareLink(`${title} / ${artistName}`, linkUrl)}
    />
  );
}

export function NewsDetailScreen({ route }: ScreenProps<'NewsDetail'>) {
  const { newsStore } = useServices();
  // A snapshot, because unfollowing the artist from this screen removes the item from the feed.
  const [feedItems] = useState(newsStore.getState().items);
  const item = feedItems.find(({ id }) => id === route.params.newsId);

  return (
    <Screen>
      <TopAppBar
        title={item?.artistName ?? 'Artist News'}
        actions={item && <ShareButton item={item} />}
      />
      <ScrollableContent>
        {item ? (
          <NewsArticle item={item} feedItems={feedItems} />
        ) : (
          <StatusView icon={Newspaper} title="This news is no longer available" />
        )}
      </ScrollableContent>
    </Screen>
  );
}
