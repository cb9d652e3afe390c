import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { motion } from '@/theme/effects';

import { useOscillation } from './useOscillation';

const MIN_OPACITY = 0.5;

interface SkeletonGroupProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Pulses its blocks with one animation and exposes them as one "Loading" element. */
export function SkeletonGroup({ style, children }: SkeletonGroupProps) {
  const progress = useOscillation(motion.durationsMs.skeletonPulse);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 1], [1, MIN_OPACITY]),
  }));
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[style, pulseStyle]}>
      {children}
    </Animated.View>
  );
}
