import { buildLyricLines } from './buildLyricLines';
import { AFTER_THE_LAST_TRAIN } from './compositions/afterTheLastTrain';
import { LAST_FERRY_HOME } from './compositions/lastFerryHome';
import { TIDE_TABLES } from './compositions/tideTables';
import { DEMO_COMPOSITIONS } from './demoCompositions';

const SONGS = DEMO_COMPOSITIONS.filter((composition) => composition !== AFTER_THE_LAST_TRAIN);

function buildComposition(melody, lyric) {
  return { style: 'pop', beatsPerMinute: 120, phrases: [{ chords: ['C'], melody, lyric }] };
}

test('times each word by the notes of its syllables', () => {
  const [line] = buildLyricLines(buildComposition('.cd-e--.', 'win-ter coat'));

  expect(line.words).toEqual([
    { text: 'winter ', startMs: 250, endMs: 1000 },
    { text: 'coat', startMs: 1000, endMs: 1750 },
  ]);
});

test('refuses a lyric whose syllable count differs from the note count', () => {
  expect(() => buildLyricLines(buildComposition('c---e---', 'win-ter coat'))).toThrow(
    '3 syllables for 2 notes',
  );
});

test('joins Japanese words without spaces', () => {
  expect(buildLyricLines(TIDE_TABLES)[0].text).toBe('朝の港に風が吹く');
});

test.each(SONGS)('$id has an intro of at least 4 s', (composition) => {
  expect(buildLyricLines(composition)[0].startMs).toBeGreaterThanOrEqual(4_000);
});

test('Last Ferry Home has a break of more than 5 s', () => {
  const [lineBeforeBreak, lineAfterBreak] = buildLyricLines(LAST_FERRY_HOME).slice(5);

  expect(lineAfterBreak.startMs - lineBeforeBreak.endMs).toBeGreaterThan(5_000);
});
