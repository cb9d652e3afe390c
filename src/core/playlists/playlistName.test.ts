import { getNameLength, isValidName, parseName } from './playlistName';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

test.each([
  ['an emoji', '🚗'],
  ['an emoji with a skin tone', '👍🏽'],
  ['a zero-width-joiner sequence', FAMILY_EMOJI],
  ['a flag', '🇯🇵'],
  ['a keycap', '1️⃣'],
  ['a kana with a combining mark', 'か\u3099'],
])('counts %s as one character', (_description, text) => {
  expect(getNameLength(text)).toBe(1);
});

test.each([
  ['1 character', 'a'],
  ['50 characters', 'a'.repeat(50)],
  ['50 characters between spaces', `  ${'a'.repeat(50)}  `],
  ['50 family emoji', FAMILY_EMOJI.repeat(50)],
  ['50 flags', '🇯🇵'.repeat(50)],
])('accepts %s', (_description, text) => {
  expect(isValidName(text)).toBe(true);
});

test.each([
  ['an empty name', ''],
  ['only spaces', '   '],
  ['only ideographic spaces', '\u3000\u3000'],
  ['51 characters', 'a'.repeat(51)],
  ['51 flags', '🇯🇵'.repeat(51)],
])('rejects %s', (_description, text) => {
  expect(isValidName(text)).toBe(false);
});

test('parseName trims only the ends', () => {
  expect(parseName('  Night  drive\u3000')).toBe('Night  drive');
});

test('parseName reports the length of an invalid name', () => {
  expect(() => parseName('a'.repeat(51))).toThrow('name length 51 is outside 1 to 50');
});
