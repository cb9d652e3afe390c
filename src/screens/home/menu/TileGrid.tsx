import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TileKey } from '@/core/menu/menuLayout';
import { spacing } from '@/theme/dimensions';

import { useTileColumnCount } from './useTileColumnCount';

export const TILE_GAP = spacing[10];

interface TileGridProps {
  tileKeys: TileKey[];
  renderTile: (tileKey: TileKey) => ReactNode;
  /** Widens the tiles of an incomplete last row to span it. */
  fillsLastRow?: boolean;
}

export function TileGrid({ tileKeys, renderTile, fillsLastRow = false }: TileGridProps) {
  const columnCount = useTileColumnCount();
  const rows = Array.from({ length: Math.ceil(tileKeys.length / columnCount) }, (_, rowIndex) =>
    tileKeys.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );

  return (
    <View style={styles.grid}>
      {rows.map((rowKeys, rowIndex) => {
        const cellCount = fillsLastRow ? rowKeys.length : columnCount;
        return (
          <View key={rowIndex} style={styles.row}>
            {rowKeys.map((tileKey) => (
              <View key={tileKey} style={[styles.cell, { width: `${100 / cellCount}%` }]}>
                {renderTile(tileKey)}
              </View>
            ))}
          </View>
        );
      })}
    </View>
  );
}

// Each cell pads half of the gap, which the grid's margins offset.
const styles = StyleSheet.create({
  grid: { marginHorizontal: spacing.screenMargin - TILE_GAP / 2, marginVertical: -TILE_GAP / 2 },
  row: { flexDirection: 'row' },
  cell: { padding: TILE_GAP / 2 },
});
