import { applyOpacity, mixColors, parseHexColor } from './hexColor';

test('parses the channels of a hex color in either case', () => {
  expect(parseHexColor('#0d7A42')).toEqual({ red: 13, green: 122, blue: 66 });
});

test.each(['', 'green', '#FFF', '0D7A42', '#0D7A42FF'])('rejects the color "%s"', (color) => {
  expect(() => parseHexColor(color)).toThrow(`color "${color}" does not have the format #RRGGBB`);
});

test.each([
  [0, '#FF0000'],
  [0.2, '#CC0033'],
  [1, '#0000FF'],
])('mixes blue into red at overlayRatio %d to give %s', (overlayRatio, expectedColor) => {
  expect(mixColors('#FF0000', '#0000FF', overlayRatio)).toBe(expectedColor);
});

test.each([
  [0, '#0B0F0D00'],
  [0.5, '#0B0F0D80'],
])('appends opacity %d as an alpha channel', (opacity, expectedColor) => {
  expect(applyOpacity('#0B0F0D', opacity)).toBe(expectedColor);
});
