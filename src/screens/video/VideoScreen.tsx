import { Screen } from '@/components/ui/Screen';
import { TopAppBar } from '@/components/ui/TopAppBar';

export function VideoScreen() {
  return (
    <Screen>
      <TopAppBar title="Video" />
    </Screen>
  );
}
