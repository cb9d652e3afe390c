import { splitIntoPhrases } from './splitIntoPhrases';

test.each([
  ['words', 'I’m only  one, away', ['I’m', 'only', 'one,', 'away']],
  ['Japanese characters', '風が吹く', ['風', 'が', '吹', 'く']],
  ['small kana', 'ちょっと', ['ちょっ', 'と']],
  ['a prolonged sound mark', 'ギター', ['ギ', 'ター']],
  ['closing punctuation', '空、海。', ['空、', '海。']],
  ['ASCII punctuation after Japanese', '行こう!?', ['行', 'こ', 'う!?']],
  ['brackets', 'と「夢」を', ['と', '「夢」', 'を']],
  ['closing punctuation after a space', '夢 ！', ['夢 ！']],
  ['a Latin word inside Japanese', '君とdanceを', ['君', 'と', 'dance', 'を']],
  ['a decomposed voicing mark', 'か\u3099く', ['か\u3099', 'く']],
  ['a character outside the basic plane', '𠮷田', ['𠮷', '田']],
])('splits %s into unbreakable segments', (_form, text, expectedSegments) => {
  expect(splitIntoPhrases(text).flatMap((phrase) => phrase.segments)).toEqual(expectedSegments);
});

test.each([
  ['朝の港に風が吹く', ['朝の', '港に', '風が', '吹く']],
  ['ねえ、きいて', ['ねえ、', 'きいて']],
])('keeps the phrases of %s together', (text, expectedPhrases) => {
  expect(splitIntoPhrases(text).map(({ segments }) => segments.join(''))).toEqual(expectedPhrases);
});

test('marks only the phrases that a space follows', () => {
  const phrases = splitIntoPhrases('朝の港\u3000sky');

  expect(phrases.map((phrase) => phrase.hasTrailingSpace)).toEqual([false, true, false]);
});
