import { Screen } from '@/components/ui/Screen';
import { TopAppBar } from '@/components/ui/TopAppBar';

export function PurchasesScreen() {
  return (
    <Screen>
      <TopAppBar title="Purchases" />
    </Screen>
  );
}
