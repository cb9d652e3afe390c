import { Screen } from '@/components/ui/Screen';
import { TopAppBar } from '@/components/ui/TopAppBar';

export function SettingsScreen() {
  return (
    <Screen>
      <TopAppBar title="Settings" />
    </Screen>
  );
}
