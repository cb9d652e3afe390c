import { Screen } from '@/components/ui/Screen';
import { TopAppBar } from '@/components/ui/TopAppBar';

export function LicencesScreen() {
  return (
    <Screen>
      <TopAppBar title="Licences" />
    </Screen>
  );
}
