import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import { useItemContext } from 'react-native-sortables';

import { createThemedStyles } from '@/theme/createThemedStyles';

const TILT_DEGREES = -2;

/** Tilts, outlines and lifts a tile of the sortable grid while it is dragged. */
export function DragDecoration({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { activationAnimationProgress: progress } = useItemContext();
  const tiltDegrees = useReducedMotion() ? 0 : TILT_DEGREES;
  const tiltStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${progress.value * tiltDegrees}deg` }],
  }));
  const outlineStyle = useAnimatedStyle(() => ({ opacity: progress.value }));

  return (
    <Animated.View style={tiltStyle}>
      {children}
      <Animated.View style={[StyleSheet.absoluteFill, styles.outline, outlineStyle]} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, sizes }) => ({
  outline: {
    pointerEvents: 'none',
    borderWidth: sizes.borderEmphasized,
    borderColor: colors.accentSolid,
    borderRadius: radii.extraLarge,
    boxShadow: shadows.elevationDrag,
  },
}));
