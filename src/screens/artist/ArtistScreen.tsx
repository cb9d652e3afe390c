import { Screen } from '@/components/ui/Screen';
import { TopAppBar } from '@/components/ui/TopAppBar';

export function ArtistScreen() {
  return (
    <Screen>
      <TopAppBar title="Artist" />
    </Screen>
  );
}
