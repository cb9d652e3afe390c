import { clampLuminance, getRelativeLuminance } from './luminance';

test.each([
  ['#000000', 0],
  ['#FF0000', 0.2126],
  ['#808080', 0.2159],
  ['#FFFFFF', 1],
])('the relative luminance of %s is %d', (color, expectedLuminance) => {
  expect(getRelativeLuminance(color)).toBeCloseTo(expectedLuminance, 4);
});

test('keeps a color whose luminance is below maximumLuminance', () => {
  expect(clampLuminance('#102030', 0.055)).toBe('#102030');
});

test('darkens a color only to the first step at or below maximumLuminance', () => {
  expect(clampLuminance('#FF0000', 0.055)).toBe('#850000');
});

test('returns black when maximumLuminance is 0', () => {
  expect(clampLuminance('#FFFFFF', 0)).toBe('#000000');
});
