import type { AccessibilityProps } from 'react-native';
import { useStore } from 'zustand';

import { getVisibleKeys, type TileKey } from '@/core/menu/menuLayout';
import { useServices } from '@/hooks/useServices';

import { TILE_DEFINITIONS } from './tileDefinitions';

/** Returns the props with which a screen reader reorders a tile. */
export function useTileMoveActions(tileKey: TileKey): AccessibilityProps {
  const { menuStore, platform } = useServices();
  const { tiles, moveTile } = useStore(menuStore);
  const visibleKeys = getVisibleKeys(tiles);
  const index = visibleKeys.indexOf(tileKey);
  const moves = [
    { name: 'moveUp', label: 'Move up', targetIndex: index - 1 },
    { name: 'moveDown', label: 'Move down', targetIndex: index + 1 },
  ].filter(({ targetIndex }) => targetIndex in visibleKeys);

  function describePosition(tileIndex: number): string {
    return `${TILE_DEFINITIONS[tileKey].title}, ${tileIndex + 1} of ${visibleKeys.length}`;
  }

  return {
    accessible: true,
    'aria-label': describePosition(index),
    accessibilityActions: moves.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction({ nativeEvent }) {
      const move = moves.find(({ name }) => name === nativeEvent.actionName);
      if (!move) return;
      moveTile(tileKey, move.targetIndex);
      platform.announceToScreenReader(describePosition(move.targetIndex));
    },
  };
}
