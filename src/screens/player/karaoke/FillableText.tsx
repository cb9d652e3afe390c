import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TimelineLine } from '@/core/lyrics/lyricsTimeline';
import { buildFillPhrases } from '@/core/lyrics/wordFill';
import { LyricText, type LyricTextFormat } from '@/screens/player/lyrics/LyricText';

import { SegmentFill } from './SegmentFill';

const SPACE_WIDTH_RATIO = 0.23;

interface FillableTextProps {
  line: TimelineLine;
  format: LyricTextFormat;
  showsFill: boolean;
}

/** Lays a line out as one view per segment, so that each can be covered by its own fill. */
export function FillableText({ line, format, showsFill }: FillableTextProps) {
  const phrases = useMemo(() => buildFillPhrases(line), [line]);
  // Half of a space on each side keeps a row centered when it breaks at that space.
  const halfSpaceWidth = (format.fontSize * SPACE_WIDTH_RATIO) / 2;

  return (
    <View style={styles.wrappingRow}>
      {phrases.map(({ segments, hasTrailingSpace }, phraseIndex) => (
        <View
          key={phraseIndex}
          style={[
            styles.wrappingRow,
            hasTrailingSpace && { paddingRight: halfSpaceWidth },
            phrases[phraseIndex - 1]?.hasTrailingSpace && { paddingLeft: halfSpaceWidth },
          ]}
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
