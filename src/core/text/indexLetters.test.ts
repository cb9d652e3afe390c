import { createSortKey } from './createSortKey';
import { distributeLetters, getIndexLetter, getOfferedLetters } from './indexLetters';

test.each([
  ['été', 'E'],
  ['The Last Pine', 'L'],
  ['Theme', 'T'],
  ['(Untitled)', 'U'],
  ['ガラス', 'か'],
  ['ﾊﾟﾚｰﾄﾞ', 'は'],
  ['「さくら」', 'さ'],
  ['ヴィーナス', 'あ'],
  ['八月', '#'],
  ['504', '#'],
  ['...', '#'],
])('indexes %s under %s', (name, expectedLetter) => {
  expect(getIndexLetter(createSortKey(name))).toBe(expectedLetter);
});

test('offers no kana rows for a list without kana', () => {
  expect(getOfferedLetters(['A', '#']).join('')).toBe('ABCDEFGHIJKLMNOPQRSTUVWXYZ#');
});

test('offers every kana row for a list that has one', () => {
  expect(getOfferedLetters(['A', 'さ']).join('')).toMatch(/Zあかさたなはまやらわ#$/);
});

test.each([
  [5, ['A', 'B', 'C', 'D', 'E']],
  [4, ['AB', 'CD', 'E']],
  [0, []],
])('distributes five letters over at most %i slots', (maxSlotCount, expectedSlots) => {
  const slots = distributeLetters([...'ABCDE'], maxSlotCount);

  expect(slots.map((slot) => slot.join(''))).toEqual(expectedSlots);
});
