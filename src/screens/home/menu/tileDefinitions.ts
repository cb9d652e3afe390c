import type { LucideIcon } from 'lucide-react-native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Library from 'lucide-react-native/icons/library';
import ListMusic from 'lucide-react-native/icons/list-music';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Settings from 'lucide-react-native/icons/settings';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';

import type { TileKey } from '@/core/menu/menuLayout';

export const TILE_DEFINITIONS: Record<TileKey, { title: string; icon: LucideIcon }> = {
  purchases: { title: 'Purchases', icon: ShoppingBag },
  library: { title: 'Library', icon: Library },
  playlists: { title: 'Playlists', icon: ListMusic },
  artistNews: { title: 'Artist News', icon: Newspaper },
  carryOver: { title: 'Carry-over', icon: ArrowRightLeft },
  settings: { title: 'Settings', icon: Settings },
};
