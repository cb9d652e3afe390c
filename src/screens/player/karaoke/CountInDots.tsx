import { View } from 'react-native';
import Animated, { Extrapolation, interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { createThemedStyles } from '@/theme/createThemedStyles';

import { useLyricTime } from './LyricTimeProvider';

const DOT_SIZE = 12;
const FADE_MS = 120;
/** How long before the line each dot has faded out, from left to right. */
const LEAD_TIMES_MS = [0, 1_000, 2_000];

function CountInDot({ endMs }: { endMs: number }) {
  const styles = useStyles();
  const lyricTimeMs = useLyricTime();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(lyricTimeMs.get(), [endMs - FADE_MS, endMs], [1, 0], Extrapolation.CLAMP),
  }));

  return (
    <View style={styles.dot}>
      <Animated.View testID="count-in-dot" style={[styles.dot, styles.activeDot, fadeStyle]} />
    </View>
  );
}

/** Keeps its height while hidden, so that the lines never move when a count-in starts or ends. */
export function CountInDots({ lineStartMs, visible }: { lineStartMs: number; visible: boolean }) {
  const styles = useStyles();
  return (
    <View style={styles.dots}>
      {visible &&
        LEAD_TIMES_MS.map((leadMs) => <CountInDot key={leadMs} endMs={lineStartMs - leadMs} />)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  dots: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing[8],
    height: DOT_SIZE,
    marginBottom: spacing[20],
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.playerOutline,
  },
  activeDot: { backgroundColor: colors.accentContent },
}));
