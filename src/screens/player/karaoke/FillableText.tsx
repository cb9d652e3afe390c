import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TimelineLine } from '@/core/lyrics/lyricsTimeline';
import type { Phrase } from '@/core/lyrics/splitIntoPhrases';
import { buildFillPhrases, type FillSegment } from '@/core/lyrics/wordFill';
import { LyricText, type LyricTextFormat } from '@/screens/player/lyrics/LyricText';

import { SegmentFill } from './SegmentFill';

const SPACE_WIDTH_RATIO = 0.23;

type FillPhrase = Phrase<FillSegment>;

interface FillOptions {
  format: LyricTextFormat;
  showsFill: boolean;
}

function splitAtSpaces(phrases: FillPhrase[]): FillPhrase[][] {
  const phraseGroups: FillPhrase[][] = [[]];
  for (const phrase of phrases) {
    phraseGroups.at(-1)?.push(phrase);
    if (phrase.hasTrailingSpace) phraseGroups.push([]);
  }
  return phraseGroups;
}

function FillablePhrase({ phrase, format, showsFill }: FillOptions & { phrase: FillPhrase }) {
  return (
    <View style={styles.wrappingRow}>
      {phrase.segments.map((segment, segmentIndex) => (
        <View key={segmentIndex} style={styles.segment}>
          <LyricText {...format} style={styles.text}>
            {segment.text}
          </LyricText>
          {showsFill && <SegmentFill segment={segment} format={format} />}
        </View>
      ))}
    </View>
  );
}

/** Lays a line out as one view per segment, so that each can be covered by its own fill. */
export function FillableText({ line, ...fillOptions }: FillOptions & { line: TimelineLine }) {
  const phraseGroups = useMemo(() => splitAtSpaces(buildFillPhrases(line)), [line]);
  const columnGap = fillOptions.format.fontSize * SPACE_WIDTH_RATIO;

  return (
    <View style={[styles.wrappingRow, { columnGap }]}>
      {phraseGroups.map((phrases, groupIndex) => (
        <View key={groupIndex} style={styles.wrappingRow}>
          {phrases.map((phrase, phraseIndex) => (
            <FillablePhrase key={phraseIndex} {...fillOptions} phrase={phrase} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // With padding, a margin or a percentage, a rounding error in Yoga wraps the row's last child.
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    flexShrink: 1,
  },
  segment: { flexShrink: 1 },
  text: { textAlign: 'left' },
});
