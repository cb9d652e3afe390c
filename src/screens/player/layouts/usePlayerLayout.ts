import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/dimensions';
import { useWindowLayout } from '@/theme/useWindowLayout';

export function usePlayerLayout() {
  const { width, height, isLandscape, isTablet } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const isPhoneLandscape = isLandscape && !isTablet;

  return {
    isPhoneLandscape,
    hasLyricsColumn: isTablet,
    safeWidth: width - insets.left - insets.right,
    safeHeight: height - insets.top - insets.bottom,
    paddingBottom: insets.bottom + (isPhoneLandscape ? spacing[8] : spacing[16]),
  };
}
