import { darkColors, lightColors, type ThemeColors } from './colors';
import { radii, sizes, spacing } from './dimensions';
import { motion, shadows } from './effects';
import { fontFamilies, typography } from './typography';

const sharedTokens = { fontFamilies, typography, spacing, radii, sizes, shadows, motion };

export type ColorScheme = 'light' | 'dark';
export type Theme = typeof sharedTokens & { colorScheme: ColorScheme; colors: ThemeColors };

export const themes: Record<ColorScheme, Theme> = {
  light: { ...sharedTokens, colorScheme: 'light', colors: lightColors },
  dark: { ...sharedTokens, colorScheme: 'dark', colors: darkColors },
};
