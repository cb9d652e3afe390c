import { Screen } from '@/components/ui/Screen';
import { TopAppBar } from '@/components/ui/TopAppBar';

export function ArtistNewsScreen() {
  return (
    <Screen>
      <TopAppBar title="ArtistNews" />
    </Screen>
  );
}
