import { StyleSheet, View } from 'react-native';

import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { spacing } from '@/theme/dimensions';

const CHIP_WIDTHS = [44, 126, 68, 62];

function HeaderSkeleton() {
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <View style={styles.lines}>
          <SkeletonBlock width={110} height={14} />
          <SkeletonBlock width={80} height={10} />
        </View>
        <SkeletonBlock width={124} height={36} />
      </View>
      <View style={styles.row}>
        {CHIP_WIDTHS.map((width) => (
          <SkeletonBlock key={width} width={width} height={32} />
        ))}
      </View>
    </View>
  );
}

export function PurchasesSkeleton() {
  return <SkeletonList variant="product" header={<HeaderSkeleton />} />;
}

const styles = StyleSheet.create({
  header: {
    gap: spacing[16],
    paddingHorizontal: spacing.screenMargin,
    paddingVertical: spacing[8],
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing[8] },
  lines: { flex: 1, gap: spacing[8] },
});
