import fc from 'fast-check';

import { parseLrcDocument } from './parseLrcDocument';

describe('time tags', () => {
  test.each([
    ['[00:01.5]', 1_500],
    ['[00:01.05]', 1_050],
    ['[00:01.005]', 1_005],
    ['[00:41]', 41_000],
    ['[0:41]', 41_000],
    ['[00:12:34]', 12_340],
    ['[01:02:03.50]', 3_723_500],
    ['[120:00.00]', 7_200_000],
  ])('reads %s as %i ms', (tag, startMs) => {
    expect(parseLrcDocument(`${tag}a`)).toEqual({
      isSynced: true,
      lines: [{ startMs, text: 'a' }],
    });
  });
});

describe('offset tag', () => {
  test.each([
    ['[offset:+500]\n[00:02.00]a', 1_500],
    ['[offset:500]\n[00:02.00]a', 1_500],
    ['[offset:-500]\n[00:02.00]a', 2_500],
    ['[offset:+500]\n[00:00.20]a', 0],
    ['[offset: 500 ]\n[00:02.00]a', 1_500],
    ['[offset:abc]\n[00:02.00]a', 2_000],
    ['[00:02.00]a\n[offset:500]', 1_500],
    ['[00:02.00]a\n[Offset:500]', 1_500],
    ['[00:02.00]a\n[OFFSET:500]', 1_500],
  ])('starts the line of %j at %i ms', (text, startMs) => {
    expect(parseLrcDocument(text).lines).toEqual([{ startMs, text: 'a' }]);
  });

  test('shifts the words with their line', () => {
    const { lines } = parseLrcDocument('[offset:500]\n[00:01.00]<00:01.00>a<00:02.00>');

    expect(lines[0].words).toEqual([{ startMs: 500, endMs: 1_500, text: 'a' }]);
  });

  test('does not turn lines that it clamps to zero into translations', () => {
    const { lines } = parseLrcDocument('[offset:900]\n[00:00.20]a\n[00:00.60]b');

    expect(lines.map((line) => line.text)).toEqual(['a', 'b']);
  });
});

describe('lines', () => {
  test.each([
    ['repeated tags', '[00:05.00] [00:25.00]a', ['5000 a', '25000 a']],
    ['lines out of order', '[00:09.00]a\n[00:02.00]b', ['2000 b', '9000 a']],
    ['metadata on any line', '[ti:x]\n[00:01.00]a\n[by:y]\n[00:02.00]b', ['1000 a', '2000 b']],
    ['capitalized metadata keys', '[00:01.00]a\n[Ti:x][Length: 03:20]\n[Artist:y]', ['1000 a']],
    ['a section label after metadata', '[00:01.00]a\n[Tool:x][Verse: Bo]', ['1000 a\n[Verse: Bo]']],
    ['metadata that holds brackets', '[00:01.00]a\n[al:x [Live]]', ['1000 a']],
    ['metadata before a time tag', '[ti:x][00:01.00]a', ['1000 a']],
    ['other brackets', '[00:01.00][Chorus] a', ['1000 [Chorus] a']],
    ['a malformed word tag', '[00:01.00]a <00:xx>b', ['1000 a <00:xx>b']],
    ['an untimed line after a timed one', '[00:01.00]a\nb', ['1000 a\nb']],
    ['text before the first tag', 'Title\n[00:01.00]a', ['1000 a']],
    ['blank lines', '[00:01.00]a\n\n[00:02.00]b\n', ['1000 a', '2000 b']],
    ['CRLF', '[00:01.00]a\r\n[00:02.00]b', ['1000 a', '2000 b']],
    ['CR', '[00:01.00]a\r[00:02.00]b', ['1000 a', '2000 b']],
    ['indentation', '  [00:01.00] a ', ['1000 a']],
    ['no-break spaces', '[00:01.00]a\u00a0b', ['1000 a b']],
    ['a byte order mark', '\ufeff[00:01.00]a', ['1000 a']],
    ['a singer mark', '[00:01.00]v1: a\n[00:02.00]F: b', ['1000 a', '2000 b']],
    ['word tags only', '<00:01.00>a <00:01.60>b', ['1000 a b']],
  ])('reads %s', (_form, text, expectedLines) => {
    const { lines } = parseLrcDocument(text);

    expect(lines.map((line) => `${line.startMs} ${line.text}`)).toEqual(expectedLines);
  });

  test('keeps an empty timed line, which ends the previous line', () => {
    expect(parseLrcDocument('[00:01.00]a\n[00:02.00]').lines).toEqual([
      { startMs: 1_000, endMs: 2_000, text: 'a' },
      { startMs: 2_000, text: '' },
    ]);
  });
});

describe('equal timestamps', () => {
  test.each([
    ['an adjacent line', '[00:01.00]空\n[00:01.00]sky', 'sky'],
    ['an appended line', '[00:01.00]空\n[00:02.00]海\n[00:01.00]sky', 'sky'],
    ['several lines', '[00:01.00]空\n[00:01.00]sora\n[00:01.00]sky', 'sora\nsky'],
    ['a line after an empty first one', '[00:01.00]\n[00:01.00]空\n[00:01.00]sky', 'sky'],
  ])('takes the translation from %s', (_form, text, translation) => {
    expect(parseLrcDocument(text).lines[0]).toEqual({ startMs: 1_000, text: '空', translation });
  });

  test('ignores a duplicate of the original', () => {
    const { lines } = parseLrcDocument('[00:01.00]a\n[00:01.00]a');

    expect(lines).toEqual([{ startMs: 1_000, text: 'a' }]);
  });
});

describe('word tags', () => {
  const describeWords = (line) =>
    line.words.map(({ startMs, endMs, text }) => `${startMs}-${endMs} ${text}`);

  test.each([
    ['no closing tag', '[00:01.00]<00:01.00>a <00:01.60>b', ['1000-1600 a ', '1600-3000 b']],
    [
      'a closing tag',
      '[00:01.00]<00:01.00>a <00:01.60>b<00:02.20>',
      ['1000-1600 a ', '1600-2200 b'],
    ],
    ['an untagged first word', '[00:01.00]a <00:01.60>b', ['1000-1600 a ', '1600-3000 b']],
    ['syllables', '[00:01.00]<00:01.00>a<00:01.60>b', ['1000-1600 a', '1600-3000 b']],
    ['a pause', '[00:01.00]a<00:01.30> <00:01.60>b', ['1000-1300 a ', '1600-3000 b']],
    [
      'a space after each tag',
      '[00:01.00] <00:01.20> a<00:01.60> b',
      ['1200-1600 a ', '1600-3000 b'],
    ],
    ['a singer mark', '[00:01.00]v2:<00:01.20>a', ['1200-3000 a']],
    ['square tags', '[00:01.00]さ[00:01.40]く[00:02.00]', ['1000-1400 さ', '1400-2000 く']],
  ])('times the words of a line with %s', (_form, text, expectedWords) => {
    const { lines } = parseLrcDocument(`${text}\n[00:03.00]next`);

    expect(describeWords(lines[0])).toEqual(expectedWords);
  });

  test.each([
    ['[00:01.00]<00:01.00>a <00:01.60>b', 'a b'],
    ['[00:01.00]さ[00:01.40]く', 'さく'],
  ])('keeps the spacing of %s and adds none', (text, expectedText) => {
    expect(parseLrcDocument(text).lines[0].text).toBe(expectedText);
  });

  test.each(['[00:01.00]a<00:02.20>', '[00:01.00]a[00:02.20]'])(
    'ends the line at the final tag of %s',
    (text) => {
      expect(parseLrcDocument(text).lines[0].endMs).toBe(2_200);
    },
  );

  test('shifts the words of a repeated line', () => {
    const { lines } = parseLrcDocument('[00:01.00][00:21.00]<00:01.00>a<00:02.00>');

    expect(lines.map(describeWords)).toEqual([['1000-2000 a'], ['21000-22000 a']]);
  });

  test('keeps only the text of a line whose repetitions hold too many words', () => {
    const text = `[00:01.00][00:02.00]${'<00:01.00>a'.repeat(1_001)}`;

    expect(parseLrcDocument(text).lines[0]).toEqual({ startMs: 1_000, text: 'a'.repeat(1_001) });
  });
});

describe('unsynced lyrics', () => {
  test.each([
    ['plain text', 'a\nb', ['a', 'b']],
    ['tags that are all zero', '[00:00.00]a\n[00:00.00]b', ['a', 'b']],
    ['stanzas', '\na\n\n\nb\n\n', ['a', '', 'b']],
    ['a section label', '[ti:x]\n[Chorus: Mika]\na', ['[Chorus: Mika]', 'a']],
    ['blank input', ' \n\t\n', []],
  ])('reads %s', (_form, text, expectedTexts) => {
    expect(parseLrcDocument(text)).toEqual({
      isSynced: false,
      lines: expectedTexts.map((lineText) => ({ startMs: 0, text: lineText })),
    });
  });
});

test('returns words that join to the text of their line, for any mix of tags', () => {
  const tokens = ['[00:01.00]', '[00:09.5]', '<00:02.00>', 'v1:', '[', ']', 'a', '空', ' ', '\n'];
  const documents = fc.string({ unit: fc.constantFrom(...tokens), maxLength: 30, size: 'max' });

  fc.assert(
    fc.property(documents, (document) =>
      parseLrcDocument(document).lines.every(
        ({ text, words }) => !words || words.map((word) => word.text).join('') === text,
      ),
    ),
    { seed: 1, numRuns: 500 },
  );
});
