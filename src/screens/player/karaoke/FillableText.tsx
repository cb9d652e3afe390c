import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TimelineLine } from '@/core/lyrics/lyricsTimeline';
import type { Phrase } from '@/core/lyrics/splitIntoPhrases';
import { buildFillPhrases } from '@/core/lyrics/wordFill';
import { LyricText, type LyricTextFormat } from '@/screens/player/lyrics/LyricText';

import { SegmentFill } from './SegmentFill';

const SPACE_WIDTH_RATIO = 0.23;

interface FillableTextProps {
  line: TimelineLine;
  format: LyricTextFormat;
  showsFill: boolean;
}

/** Half of a space on each side of a word keeps every row centered, wherever it breaks. */
function getSpacing(phrases: Phrase<unknown>[], phraseIndex: number, fontSize: number) {
  const halfSpaceWidth = (fontSize * SPACE_WIDTH_RATIO) / 2;
  // The first and the last phrase mirror their inner side.
  const hasSpaceBefore = phrases[Math.max(phraseIndex - 1, 0)]?.hasTrailingSpace;
  const hasSpaceAfter = phrases[Math.min(phraseIndex, phrases.length - 2)]?.hasTrailingSpace;
  return {
    paddingLeft: hasSpaceBefore ? halfSpaceWidth : 0,
    paddingRight: hasSpaceAfter ? halfSpaceWidth : 0,
  };
}

/** Lays a line out as one view per segment, so that each can be covered by its own fill. */
export function FillableText({ line, format, showsFill }: FillableTextProps) {
  const phrases = useMemo(() => buildFillPhrases(line), [line]);

  return (
    <View style={styles.wrappingRow}>
      {phrases.map(({ segments }, phraseIndex) => (
        <View
          key={phraseIndex}
          style={[styles.wrappingRow, getSpacing(phrases, phraseIndex, format.fontSize)]}
        >
          {segments.map((segment, segmentIndex) => (
            <View key={segmentIndex} style={styles.segment}>
              <LyricText {...format} style={styles.text}>
                {segment.text}
              </LyricText>
              {showsFill && <SegmentFill segment={segment} format={format} />}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    maxWidth: '100%',
  },
  segment: { maxWidth: '100%' },
  text: { textAlign: 'left' },
});
