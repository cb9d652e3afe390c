import { Screen } from '@/components/ui/Screen';
import { TopAppBar } from '@/components/ui/TopAppBar';

export function BrowseArtistsScreen() {
  return (
    <Screen>
      <TopAppBar title="BrowseArtists" />
    </Screen>
  );
}
