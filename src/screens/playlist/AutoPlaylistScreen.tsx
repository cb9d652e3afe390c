import { Screen } from '@/components/ui/Screen';
import { TopAppBar } from '@/components/ui/TopAppBar';

export function AutoPlaylistScreen() {
  return (
    <Screen>
      <TopAppBar title="AutoPlaylist" />
    </Screen>
  );
}
