import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { getFillRatio, type FillSegment } from '@/core/lyrics/wordFill';
import { LyricText, type LyricTextFormat } from '@/screens/player/lyrics/LyricText';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { useLyricTime } from './LyricTimeProvider';

/** Covers a glyph's overhang, and keeps pixel rounding from wrapping the copy. */
const EXTRA_WIDTH = 2;

/**
 * A green copy over a segment. The clip slides in from the left while its content slides back by
 * the same distance, so no frame changes a width and the copy is never laid out again.
 */
export function SegmentFill({
  segment,
  format,
}: {
  segment: FillSegment;
  format: LyricTextFormat;
}) {
  const styles = useStyles();
  const { text, characterRanges } = segment;
  const lyricTimeMs = useLyricTime();
  const unfilledPercent = useDerivedValue(
    () => 100 * (1 - getFillRatio(characterRanges, lyricTimeMs.get())),
  );
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${-unfilledPercent.get()}%` }],
  }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${unfilledPercent.get()}%` }],
  }));

  return (
    <Animated.View aria-hidden testID="segment-fill" style={[styles.clip, clipStyle]}>
      <Animated.View style={[StyleSheet.absoluteFill, contentStyle]}>
        <LyricText {...format} style={styles.text}>
          {text}
        </LyricText>
      </Animated.View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  clip: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    right: -EXTRA_WIDTH,
    overflow: 'hidden',
  },
  text: { color: colors.accentContent, textAlign: 'left' },
}));
