import { Screen } from '@/components/ui/Screen';

import { HomeOverview } from './HomeOverview';
import { useMenuEditMode } from './menu/useMenuEditMode';
import { MenuEditor } from './MenuEditor';

export function HomeScreen() {
  const { isEditing } = useMenuEditMode();
  return <Screen>{isEditing ? <MenuEditor /> : <HomeOverview />}</Screen>;
}
