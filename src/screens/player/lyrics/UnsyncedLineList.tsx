import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { LyricLine } from '@/core/lyrics/lyrics';
import { spacing } from '@/theme/dimensions';

import { EDGE_FADE_INSET, EdgeFadeList } from './EdgeFadeList';
import { LineAnnotations } from './LineAnnotations';
import { LyricText, type LyricTextFormat } from './LyricText';

interface UnsyncedLineListProps {
  lines: LyricLine[];
  format: LyricTextFormat;
}

export function UnsyncedLineList({ lines, format }: UnsyncedLineListProps) {
  return (
    <EdgeFadeList
      data={lines}
      renderItem={({ item: line }) => (
        <View style={styles.line}>
          {line.text ? <LyricText {...format}>{line.text}</LyricText> : null}
          <LineAnnotations line={line} format={format} />
        </View>
      )}
      ListHeaderComponent={
        <AppText
          variant="bodySmall"
          color="playerContentSecondary"
          centered={format.isKaraoke}
          style={styles.line}
        >
          These lyrics aren't synced to the music
        </AppText>
      }
      paddingTop={EDGE_FADE_INSET}
      paddingBottom={EDGE_FADE_INSET}
    />
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: spacing[24],
    paddingHorizontal: spacing.playerMargin,
    paddingVertical: spacing[10],
  },
});
