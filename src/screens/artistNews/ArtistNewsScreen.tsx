import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useStore } from 'zustand';

import { MemberContent } from '@/components/account/MemberContent';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TopAppBar } from '@/components/ui/TopAppBar';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigation/routes';
import { selectFollowsAnyArtist } from '@/stores/artistsStore';

import { NewsFeed } from './NewsFeed';
import { NewsSkeleton } from './NewsSkeleton';

export function ArtistNewsScreen({ navigation }: ScreenProps<'ArtistNews'>) {
  const { artistsService, artistsStore, newsService, newsStore } = useServices();
  const followsAnyArtist = useStore(artistsStore, selectFollowsAnyArtist);

  function refreshFeed() {
    return Promise.all([newsService.refresh(), artistsService.refresh()]);
  }

  const browseButton = (
    <IconButton
      icon={UserRoundPlus}
      label="Browse artists"
      onPress={() => navigation.navigate('BrowseArtists')}
    />
  );

  return (
    <Screen>
      <TopAppBar title="Artist News" actions={followsAnyArtist && browseButton} />
      <MemberContent
        signInHeadline="Sign in to follow your artists"
        store={newsStore}
        skeleton={<NewsSkeleton />}
        onRetry={refreshFeed}
      >
        <NewsFeed onRefresh={refreshFeed} />
      </MemberContent>
    </Screen>
  );
}
