import { use, useEffect, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '@/theme/effects';

import { SheetPhaseContext } from './SheetPhaseProvider';

export const FADE_ANIMATION = {
  duration: motion.durationsMs.reducedMotionFade,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

/** Holds a sheet and its backdrop. With reduced motion the sheet does not slide, so both fade. */
export function SheetContainer({ children }: PropsWithChildren) {
  const isMotionReduced = useReducedMotion();
  const isClosing = use(SheetPhaseContext) === 'closing';
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(isClosing ? 0 : 1, FADE_ANIMATION));
  }, [isClosing, opacity]);

  return (
    <Animated.View
      // Keeps VoiceOver from reaching the screen behind the sheet.
      accessibilityViewIsModal
      // A drag during the fade would cancel the dismissal and leave an invisible sheet open.
      pointerEvents={isMotionReduced && isClosing ? 'box-only' : 'box-none'}
      style={[StyleSheet.absoluteFill, isMotionReduced && fadeStyle]}
    >
      {children}
    </Animated.View>
  );
}
