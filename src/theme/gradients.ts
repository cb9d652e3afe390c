import { isHexColor, mixColors } from '@/core/color/hexColor';
import { clampLuminance } from '@/core/color/luminance';

import { darkColors, lightColors } from './colors';
import type { Theme } from './themes';

interface GradientStops {
  colors: string[];
  locations: number[];
}

/** The most vivid color of a cover, as #RRGGBB. */
type SeedColor = string | null | undefined;

const DEFAULT_SEED_COLOR = lightColors.accentSolid;
const NOW_PLAYING_LUMINANCE = { top: 0.055, middle: 0.022 };
const LYRICS_LUMINANCE = { top: 0.022, middle: 0.012 };
const PLAYER_MIDDLE_LOCATION = 0.55;
const DARK_DETAIL_LUMINANCE = 0.04;
const LIGHT_DETAIL_SEED_RATIO = 0.2;

function resolveSeedColor(seedColor: SeedColor): string {
  return seedColor && isHexColor(seedColor) ? seedColor : DEFAULT_SEED_COLOR;
}

function createPlayerGradient(
  seedColor: SeedColor,
  maximumLuminance: { top: number; middle: number },
): GradientStops {
  const color = resolveSeedColor(seedColor);
  return {
    colors: [
      clampLuminance(color, maximumLuminance.top),
      clampLuminance(color, maximumLuminance.middle),
      darkColors.playerBackground,
    ],
    locations: [0, PLAYER_MIDDLE_LOCATION, 1],
  };
}

export function createNowPlayingGradient(seedColor: SeedColor): GradientStops {
  return createPlayerGradient(seedColor, NOW_PLAYING_LUMINANCE);
}

export function createLyricsGradient(seedColor: SeedColor): GradientStops {
  return createPlayerGradient(seedColor, LYRICS_LUMINANCE);
}

/** The gradient behind an album or playlist header. */
export function createDetailGradient(seedColor: SeedColor, theme: Theme): GradientStops {
  const color = resolveSeedColor(seedColor);
  const { screenBackground } = theme.colors;
  const topColor =
    theme.colorScheme === 'dark'
      ? clampLuminance(color, DARK_DETAIL_LUMINANCE)
      : mixColors(screenBackground, color, LIGHT_DETAIL_SEED_RATIO);
  return { colors: [topColor, screenBackground], locations: [0, 1] };
}
