import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { QUALITY_LABELS } from '@/core/downloads/formatMediaFormat';
import { formatBytes } from '@/core/format/formatBytes';
import { useAvailableBytes } from '@/hooks/useAvailableBytes';
import { useServices } from '@/hooks/useServices';
import { selectBytesByQuality, selectUsedBytes } from '@/stores/downloadStore';
import { radii, spacing } from '@/theme/dimensions';
import { useTheme } from '@/theme/useTheme';

const BAR_HEIGHT = 8;
const SEGMENTS = [
  { quality: 'hiRes', color: 'hiResIndicator' },
  { quality: 'k320', color: 'progressIndicator' },
  { quality: 'video', color: 'contentSecondary' },
] as const;

export function StorageCard() {
  const { downloadStore } = useServices();
  const { colors } = useTheme();
  const bytesByQuality = useStore(downloadStore, selectBytesByQuality);
  const usedBytes = useStore(downloadStore, selectUsedBytes);
  const availableBytes = useAvailableBytes();

  return (
    <Card style={styles.card}>
      <View style={styles.totals}>
        <AppText variant="headlineSmall">{formatBytes(usedBytes)}</AppText>
        <AppText variant="bodySmall" color="contentSecondary" style={styles.usedLabel}>
          used
        </AppText>
        {availableBytes !== undefined && (
          <AppText
            variant="bodySmall"
            color="contentSecondary"
          >{`${formatBytes(availableBytes)} free`}</AppText>
        )}
      </View>
      <View style={[styles.bar, usedBytes === 0 && { backgroundColor: colors.containerHigh }]}>
        {SEGMENTS.filter(({ quality }) => bytesByQuality[quality] > 0).map(({ quality, color }) => (
          <View
            key={quality}
            style={[
              styles.segment,
              { flexGrow: bytesByQuality[quality], backgroundColor: colors[color] },
            ]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {SEGMENTS.map(({ quality, color }) => (
          <View key={quality} style={styles.legendItem}>
            <View style={[styles.dot, { backgroundColor: colors[color] }]} />
            <AppText
              variant="labelMedium"
              color="contentSecondary"
            >{`${QUALITY_LABELS[quality]} ${formatBytes(bytesByQuality[quality])}`}</AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing[10], marginHorizontal: spacing.screenMargin, marginTop: spacing[4] },
  totals: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing[6] },
  usedLabel: { flexGrow: 1 },
  bar: {
    flexDirection: 'row',
    gap: spacing[2],
    height: BAR_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.full,
  },
  segment: { flexBasis: spacing[4] },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing[4],
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing[6] },
  dot: { width: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: radii.full },
});
