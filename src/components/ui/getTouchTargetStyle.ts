import type { ViewStyle } from 'react-native';

import { sizes } from '@/theme/dimensions';

function getTouchInset(visibleSize: number = sizes.touchTarget): number {
  return Math.max(0, (sizes.touchTarget - visibleSize) / 2);
}

/**
 * Enlarges a control to the minimum touch target without changing the space that it occupies.
 * Unlike `hitSlop`, padding also enlarges the bounds reported to accessibility services.
 */
export function getTouchTargetStyle(visibleSize: { width?: number; height: number }): ViewStyle {
  const horizontalInset = getTouchInset(visibleSize.width);
  const verticalInset = getTouchInset(visibleSize.height);
  return {
    paddingHorizontal: horizontalInset,
    marginHorizontal: -horizontalInset,
    paddingVertical: verticalInset,
    marginVertical: -verticalInset,
  };
}
