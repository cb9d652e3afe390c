import { ReduceMotion, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { motion } from '@/theme/effects';

/** White text at this opacity has the color `playerContentInactive`. */
export const INACTIVE_LINE_OPACITY = 0.56;

// A fade is not movement, so it also runs with reduced motion.
const FADE_TIMING = {
  duration: motion.durationsMs.lyricHighlight,
  reduceMotion: ReduceMotion.Never,
};

/** Returns a style that fades to `opacity` whenever it changes. */
export function useHighlightFade(opacity: number) {
  return useAnimatedStyle(() => ({ opacity: withTiming(opacity, FADE_TIMING) }));
}
