import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useStore } from 'zustand';

import { PressableScale } from '@/components/ui/PressableScale';
import { useServices } from '@/hooks/useServices';
import { selectActiveLineIndex } from '@/stores/lyricsStore';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { LineAnnotations } from './LineAnnotations';
import { LyricText } from './LyricText';
import type { SyncedLineProps } from './SyncedLineList';
import { INACTIVE_LINE_OPACITY, useHighlightFade } from './useHighlightFade';
import { useLyricFontSize } from './useLyricFontSize';

const VERTICAL_PADDING = 11;

export const LyricLineRow = memo(function LyricLineRow({
  line,
  lineIndex,
  onPress,
}: SyncedLineProps) {
  const styles = useStyles();
  const { lyricsStore } = useServices();
  const fontSize = useLyricFontSize();
  const isActive = useStore(lyricsStore, (state) => selectActiveLineIndex(state) === lineIndex);
  const backgroundStyle = useHighlightFade(isActive ? 1 : 0);
  const textStyle = useHighlightFade(isActive ? 1 : INACTIVE_LINE_OPACITY);

  return (
    <PressableScale
      aria-selected={isActive}
      accessibilityHint="Jumps to this line"
      onPress={() => onPress(lineIndex)}
      style={styles.row}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.background, backgroundStyle]} />
      <Animated.View style={textStyle}>
        <LyricText fontSize={fontSize}>{line.text}</LyricText>
        <LineAnnotations line={line} format={{ fontSize }} />
      </Animated.View>
    </PressableScale>
  );
});

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  row: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginHorizontal: spacing[12],
    paddingHorizontal: spacing[12],
    paddingVertical: VERTICAL_PADDING,
  },
  background: { borderRadius: radii.large, backgroundColor: colors.playerContainer },
}));
