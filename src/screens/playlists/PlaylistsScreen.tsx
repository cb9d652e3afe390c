import { Screen } from '@/components/ui/Screen';
import { TopAppBar } from '@/components/ui/TopAppBar';

export function PlaylistsScreen() {
  return (
    <Screen>
      <TopAppBar title="Playlists" />
    </Screen>
  );
}
