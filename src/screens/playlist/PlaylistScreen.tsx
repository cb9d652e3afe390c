import { Screen } from '@/components/ui/Screen';
import { TopAppBar } from '@/components/ui/TopAppBar';

export function PlaylistScreen() {
  return (
    <Screen>
      <TopAppBar title="Playlist" />
    </Screen>
  );
}
