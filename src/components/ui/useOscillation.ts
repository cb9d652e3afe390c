import { useEffect } from 'react';
import {
  cancelAnimation,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/** Alternates between 0 and 1, taking `durationMs` each way. Stays 0 with reduced motion. */
export function useOscillation(durationMs: number, enabled = true): SharedValue<number> {
  const progress = useSharedValue(0);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!enabled || isMotionReduced) return;
    progress.set(withRepeat(withTiming(1, { duration: durationMs }), -1, true));
    return () => {
      cancelAnimation(progress);
      progress.set(0);
    };
  }, [durationMs, enabled, isMotionReduced, progress]);

  return progress;
}
