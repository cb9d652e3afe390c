import { use, useEffect } from 'react';
import {
  cancelAnimation,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { ScreenVisibilityContext } from './ScreenVisibilityContext';

/**
 * Alternates between 0 and 1, taking `durationMs` each way. Stays 0 with reduced motion and on a
 * covered screen.
 */
export function useOscillation(durationMs: number, enabled = true): SharedValue<number> {
  const progress = useSharedValue(0);
  const isMotionReduced = useReducedMotion();
  const isRunning = use(ScreenVisibilityContext) && enabled && !isMotionReduced;

  useEffect(() => {
    if (!isRunning) return;
    progress.set(withRepeat(withTiming(1, { duration: durationMs }), -1, true));
    return () => {
      cancelAnimation(progress);
      progress.set(0);
    };
  }, [durationMs, isRunning, progress]);

  return progress;
}
