import type { Composition } from '../composition';

export const LAST_FERRY_HOME: Composition = {
  id: 'last-ferry-home',
  style: 'ballad',
  beatsPerMinute: 116,
  transposeSemitones: -2,
  hiResSampleRateHz: 96_000,
  phrases: [
    { chords: ['Fmaj7', 'G'] },
    {
      chords: ['C', 'G'],
      melody: 'e-eeg-ec|d-Bd---.',
      lyric: 'Salt on the sleeve of my win-ter coat',
    },
    {
      chords: ['Am7', 'Em7'],
      melody: 'c-cde-c-|B-AG---.',
      lyric: 'One pa-per tick-et, fold-ed twice',
    },
    {
      chords: ['Fmaj7', 'C'],
      melody: '.Accc-dc|e-ge---.',
      lyric: 'The bridge lets go of the eve-ning sun',
    },
    {
      chords: ['Dm7', 'G'],
      melody: '.Adef-e-|d-cd---.',
      lyric: 'And ev-ery win-dow turns to gold',
    },
    {
      chords: ['Fmaj7', 'G'],
      melody: 'a-aga-ge|g-edd--.',
      lyric: 'Save me a seat on the last fer-ry home',
    },
    {
      chords: ['Em7', 'Am7'],
      melody: '.egeg-d-|e-dc---.',
      lyric: 'I’ll hum the part we nev-er wrote',
    },
    { chords: ['Dm7', 'G', 'C'] },
    {
      chords: ['Fmaj7', 'Em7'],
      melody: 'a-aga-ge|g-ede--.',
      lyric: 'Leave me a light at the end of the pier',
    },
    {
      chords: ['Dm7', 'G', 'C'],
      melody: '.Adef-e-|d---B---|c-----..',
      lyric: 'I’ll find you where the wa-ter slows',
    },
  ],
};
