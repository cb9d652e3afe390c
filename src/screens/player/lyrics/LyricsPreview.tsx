import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { BarText } from '@/components/player/BarText';
import { useServices } from '@/hooks/useServices';
import { spacing } from '@/theme/dimensions';
import { typography } from '@/theme/typography';

const LINE_COUNT = 3;
const LINE_GAP = spacing[14];

/** The focused line and the two after it. Its height is the same in every state. */
export function LyricsPreview() {
  const { status, timeline, cue } = useStore(useServices().lyricsStore);
  const firstIndex = cue?.lineIndex ?? 0;
  const lines = timeline.lines.slice(firstIndex, firstIndex + LINE_COUNT);

  return (
    <View style={styles.preview}>
      {lines.map((line, index) => (
        <BarText
          key={firstIndex + index}
          variant="titleLarge"
          color={
            index === 0 && cue?.phase === 'active'
              ? 'playerContentPrimary'
              : 'playerContentInactive'
          }
        >
          {line.text}
        </BarText>
      ))}
      {lines.length === 0 && status !== 'loading' && (
        <BarText color="playerContentInactive" centered style={styles.message}>
          {status === 'failed' ? "Couldn't load the lyrics" : 'No lyrics for this track'}
        </BarText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    gap: LINE_GAP,
    minHeight: LINE_COUNT * (typography.titleLarge.lineHeight + LINE_GAP) - LINE_GAP,
  },
  message: { marginVertical: 'auto' },
});
