import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import Library from 'lucide-react-native/icons/library';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';

import type { TabParamList } from './routes';

export const TABS: { name: keyof TabParamList; icon: LucideIcon }[] = [
  { name: 'Home', icon: House },
  { name: 'Search', icon: Search },
  { name: 'Library', icon: Library },
  { name: 'Settings', icon: Settings },
];

export function findTab(routeName: string | undefined) {
  return TABS.find((tab) => tab.name === routeName);
}
