import Plus from 'lucide-react-native/icons/plus';

import { RoundedButton } from '@/components/ui/RoundedButton';
import type { TileKey } from '@/core/menu/menuLayout';
import { useServices } from '@/hooks/useServices';
import { useWindowLayout } from '@/theme/useWindowLayout';

import { TileCard } from './TileCard';
import { TILE_DEFINITIONS } from './tileDefinitions';

export function HiddenTile({ tileKey }: { tileKey: TileKey }) {
  const { menuStore, platform } = useServices();
  const { isNarrow } = useWindowLayout();

  function showTile() {
    platform.haptics.trigger('light');
    menuStore.getState().setTileVisible(tileKey, true);
  }

  const showButton = (
    <RoundedButton
      label="Show"
      aria-label={`Show ${TILE_DEFINITIONS[tileKey].title}`}
      icon={isNarrow ? undefined : Plus}
      variant="tonal"
      size="small"
      onPress={showTile}
    />
  );

  return (
    <TileCard tileKey={tileKey} subtitle="Not shown on Home" accessory={showButton} isHidden />
  );
}
