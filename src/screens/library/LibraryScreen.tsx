import { Screen } from '@/components/ui/Screen';
import { TopAppBar } from '@/components/ui/TopAppBar';

export function LibraryScreen() {
  return (
    <Screen>
      <TopAppBar title="Library" />
    </Screen>
  );
}
