import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedProps, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { motion } from '@/theme/effects';
import { layoutStyles } from '@/theme/layoutStyles';
import { useTheme } from '@/theme/useTheme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const STROKE_WIDTH = 3;
const PROGRESS_TIMING = { duration: motion.durationsMs.seek, easing: Easing.linear };

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  /** The accessibility label. */
  label: string;
  size?: number;
  /** Centered inside the ring. */
  children?: ReactNode;
}

export function ProgressRing({ progress, label, size = 28, children }: ProgressRingProps) {
  const { colors } = useTheme();
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    strokeWidth: STROKE_WIDTH,
    fill: 'none',
  };
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(circumference * (1 - progress), PROGRESS_TIMING),
  }));

  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={[layoutStyles.centerChildren, { width: size, height: size }]}
    >
      <View style={[StyleSheet.absoluteFill, styles.startAtTop]}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.containerHigh} />
          <AnimatedCircle
            {...circleProps}
            stroke={colors.progressIndicator}
            strokeLinecap="round"
            strokeDasharray={circumference}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  startAtTop: { transform: [{ rotate: '-90deg' }] },
});
