import { useContext, useMemo } from 'react';
import type { ViewStyle } from 'react-native';

import { spacing } from '@/theme/dimensions';
import { layoutStyles } from '@/theme/layoutStyles';

import { BottomBarsInsetContext } from './BottomBarsInsetContext';

/** The `contentContainerStyle` of a vertical list: centered, and clear of the bottom bars. */
export function useListContentStyle(): ViewStyle {
  const bottomBarsInset = useContext(BottomBarsInsetContext);
  return useMemo(
    () => ({
      ...layoutStyles.contentColumn,
      flexGrow: 1,
      paddingBottom: bottomBarsInset + spacing[16],
    }),
    [bottomBarsInset],
  );
}
