import { buildFillPhrases, canFillText, getFillRatio } from './wordFill';

function listFillRatios(lineFields, positionMs) {
  return buildFillPhrases({ startMs: 0, endMs: 4_000, hasCountIn: false, ...lineFields })
    .flatMap((phrase) => phrase.segments)
    .map((segment) => getFillRatio(segment.characterRanges, positionMs));
}

test.each([
  [0, [0, 0]],
  [500, [0.5, 0]],
  [2_000, [1, 0]],
  [3_250, [1, 0.25]],
  [9_000, [1, 1]],
])('fills by word times at %i ms', (positionMs, expectedRatios) => {
  const words = [
    { startMs: 0, endMs: 1_000, text: 'to ' },
    { startMs: 3_000, endMs: 4_000, text: 'gold' },
  ];

  expect(listFillRatios({ text: 'to gold', words }, positionMs)).toEqual(expectedRatios);
});

test('shares the duration by character count in a line without word times', () => {
  expect(listFillRatios({ text: 'a sky' }, 2_500)).toEqual([1, 0.5]);
});

test('fills a timed Japanese word character by character', () => {
  const words = [{ startMs: 0, endMs: 2_000, text: '朝の' }];

  expect(listFillRatios({ text: '朝の', words }, 1_500)).toEqual([1, 0.5]);
});

test('ignores word times that do not cover the text', () => {
  const words = [{ startMs: 0, endMs: 100, text: 'a' }];

  expect(listFillRatios({ text: 'a sky', words }, 2_500)).toEqual([1, 0.5]);
});

test('fills a word without duration at once', () => {
  const words = [{ startMs: 1_000, endMs: 1_000, text: 'oh' }];

  expect(listFillRatios({ text: 'oh', words }, 1_000)).toEqual([1]);
});

test.each([
  ['right-to-left text', 'שלום עולם'],
  ['a line of more than 200 characters', 'あ'.repeat(201)],
])('does not fill %s', (_form, text) => {
  expect(canFillText(text)).toBe(false);
});
