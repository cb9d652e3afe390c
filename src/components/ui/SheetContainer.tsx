import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { motion } from '@/theme/effects';

import { useEnterProgress } from './useEnterProgress';

/** Holds a sheet and its backdrop. With reduced motion the sheet does not slide, so both fade in. */
export function SheetContainer({ children }: PropsWithChildren) {
  const isMotionReduced = useReducedMotion();
  const enterProgress = useEnterProgress(motion.durationsMs.reducedMotionFade);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: enterProgress.get() }));

  return (
    <Animated.View
      // Keeps VoiceOver from reaching the screen behind the sheet.
      accessibilityViewIsModal
      pointerEvents="box-none"
      style={[StyleSheet.absoluteFill, isMotionReduced && fadeStyle]}
    >
      {children}
    </Animated.View>
  );
}
