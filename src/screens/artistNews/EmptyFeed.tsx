import Newspaper from 'lucide-react-native/icons/newspaper';
import { useStore } from 'zustand';

import { SkeletonList } from '@/components/ui/SkeletonList';
import { StatusView } from '@/components/ui/StatusView';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useServices } from '@/hooks/useServices';
import { selectFollowsAnyArtist } from '@/stores/artistsStore';

const NO_FOLLOWS_TEXTS = {
  title: 'Follow artists to see their releases',
  message: 'New singles, albums and tour dates show up here, newest first.',
};
const NO_NEWS_TEXTS = {
  title: 'No news yet',
  message: 'When the artists you follow announce something, it shows up here.',
};

export function EmptyFeed() {
  const { artistsStore, newsStore } = useServices();
  const navigation = useAppNavigation();
  const followsAnyArtist = useStore(artistsStore, selectFollowsAnyArtist);
  const isFollowPending = useStore(artistsStore, (state) => state.pendingChanges.size > 0);
  const isRefreshing = useStore(newsStore, (state) => state.isRefreshing);

  if (followsAnyArtist && (isFollowPending || isRefreshing))
    return <SkeletonList variant="product" />;
  return (
    <StatusView
      icon={Newspaper}
      {...(followsAnyArtist ? NO_NEWS_TEXTS : NO_FOLLOWS_TEXTS)}
      action={{ label: 'Browse artists', onPress: () => navigation.navigate('BrowseArtists') }}
    />
  );
}
