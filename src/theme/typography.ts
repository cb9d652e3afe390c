import type { TextStyle } from 'react-native';

/** Android resolves a family by file name and iOS by PostScript name; the two are equal here. */
export const fontFamilies = {
  medium: 'Figtree-Medium',
  semiBold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
  extraBold: 'Figtree-ExtraBold',
} as const;

/** The default `maxFontSizeMultiplier`. It equals Android's largest scale; iOS goes up to 3.6. */
export const MAX_FONT_SCALE = 2;

/** The `maxFontSizeMultiplier` of text in bars and other fixed-height containers. */
export const BAR_MAX_FONT_SCALE = 1.3;

const { medium, semiBold, bold, extraBold } = fontFamilies;

export const typography = {
  displayLarge: { fontFamily: extraBold, fontSize: 34, lineHeight: 40, letterSpacing: -0.8 },
  headlineLarge: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  headlineSmall: { fontFamily: bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  titleLarge: { fontFamily: bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  titleMedium: { fontFamily: semiBold, fontSize: 17, lineHeight: 22 },
  titleSmall: { fontFamily: semiBold, fontSize: 15, lineHeight: 20 },
  bodyMedium: { fontFamily: medium, fontSize: 15, lineHeight: 20 },
  bodySmall: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  labelLarge: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  labelMedium: { fontFamily: medium, fontSize: 12, lineHeight: 16 },
  labelSmall: { fontFamily: bold, fontSize: 11, lineHeight: 14 },
  overline: {
    fontFamily: bold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
