import { useWindowLayout } from '@/theme/useWindowLayout';

/** Above this text scale, a tile's title needs a wider column. */
const LARGE_FONT_SCALE = 1.3;

export function useTileColumnCount(): number {
  const { isTablet, fontScale } = useWindowLayout();
  const columnCount = isTablet ? 3 : 2;
  return fontScale > LARGE_FONT_SCALE ? columnCount - 1 : columnCount;
}
