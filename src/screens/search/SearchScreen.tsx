import { Screen } from '@/components/ui/Screen';
import { TopAppBar } from '@/components/ui/TopAppBar';

export function SearchScreen() {
  return (
    <Screen>
      <TopAppBar title="Search" />
    </Screen>
  );
}
