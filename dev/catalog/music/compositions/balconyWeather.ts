import type { Composition } from '../composition';

export const BALCONY_WEATHER: Composition = {
  id: 'balcony-weather',
  style: 'swing',
  beatsPerMinute: 112,
  transposeSemitones: 1,
  hiResSampleRateHz: 96_000,
  phrases: [
    { chords: ['Dm7', 'G7'] },
    {
      chords: ['Cmaj7', 'Am7'],
      melody: 'G-GBe-ed|c-e-A--.',
      lyric: 'Ice in the glass and the blinds half down',
    },
    { chords: ['Dm7', 'G7'], melody: 'A-Acf-e-|d-----..', lyric: 'No-bod-y knows we’re here' },
    {
      chords: ['Em7', 'Am7'],
      melody: 'B-Bdg-ge|e-d-c--.',
      lyric: 'Palm shad-ows swim on the bed-room wall',
    },
    { chords: ['Dm7', 'G'], melody: 'd-e-f-ec|d-----..', lyric: 'Slow-est day of the year' },
    {
      chords: ['Fmaj7', 'Em7'],
      melody: 'cegga-e-|g-de---.',
      lyric: 'It’s bal-co-ny weath-er, stay a while',
    },
    { chords: ['Dm7', 'Cmaj7'], melody: '.Adef-ed|e-----..', lyric: 'Let all the tax-is go by' },
    {
      chords: ['Fmaj7', 'Am7'],
      melody: 'cegga-g-|e-dc---.',
      lyric: 'We’ll hand in the key some oth-er day',
    },
    {
      chords: ['Dm7', 'G7', 'C'],
      melody: '.Adef---|d---B---|c-----..',
      lyric: 'And keep our piece of the sky',
    },
  ],
};
