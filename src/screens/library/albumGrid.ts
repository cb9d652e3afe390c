import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme/dimensions';

const MIN_COLUMN_COUNT = 2;
const MIN_COVER_SIZE = 160;
const COLUMN_GAP = spacing[12];

/** Each cell pads half of the gap, and the grid pads the rest of the screen margin. */
export const GRID_PADDING = spacing.screenMargin - COLUMN_GAP / 2;

export function getColumnCount(containerWidth: number): number {
  const gridWidth = Math.min(containerWidth, sizes.contentMaxWidth) - 2 * GRID_PADDING;
  return Math.max(MIN_COLUMN_COUNT, Math.floor(gridWidth / (MIN_COVER_SIZE + COLUMN_GAP)));
}

export const gridStyles = StyleSheet.create({
  grid: { paddingHorizontal: GRID_PADDING },
  fullWidth: { marginHorizontal: -GRID_PADDING },
  cell: {
    gap: spacing[8],
    paddingHorizontal: COLUMN_GAP / 2,
    paddingTop: spacing[10],
    paddingBottom: spacing[8],
  },
});
