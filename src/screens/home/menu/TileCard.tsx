import type { ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { getTouchTargetStyle } from '@/components/ui/getTouchTargetStyle';
import { IconContainer } from '@/components/ui/IconContainer';
import type { TileKey } from '@/core/menu/menuLayout';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { TILE_DEFINITIONS } from './tileDefinitions';

const TILE_HEIGHT = 102;
const TOP_ROW_HEIGHT = 32;
const TEXTS_HEIGHT = 36;

interface TileCardProps {
  tileKey: TileKey;
  subtitle: string;
  subtitleLineCount?: number;
  /** Shown at the top right. */
  accessory?: ReactNode;
  isHidden?: boolean;
  /** Applies to the texts alone, so that a screen reader still reaches a button in `accessory`. */
  textAccessibilityProps?: AccessibilityProps;
}

export function TileCard({
  tileKey,
  subtitle,
  subtitleLineCount = 2,
  accessory,
  isHidden = false,
  textAccessibilityProps,
}: TileCardProps) {
  const styles = useStyles();
  const { title, icon } = TILE_DEFINITIONS[tileKey];

  return (
    <Card style={[styles.card, isHidden && styles.hiddenCard]}>
      <View style={styles.topRow}>
        <IconContainer icon={icon} variant={isHidden ? 'muted' : 'tonal'} />
        {accessory}
      </View>
      <View {...textAccessibilityProps} style={styles.texts}>
        <AppText variant="titleSmall" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="labelMedium" color="contentSecondary" numberOfLines={subtitleLineCount}>
          {subtitle}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  card: {
    flexGrow: 1,
    minHeight: TILE_HEIGHT,
    gap: spacing[10],
    paddingHorizontal: spacing[14] - sizes.border,
    paddingVertical: spacing[12] - sizes.border,
  },
  hiddenCard: {
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.screenBackground,
  },
  texts: getTouchTargetStyle({ height: TEXTS_HEIGHT }),
  topRow: {
    height: TOP_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));
