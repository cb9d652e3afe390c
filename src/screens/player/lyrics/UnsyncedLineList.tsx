import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { LyricLine } from '@/core/lyrics/lyrics';
import { spacing } from '@/theme/dimensions';
import { layoutStyles } from '@/theme/layoutStyles';

import { LineAnnotations } from './LineAnnotations';
import { LyricText, type LyricTextFormat } from './LyricText';

interface UnsyncedLineListProps {
  lines: LyricLine[];
  format: LyricTextFormat;
}

export function UnsyncedLineList({ lines, format }: UnsyncedLineListProps) {
  return (
    <FlashList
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
      indicatorStyle="white"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...layoutStyles.contentColumn, paddingVertical: spacing[16] },
  line: {
    minHeight: spacing[24],
    paddingHorizontal: spacing.playerMargin,
    paddingVertical: spacing[6],
  },
});
