import { View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { createThemedStyles } from '@/theme/createThemedStyles';

import { useOscillation } from './useOscillation';

// The durations differ, so that the combined pattern does not visibly repeat.
const BARS = [
  { scaleRange: [0.55, 1], durationMs: 430 },
  { scaleRange: [1, 0.35], durationMs: 370 },
  { scaleRange: [0.35, 0.9], durationMs: 510 },
  { scaleRange: [0.75, 0.3], durationMs: 310 },
];

interface LevelBarProps {
  scaleRange: number[];
  durationMs: number;
  animated: boolean;
}

function LevelBar({ scaleRange, durationMs, animated }: LevelBarProps) {
  const styles = useStyles();
  const progress = useOscillation(durationMs, animated);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: interpolate(progress.get(), [0, 1], scaleRange) }],
  }));
  return <Animated.View style={[styles.bar, scaleStyle]} />;
}

/** Marks the current track. */
export function LevelBars({ animated }: { animated: boolean }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.bars}>
      {BARS.map((bar) => (
        <LevelBar key={bar.durationMs} {...bar} animated={animated} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  bars: { flexDirection: 'row', gap: spacing[2] },
  bar: {
    width: 2.5,
    height: 16,
    borderRadius: radii.full,
    backgroundColor: colors.accentContent,
    transformOrigin: 'bottom',
  },
}));
