import { StyleSheet } from 'react-native';

import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { spacing } from '@/theme/dimensions';
import { layoutStyles } from '@/theme/layoutStyles';

import { useLyricFontSize } from './useLyricFontSize';

const LINE_WIDTHS = ['84%', '58%', '92%', '70%', '80%', '48%', '74%'] as const;
const OPACITY_STEP = 0.11;

export function LyricsSkeleton({ centered }: { centered?: boolean }) {
  const fontSize = useLyricFontSize();
  return (
    <SkeletonGroup style={[layoutStyles.contentColumn, styles.lines, centered && styles.centered]}>
      {LINE_WIDTHS.map((width, index) => (
        <SkeletonBlock
          key={width}
          width={width}
          height={fontSize}
          radius="small"
          color="playerOutline"
          style={{ opacity: 1 - index * OPACITY_STEP }}
        />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  lines: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing[24],
    paddingHorizontal: spacing.playerMargin,
    overflow: 'hidden',
  },
  centered: { alignItems: 'center' },
});
