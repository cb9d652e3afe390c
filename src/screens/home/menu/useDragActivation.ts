import { createContext, useCallback } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { motion } from '@/theme/effects';

/** A touch that moves `failOffset` before `delayMs` has passed scrolls instead of dragging. */
const TILE_ACTIVATION = { delayMs: motion.durationsMs.longPress, failOffset: 8 };
const HANDLE_ACTIVATION = { delayMs: 0, failOffset: Infinity };

/** Gives each drag handle the grid's `setIsHandleTouched` worklet. */
export const HandleTouchContext = createContext<((isTouched: boolean) => void) | undefined>(
  undefined,
);

/**
 * The sortable grid has one gesture per tile and one delay for all of them. A touched handle
 * switches the values, so that it drags at once while the rest of a tile needs a long press.
 */
export function useDragActivation() {
  const delayMs = useSharedValue<number>(TILE_ACTIVATION.delayMs);
  const failOffset = useSharedValue(TILE_ACTIVATION.failOffset);

  const setIsHandleTouched = useCallback(
    (isTouched: boolean) => {
      'worklet';
      const activation = isTouched ? HANDLE_ACTIVATION : TILE_ACTIVATION;
      delayMs.set(activation.delayMs);
      failOffset.set(activation.failOffset);
    },
    [delayMs, failOffset],
  );

  return { delayMs, failOffset, setIsHandleTouched };
}
