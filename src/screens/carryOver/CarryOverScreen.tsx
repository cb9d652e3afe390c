import { Screen } from '@/components/ui/Screen';
import { TopAppBar } from '@/components/ui/TopAppBar';

export function CarryOverScreen() {
  return (
    <Screen>
      <TopAppBar title="CarryOver" />
    </Screen>
  );
}
