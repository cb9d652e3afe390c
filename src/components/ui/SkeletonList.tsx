import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme/dimensions';
import { layoutStyles } from '@/theme/layoutStyles';

import { SkeletonBlock } from './SkeletonBlock';
import { SkeletonGroup } from './SkeletonGroup';

const GEOMETRY_BY_VARIANT = {
  track: { height: sizes.trackRow, coverSize: sizes.trackCover, coverRadius: 'small' },
  artist: { height: sizes.trackRow, coverSize: sizes.trackCover, coverRadius: 'full' },
  product: { height: sizes.productRow, coverSize: sizes.productCover, coverRadius: 'medium' },
} as const;

const ROW_TEXT_WIDTHS = [
  { title: '61%', subtitle: '43%' },
  { title: '47%', subtitle: '33%' },
  { title: '72%', subtitle: '50%' },
  { title: '54%', subtitle: '38%' },
  { title: '65%', subtitle: '45%' },
  { title: '43%', subtitle: '30%' },
  { title: '58%', subtitle: '40%' },
  { title: '68%', subtitle: '48%' },
] as const;
const OPACITY_STEP = 0.11;

interface SkeletonListProps {
  variant?: keyof typeof GEOMETRY_BY_VARIANT;
  /** Skeleton blocks shown above the rows. */
  header?: ReactNode;
}

export function SkeletonList({ variant = 'track', header }: SkeletonListProps) {
  const { height, coverSize, coverRadius } = GEOMETRY_BY_VARIANT[variant];
  return (
    <SkeletonGroup style={[layoutStyles.contentColumn, styles.list]}>
      {header}
      {ROW_TEXT_WIDTHS.map((textWidths, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { height, opacity: 1 - rowIndex * OPACITY_STEP }]}>
          <SkeletonBlock width={coverSize} height={coverSize} radius={coverRadius} />
          <View style={styles.lines}>
            <SkeletonBlock width={textWidths.title} height={12} />
            <SkeletonBlock width={textWidths.subtitle} height={10} />
            {variant === 'product' && <SkeletonBlock width={44} height={14} />}
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[12],
    paddingHorizontal: spacing.screenMargin,
  },
  lines: { flex: 1, gap: spacing[8] },
});
