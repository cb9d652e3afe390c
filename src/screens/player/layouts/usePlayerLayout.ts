import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/dimensions';
import { useWindowLayout } from '@/theme/useWindowLayout';

/** A lower window cannot stack the cover and the controls. Large phones are as wide as a tablet. */
const STACKED_MIN_HEIGHT = 520;

export function usePlayerLayout() {
  const { width, height, isLandscape, isTablet } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const isPhoneLandscape = isLandscape && height < STACKED_MIN_HEIGHT;

  return {
    isPhoneLandscape,
    hasLyricsColumn: isTablet && !isPhoneLandscape,
    safeWidth: width - insets.left - insets.right,
    safeHeight: height - insets.top - insets.bottom,
    paddingBottom: insets.bottom + (isPhoneLandscape ? spacing[8] : spacing[16]),
  };
}
