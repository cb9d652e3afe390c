interface RgbColor {
  red: number;
  green: number;
  blue: number;
}

export const MAX_CHANNEL_VALUE = 255;
const HEX_COLOR_PATTERN = /^#[0-9a-f]{6}$/i;

export function isHexColor(value: string): boolean {
  return HEX_COLOR_PATTERN.test(value);
}

export function parseHexColor(color: string): RgbColor {
  if (!isHexColor(color)) {
    throw new RangeError(`color "${color}" does not have the format #RRGGBB`);
  }
  return {
    red: parseInt(color.slice(1, 3), 16),
    green: parseInt(color.slice(3, 5), 16),
    blue: parseInt(color.slice(5, 7), 16),
  };
}

function formatChannels(channels: number[]): string {
  const hexDigits = channels.map((channel) => Math.round(channel).toString(16).padStart(2, '0'));
  return `#${hexDigits.join('').toUpperCase()}`;
}

/** Interpolates in sRGB: an `overlayRatio` of 0 returns `baseColor`, 1 returns `overlayColor`. */
export function mixColors(baseColor: string, overlayColor: string, overlayRatio: number): string {
  const base = parseHexColor(baseColor);
  const overlay = parseHexColor(overlayColor);
  const mixChannel = (channel: keyof RgbColor) =>
    base[channel] + (overlay[channel] - base[channel]) * overlayRatio;
  return formatChannels([mixChannel('red'), mixChannel('green'), mixChannel('blue')]);
}

/** Returns `color` as #RRGGBBAA, for an `opacity` from 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  const { red, green, blue } = parseHexColor(color);
  return formatChannels([red, green, blue, opacity * MAX_CHANNEL_VALUE]);
}
