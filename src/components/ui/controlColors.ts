import type { ViewStyle } from 'react-native';

import type { ColorToken } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';

interface ControlColors {
  container: ColorToken;
  content: ColorToken;
  hasBorder?: boolean;
}

const COLORS_BY_VARIANT = {
  filled: { container: 'accentSolid', content: 'onAccentSolid' },
  tonal: { container: 'accentContainer', content: 'accentContent' },
  outlined: { container: 'containerDefault', content: 'contentPrimary', hasBorder: true },
  neutral: { container: 'containerLow', content: 'contentPrimary' },
  muted: { container: 'containerHigh', content: 'contentSecondary' },
  destructive: { container: 'errorContainer', content: 'errorContent' },
  hiRes: { container: 'hiResContainer', content: 'hiResContent' },
  text: { container: 'transparent', content: 'accentContent' },
  plain: { container: 'transparent', content: 'contentPrimary' },
  scrim: { container: 'scrim', content: 'playerContentPrimary' },
  player: { container: 'playerContainer', content: 'playerContentPrimary' },
  playerSolid: { container: 'playerContentPrimary', content: 'playerBackground' },
} satisfies Record<string, ControlColors>;

export type ControlVariant = keyof typeof COLORS_BY_VARIANT;

export function hasContainer(variant: ControlVariant): boolean {
  return COLORS_BY_VARIANT[variant].container !== 'transparent';
}

/** The container and content color pair shared by buttons, chips, badges and icon containers. */
export function useControlColors(variant: ControlVariant): {
  containerStyle: ViewStyle;
  contentColor: ColorToken;
} {
  const { colors, sizes } = useTheme();
  const { container, content, hasBorder }: ControlColors = COLORS_BY_VARIANT[variant];
  return {
    containerStyle: {
      backgroundColor: colors[container],
      borderColor: colors.outlineVariant,
      borderWidth: hasBorder ? sizes.border : 0,
    },
    contentColor: content,
  };
}
