import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { OverflowMenu } from '@/components/ui/OverflowMenu';
import { LyricSizeStepper } from '@/screens/player/lyrics/LyricSizeStepper';
import { useLyricFontSize } from '@/screens/player/lyrics/useLyricFontSize';
import { useLyricsMenuItems } from '@/screens/player/lyrics/useLyricsMenuItems';
import { spacing } from '@/theme/dimensions';
import { layoutStyles } from '@/theme/layoutStyles';

function TextSizeRow() {
  const fontSize = useLyricFontSize();
  return (
    <View style={styles.row}>
      <AppText variant="titleLarge" style={layoutStyles.fill}>
        Text size
      </AppText>
      <AppText aria-live="polite" variant="titleSmall" color="contentSecondary" tabular>
        {fontSize}
      </AppText>
      <LyricSizeStepper />
    </View>
  );
}

export function KaraokeMenu({ onClose }: { onClose: () => void }) {
  const items = useLyricsMenuItems();
  return (
    <OverflowMenu
      visible
      title="Lyrics options"
      header={<TextSizeRow />}
      items={items}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing[12] },
});
