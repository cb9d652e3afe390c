import { MAX_CHANNEL_VALUE, mixColors, parseHexColor } from './hexColor';

const BLACK = '#000000';
const BLACK_RATIO_STEP = 0.04;

function linearizeChannel(channel: number): number {
  const value = channel / MAX_CHANNEL_VALUE;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

/** Relative luminance as defined by WCAG 2: 0 for black, 1 for white. */
export function getRelativeLuminance(color: string): number {
  const { red, green, blue } = parseHexColor(color);
  return (
    0.2126 * linearizeChannel(red) +
    0.7152 * linearizeChannel(green) +
    0.0722 * linearizeChannel(blue)
  );
}

/** Mixes black into `color` until its relative luminance is at most `maximumLuminance`. */
export function clampLuminance(color: string, maximumLuminance: number): string {
  for (let blackRatio = 0; blackRatio < 1; blackRatio += BLACK_RATIO_STEP) {
    const darkenedColor = mixColors(color, BLACK, blackRatio);
    if (getRelativeLuminance(darkenedColor) <= maximumLuminance) return darkenedColor;
  }
  return BLACK;
}
