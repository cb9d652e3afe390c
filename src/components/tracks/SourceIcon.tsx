import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Smartphone from 'lucide-react-native/icons/smartphone';

import { Icon } from '@/components/ui/Icon';
import type { Track } from '@/core/library/track';
import { sizes } from '@/theme/dimensions';

const ICON_PROPS_BY_SOURCE = {
  store: { icon: ShoppingBag, color: 'accentContent' },
  device: { icon: Smartphone, color: 'contentSecondary' },
} as const;

export function SourceIcon({ source }: { source: Track['source'] }) {
  return <Icon size={sizes.iconInline} {...ICON_PROPS_BY_SOURCE[source]} />;
}
