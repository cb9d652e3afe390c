import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import type { ColorToken } from '@/theme/colors';
import { radii } from '@/theme/dimensions';
import { useTheme } from '@/theme/useTheme';

interface ProgressTrackProps {
  /** From 0 to 1. */
  progress: DerivedValue<number>;
  height: number;
  trackColor: ColorToken;
  fillColor: ColorToken;
}

export function ProgressTrack({ progress, height, trackColor, fillColor }: ProgressTrackProps) {
  const { colors } = useTheme();
  // Unlike a width, a transform needs no layout pass per frame.
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));

  return (
    <View style={[styles.track, { height, backgroundColor: colors[trackColor] }]}>
      <Animated.View style={[styles.fill, { backgroundColor: colors[fillColor] }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.full, overflow: 'hidden' },
  fill: { flex: 1, transformOrigin: 'left' },
});
