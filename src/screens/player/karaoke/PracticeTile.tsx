import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { BAR_MAX_FONT_SCALE } from '@/theme/typography';

const TILE_HEIGHT = 64;
const CONTENT_HEIGHT = 32;

interface PracticeTileProps {
  title: string;
  highlighted?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function PracticeTile({ title, highlighted, style, children }: PracticeTileProps) {
  const styles = useStyles();
  return (
    <View style={[styles.tile, highlighted && styles.highlighted, style]}>
      <AppText
        variant="overline"
        color={highlighted ? 'onAccentSolid' : 'playerContentSecondary'}
        centered
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      >
        {title}
      </AppText>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  tile: {
    justifyContent: 'center',
    height: TILE_HEIGHT,
    paddingTop: spacing[2],
    borderRadius: radii.large,
    backgroundColor: colors.playerContainer,
  },
  highlighted: { backgroundColor: colors.accentSolid },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing[6],
    height: CONTENT_HEIGHT,
  },
}));
