import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PressableScale } from '@/components/ui/PressableScale';
import type { TileKey } from '@/core/menu/menuLayout';
import { usePlatform } from '@/hooks/usePlatform';
import { motion } from '@/theme/effects';

import { EditableTile } from './EditableTile';
import { TileCard } from './TileCard';
import { TILE_DEFINITIONS } from './tileDefinitions';
import { useMenuEditMode } from './useMenuEditMode';

export interface MenuTileProps {
  tileKey: TileKey;
  subtitle: string;
  accessory?: ReactNode;
  onPress: () => void;
}

export function MenuTile({ tileKey, subtitle, accessory, onPress }: MenuTileProps) {
  const { haptics } = usePlatform();
  const { isEditing, setIsEditing } = useMenuEditMode();

  function startEditing() {
    haptics.trigger('medium');
    setIsEditing(true);
  }

  if (isEditing) return <EditableTile tileKey={tileKey} subtitle={subtitle} />;
  return (
    <PressableScale
      aria-label={`${TILE_DEFINITIONS[tileKey].title}, ${subtitle}`}
      delayLongPress={motion.durationsMs.longPress}
      onPress={onPress}
      onLongPress={startEditing}
      style={styles.tile}
    >
      <TileCard tileKey={tileKey} subtitle={subtitle} accessory={accessory} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
});
