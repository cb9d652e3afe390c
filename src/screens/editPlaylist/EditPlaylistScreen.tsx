import { Screen } from '@/components/ui/Screen';
import { TopAppBar } from '@/components/ui/TopAppBar';

export function EditPlaylistScreen() {
  return (
    <Screen>
      <TopAppBar title="EditPlaylist" />
    </Screen>
  );
}
