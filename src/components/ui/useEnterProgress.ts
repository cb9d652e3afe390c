import { useEffect } from 'react';
import {
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/** Goes from 0 to 1 after mounting, also with reduced motion: the caller omits any movement. */
export function useEnterProgress(durationMs: number): SharedValue<number> {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: durationMs, reduceMotion: ReduceMotion.Never }));
  }, [durationMs, progress]);

  return progress;
}
