import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '@/theme/effects';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_OPACITY = 0.75;
// The fade also runs with reduced motion; only the scaling is omitted.
const PRESS_TIMING = { duration: motion.durationsMs.press, reduceMotion: ReduceMotion.Never };

interface PressableScaleProps extends Omit<PressableProps, 'style' | 'children'> {
  pressedScale?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function PressableScale({
  pressedScale = motion.scales.pressed,
  onPressIn,
  onPressOut,
  style,
  ...pressableProps
}: PressableScaleProps) {
  const targetScale = useReducedMotion() ? 1 : pressedScale;
  const pressProgress = useSharedValue(0);
  const feedbackStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pressProgress.get(), [0, 1], [1, PRESSED_OPACITY]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, targetScale]) }],
  }));

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={(event) => {
        pressProgress.set(withTiming(1, PRESS_TIMING));
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        pressProgress.set(withTiming(0, PRESS_TIMING));
        onPressOut?.(event);
      }}
      style={[style, feedbackStyle]}
    />
  );
}
