import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/dimensions';
import { layoutStyles } from '@/theme/layoutStyles';

import { VideoSeekBar } from './VideoSeekBar';
import { VideoTransport } from './VideoTransport';

export function InlineControls({ heading }: { heading: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[layoutStyles.contentColumn, styles.controls, { marginBottom: insets.bottom }]}>
      <View style={styles.details}>
        {heading}
        <VideoSeekBar />
      </View>
      <VideoTransport />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { padding: spacing.playerMargin, gap: spacing[24] },
  details: { gap: spacing[6] },
});
