import type { TextStyle } from 'react-native';

import { fontFamilies } from './typography';

const LINE_HEIGHT_RATIO = 1.25;
const LETTER_SPACING_RATIO = -0.018;

/** Lyrics have no fixed text style, because the user chooses their size. */
export function getLyricTextStyle(fontSize: number): TextStyle {
  return {
    fontFamily: fontFamilies.bold,
    fontSize,
    lineHeight: fontSize * LINE_HEIGHT_RATIO,
    letterSpacing: fontSize * LETTER_SPACING_RATIO,
  };
}
