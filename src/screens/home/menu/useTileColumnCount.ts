import { useWindowLayout } from '@/theme/useWindowLayout';

export function useTileColumnCount(): number {
  const { isTablet, hasLargeText } = useWindowLayout();
  const columnCount = isTablet ? 3 : 2;
  return hasLargeText ? columnCount - 1 : columnCount;
}
