import type { ReactNode } from 'react';
import { View } from 'react-native';
import type Animated from 'react-native-reanimated';
import { useReducedMotion, type AnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridDragEndParams } from 'react-native-sortables';

import type { TileKey } from '@/core/menu/menuLayout';
import { usePlatform } from '@/hooks/usePlatform';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { motion } from '@/theme/effects';

import { TILE_GAP } from './TileGrid';
import { HandleTouchContext, useDragActivation } from './useDragActivation';
import { useTileColumnCount } from './useTileColumnCount';

interface SortableTileGridProps {
  tileKeys: TileKey[];
  renderTile: (tileKey: TileKey) => ReactNode;
  onMove: (tileKey: TileKey, targetIndex: number) => void;
  /** Scrolls when a tile is dragged to its edge. */
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
}

export function SortableTileGrid({
  tileKeys,
  renderTile,
  onMove,
  scrollViewRef,
}: SortableTileGridProps) {
  const styles = useStyles();
  const { haptics } = usePlatform();
  const columnCount = useTileColumnCount();
  const isMotionReduced = useReducedMotion();
  const { delayMs, failOffset, setIsHandleTouched } = useDragActivation();

  function handleDragEnd({ data, toIndex }: SortableGridDragEndParams<TileKey>) {
    haptics.trigger('medium');
    const tileKey = data[toIndex];
    if (tileKey) onMove(tileKey, toIndex);
  }

  return (
    <HandleTouchContext value={setIsHandleTouched}>
      <View style={styles.grid}>
        <Sortable.Grid
          data={tileKeys}
          renderItem={({ item }) => renderTile(item)}
          columns={columnCount}
          columnGap={TILE_GAP}
          rowGap={TILE_GAP}
          scrollableRef={scrollViewRef}
          dragActivationDelay={delayMs}
          dragActivationFailOffset={failOffset}
          activationAnimationDuration={motion.durationsMs.reorder}
          dropAnimationDuration={motion.durationsMs.reorder}
          activeItemScale={isMotionReduced ? 1 : motion.scales.dragged}
          activeItemShadowOpacity={0}
          inactiveItemOpacity={1}
          enableActiveItemSnap={false}
          showDropIndicator
          dropIndicatorStyle={styles.dropIndicator}
          onDragStart={() => haptics.trigger('medium')}
          onDragEnd={handleDragEnd}
        />
      </View>
    </HandleTouchContext>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  // The zIndex keeps a dragged tile above the hidden tiles.
  grid: { zIndex: 1, paddingHorizontal: spacing.screenMargin },
  dropIndicator: {
    borderWidth: sizes.border,
    borderColor: colors.accentSolid,
    borderRadius: radii.extraLarge,
    backgroundColor: colors.accentContainer,
  },
}));
