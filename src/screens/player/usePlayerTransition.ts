import { useEffect, useEffectEvent } from 'react';
import {
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion } from '@/theme/effects';
import { useWindowLayout } from '@/theme/useWindowLayout';

function getTimingConfig(isOpening: boolean, isMotionReduced: boolean) {
  const { playerOpen, playerClose, reducedMotionFade } = motion.durationsMs;
  const slideDurationMs = isOpening ? playerOpen : playerClose;
  return {
    duration: isMotionReduced ? reducedMotionFade : slideDurationMs,
    easing: Easing.out(Easing.cubic),
    reduceMotion: ReduceMotion.Never,
  };
}

/** Slides the player in and out, from wherever `dragOffset` holds it. Reduced motion fades it. */
export function usePlayerTransition(isOpen: boolean, onClosed: () => void) {
  const { height: windowHeight } = useWindowLayout();
  const isMotionReduced = useReducedMotion();
  const openProgress = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const handleClosed = useEffectEvent(onClosed);

  useEffect(() => {
    const config = getTimingConfig(isOpen, isMotionReduced);
    const reportClosed = () => handleClosed();
    if (isOpen) dragOffset.set(0);
    openProgress.set(
      withTiming(isOpen ? 1 : 0, config, (isFinished) => {
        if (isFinished && !isOpen) scheduleOnRN(reportClosed);
      }),
    );
  }, [isOpen, isMotionReduced, openProgress, dragOffset]);

  const transitionStyle = useAnimatedStyle(() => {
    const slideProgress = isMotionReduced ? 1 : openProgress.get();
    const translateY = interpolate(slideProgress, [0, 1], [windowHeight, dragOffset.get()]);
    return { opacity: isMotionReduced ? openProgress.get() : 1, transform: [{ translateY }] };
  });

  return { dragOffset, transitionStyle };
}
