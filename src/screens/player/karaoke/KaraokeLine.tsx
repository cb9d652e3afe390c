import { memo, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { PressableScale } from '@/components/ui/PressableScale';
import { includesLine } from '@/core/lyrics/lineLoop';
import { canFillText } from '@/core/lyrics/wordFill';
import { useServices } from '@/hooks/useServices';
import { LineAnnotations } from '@/screens/player/lyrics/LineAnnotations';
import { LyricText } from '@/screens/player/lyrics/LyricText';
import type { SyncedLineProps } from '@/screens/player/lyrics/SyncedLineList';
import { INACTIVE_LINE_OPACITY, useHighlightFade } from '@/screens/player/lyrics/useHighlightFade';
import { spacing } from '@/theme/dimensions';
import { motion } from '@/theme/effects';

import { CountInDots } from './CountInDots';
import { FillableText } from './FillableText';
import { LoopOutline } from './LoopOutline';
import { KARAOKE_TEXT_SCALE, useKaraokeFormat } from './useKaraokeFormat';

const SCALE_TIMING = { duration: motion.durationsMs.lyricHighlight };

/**
 * Every line is laid out at the enlarged size and scaled down while out of focus, so its line
 * breaks do not change when it gains the focus.
 */
export const KaraokeLine = memo(function KaraokeLine({
  line,
  lineIndex,
  onPress,
}: SyncedLineProps) {
  const { lyricsStore, karaokeStore } = useServices();
  const format = useKaraokeFormat();
  const phase = useStore(lyricsStore, ({ cue }) =>
    cue?.lineIndex === lineIndex ? cue.phase : undefined,
  );
  const isLooped = useStore(karaokeStore, ({ loop }) => includesLine(loop.range, lineIndex));
  const isNext = useStore(lyricsStore, ({ cue }) => cue?.lineIndex === lineIndex - 1);
  // The empty fill mounts one line ahead and at low priority, so that it never delays a highlight.
  const isFillPrepared = useDeferredValue(isNext);
  const isFocused = phase === 'active' || phase === 'upcoming';

  const fadeStyle = useHighlightFade(isFocused ? 1 : INACTIVE_LINE_OPACITY);
  const scale = isFocused || isLooped ? 1 : 1 / KARAOKE_TEXT_SCALE;
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(scale, SCALE_TIMING) }],
  }));

  return (
    <PressableScale
      aria-label={isLooped ? `${line.text}, in the loop` : line.text}
      aria-selected={phase === 'active'}
      onPress={() => onPress(lineIndex)}
      style={styles.row}
    >
      {isLooped && <LoopOutline lineIndex={lineIndex} />}
      {line.hasCountIn && <CountInDots lineStartMs={line.startMs} visible={phase === 'upcoming'} />}
      <Animated.View style={[fadeStyle, scaleStyle]}>
        {canFillText(line.text) ? (
          <FillableText line={line} format={format} showsFill={isFocused || isFillPrepared} />
        ) : (
          <LyricText {...format}>{line.text}</LyricText>
        )}
        <LineAnnotations line={line} format={format} />
      </Animated.View>
    </PressableScale>
  );
});

const styles = StyleSheet.create({
  row: {
    marginHorizontal: spacing.screenMargin,
    paddingHorizontal: spacing[8],
    paddingVertical: spacing[12],
  },
});
