import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { BarText } from '@/components/player/BarText';
import { createThemedStyles } from '@/theme/createThemedStyles';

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
      <BarText
        variant="overline"
        color={highlighted ? 'onAccentSolid' : 'playerContentSecondary'}
        centered
      >
        {title}
      </BarText>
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
