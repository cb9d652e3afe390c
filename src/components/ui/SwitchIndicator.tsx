import Animated, {
  interpolate,
  interpolateColor,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/useTheme';

const SWITCH_SIZE = { width: 50, height: 30 };
const THUMB_SIZE = 24;
const OFF_THUMB_SCALE = 0.7;
const THUMB_TRAVEL = SWITCH_SIZE.width - SWITCH_SIZE.height;

/** The track and thumb of a switch, for a parent that has the `switch` role. */
export function SwitchIndicator({ value }: { value: boolean }) {
  const styles = useStyles();
  const { colors, motion } = useTheme();
  const trackColors = [colors.containerHigh, colors.accentSolid];
  const thumbColors = [colors.contentSecondary, colors.onAccentSolid];

  const progress = useDerivedValue(() =>
    withTiming(Number(value), { duration: motion.durationsMs.press }),
  );
  const trackStyle = useAnimatedStyle(() => ({
    backgroundColor: interpolateColor(progress.get(), [0, 1], trackColors),
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    backgroundColor: interpolateColor(progress.get(), [0, 1], thumbColors),
    transform: [
      { translateX: progress.get() * THUMB_TRAVEL },
      { scale: interpolate(progress.get(), [0, 1], [OFF_THUMB_SCALE, 1]) },
    ],
  }));

  return (
    <Animated.View style={[styles.track, trackStyle]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ radii }) => ({
  track: {
    ...SWITCH_SIZE,
    padding: (SWITCH_SIZE.height - THUMB_SIZE) / 2,
    borderRadius: radii.full,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.full },
}));
