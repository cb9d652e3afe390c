import fc from 'fast-check';

import { mixColors } from '@/core/color/hexColor';
import { getRelativeLuminance } from '@/core/color/luminance';

import { darkColors } from './colors';
import { createLyricsGradient, createNowPlayingGradient } from './gradients';
import { themes } from './themes';

const MIN_TEXT_CONTRAST = 4.5;

/** The WCAG contrast ratio of `textColor` (#RRGGBB or #RRGGBBAA) drawn on `backgroundColor`. */
function getContrastRatio(textColor: string, backgroundColor: string) {
  const opacity = parseInt(textColor.slice(7) || 'FF', 16) / 255;
  const compositeColor = mixColors(backgroundColor, textColor.slice(0, 7), opacity);
  const luminances = [compositeColor, backgroundColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.values(themes))('$colorScheme theme', ({ colors }) => {
  // Of the neutral backgrounds, containerHigh is the closest to the text colors.
  test.each([
    ['contentPrimary', 'containerHigh'],
    ['contentSecondary', 'containerHigh'],
    ['accentContent', 'containerHigh'],
    ['accentContent', 'accentContainer'],
    ['onAccentSolid', 'accentSolid'],
    ['hiResContent', 'hiResContainer'],
    ['errorContent', 'errorContainer'],
    ['onInverse', 'inverseContainer'],
  ])('%s on %s meets the minimum contrast', (textToken, backgroundToken) => {
    const contrastRatio = getContrastRatio(colors[textToken], colors[backgroundToken]);

    expect(contrastRatio).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

test.each([
  ['playerContentSecondary', createNowPlayingGradient],
  ['accentContent', createNowPlayingGradient],
  ['playerContentInactive', createLyricsGradient],
])('%s meets the minimum contrast for any seed color', (textToken, createGradient) => {
  fc.assert(
    fc.property(fc.stringMatching(/^#[0-9A-F]{6}$/), (seedColor) => {
      const [lightestColor] = createGradient(seedColor).colors;
      const contrastRatio = getContrastRatio(darkColors[textToken], lightestColor);

      expect(contrastRatio).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    }),
    { seed: 1 },
  );
});
