import { View } from 'react-native';

import { Artwork } from '@/components/ui/Artwork';
import { createThemedStyles } from '@/theme/createThemedStyles';
import type { RadiusToken } from '@/theme/dimensions';
import { useWindowLayout } from '@/theme/useWindowLayout';

export const MAX_COVER_COUNT = 3;
const COVER_SIZE = 32;
const COVER_OVERLAP = 10;

interface CoverStackProps {
  /** The first one is drawn in front. Missing and repeated values are skipped. */
  uris: readonly (string | undefined)[];
  radius?: RadiusToken;
}

export function CoverStack({ uris, radius = 'extraSmall' }: CoverStackProps) {
  const styles = useStyles();
  const coverCount = useWindowLayout().isNarrow ? MAX_COVER_COUNT - 1 : MAX_COVER_COUNT;
  const urisBackToFront = [...new Set(uris)].filter(Boolean).slice(0, coverCount).reverse();

  return (
    <View style={styles.stack}>
      {urisBackToFront.map((uri) => (
        <Artwork key={uri} uri={uri} size={COVER_SIZE} radius={radius} style={styles.cover} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, sizes }) => ({
  stack: { flexDirection: 'row' },
  cover: {
    marginLeft: -COVER_OVERLAP,
    boxShadow: `0 0 0 ${sizes.borderEmphasized}px ${colors.containerDefault}`,
  },
}));
