import fc from 'fast-check';

import { splitByMatches } from './splitByMatches';

function bracketMatches(text, query) {
  return splitByMatches(text, query)
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

test.each([
  ['a word in another case', 'After the Last Train', 'last', 'After the [Last] Train'],
  ['words in any order', 'Last Ferry Home', 'home last', '[Last] Ferry [Home]'],
  ['every occurrence', 'La La Land', 'la', '[La] [La] [La]nd'],
  ['overlapping words as one', 'Harbour', 'harb rbou', '[Harbou]r'],
  ['a letter with its combining accent', 'Cafe\u0301 Noir', 'cafe', '[Cafe\u0301] Noir'],
  ['text after a removed accent', 'Cafe\u0301 Noir', 'noir', 'Cafe\u0301 [Noir]'],
  ['text after a character that expands', 'Straße ﬁve Süd', 'sud', 'Straße ﬁve [Süd]'],
  ['a word across its apostrophe', 'Don’t Stop', 'dont', '[Don’t] Stop'],
  ['half-width kana with its voicing mark', 'ｶﾞﾗｽのﾊﾞﾗ', 'ばら', 'ｶﾞﾗｽの[ﾊﾞﾗ]'],
  ['text after voiced kana', 'ガラスの靴', '靴', 'ガラスの[靴]'],
  ['text after an emoji', '🚗 Drive', 'dri', '🚗 [Dri]ve'],
  ['nothing without a match', 'Breakwater', 'ferry', 'Breakwater'],
])('marks %s', (_subject, text, query, expectedText) => {
  expect(bracketMatches(text, query)).toBe(expectedText);
});

test('never changes the text', () => {
  const anyText = fc.string({ unit: 'grapheme' });
  fc.assert(
    fc.property(anyText, anyText, (prefix, query) => {
      const segments = splitByMatches(prefix + query, query);

      expect(segments.map((segment) => segment.text).join('')).toBe(prefix + query);
    }),
    { seed: 1 },
  );
});
