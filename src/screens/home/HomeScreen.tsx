import { Screen } from '@/components/ui/Screen';
import { TopAppBar } from '@/components/ui/TopAppBar';

export function HomeScreen() {
  return (
    <Screen>
      <TopAppBar title="Home" />
    </Screen>
  );
}
