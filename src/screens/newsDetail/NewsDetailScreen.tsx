import { Screen } from '@/components/ui/Screen';
import { TopAppBar } from '@/components/ui/TopAppBar';

export function NewsDetailScreen() {
  return (
    <Screen>
      <TopAppBar title="NewsDetail" />
    </Screen>
  );
}
