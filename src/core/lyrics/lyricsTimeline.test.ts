import { buildLyricsTimeline, EMPTY_TIMELINE, findCueIndex } from './lyricsTimeline';
import { parseLrcDocument } from './parseLrcDocument';

function buildTimeline(lrcText) {
  return buildLyricsTimeline(parseLrcDocument(lrcText));
}

test.each([
  [0, 0, 'upcoming'],
  [9_999, 0, 'upcoming'],
  [10_000, 0, 'active'],
  [13_500, 0, 'active'],
  [14_000, 1, 'active'],
  [16_000, 2, 'upcoming'],
  [18_000, 2, 'active'],
  [20_000, 2, 'ended'],
])('at %i ms, line %i is %s', (positionMs, lineIndex, phase) => {
  const { cues } = buildTimeline('[00:10]a<00:13>\n[00:14]b\n[00:16]\n[00:18]c\n[00:20]');

  expect(cues[findCueIndex(cues, positionMs)]).toMatchObject({ lineIndex, phase });
});

test('counts in the first line', () => {
  expect(buildTimeline('[00:02]a').lines[0].hasCountIn).toBe(true);
});

test.each([
  ['[00:10]a<00:12>\n[00:16.99]b', false],
  ['[00:10]a<00:12>\n[00:17]b', true],
  ['[00:10]a\n[00:12]\n[00:17]b', true],
  ['[00:10]a\n[00:19]b', false],
  ['[00:10]a\n[00:40]b', true],
])('the second line of %j has a count-in: %s', (lrcText, hasCountIn) => {
  expect(buildTimeline(lrcText).lines[1].hasCountIn).toBe(hasCountIn);
});

test('ends a line without an end time at the next line', () => {
  expect(buildTimeline('[00:10]a\n[00:14]b').lines[0].endMs).toBe(14_000);
});

test('gives the last line the duration of the line before it', () => {
  expect(buildTimeline('[00:10]a\n[00:14]b').lines[1].endMs).toBe(18_000);
});

test('sorts lines that the server sends out of order', () => {
  const lines = [
    { startMs: 9_000, text: 'b' },
    { startMs: 2_000, text: 'a' },
  ];

  const timeline = buildLyricsTimeline({ isSynced: true, lines });

  expect(timeline.lines.map((line) => line.text)).toEqual(['a', 'b']);
});

test('has no cues for unsynced lyrics', () => {
  expect(buildTimeline('a\nb').cues).toEqual([]);
});

test('treats time tags without any text as no lyrics', () => {
  expect(buildTimeline('[00:01]\n[00:02]')).toBe(EMPTY_TIMELINE);
});
