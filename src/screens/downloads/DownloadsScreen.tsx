import { Screen } from '@/components/ui/Screen';
import { TopAppBar } from '@/components/ui/TopAppBar';

export function DownloadsScreen() {
  return (
    <Screen>
      <TopAppBar title="Downloads" />
    </Screen>
  );
}
