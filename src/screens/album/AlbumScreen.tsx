import { Screen } from '@/components/ui/Screen';
import { TopAppBar } from '@/components/ui/TopAppBar';

export function AlbumScreen() {
  return (
    <Screen>
      <TopAppBar title="Album" />
    </Screen>
  );
}
