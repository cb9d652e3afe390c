import type { Composition } from '../composition';

export const ANOTHER_MILE_OF_SKY: Composition = {
  id: 'another-mile-of-sky',
  style: 'pop',
  beatsPerMinute: 114,
  transposeSemitones: -3,
  hiResSampleRateHz: 96_000,
  phrases: [
    { chords: ['C', 'G'] },
    {
      chords: ['C', 'Fmaj7'],
      melody: 'c-ccG-c-|c-dcA--.',
      lyric: 'Map on the dash-board, fad-ing to white',
    },
    { chords: ['C', 'G'], melody: 'c-cde-c-|d-----..', lyric: 'Cof-fee gone cold at dawn' },
    {
      chords: ['Am7', 'Fmaj7'],
      melody: 'e-eee-c-|c-dcA--.',
      lyric: 'We missed the ex-it two towns a-go',
    },
    { chords: ['C', 'G'], melody: 'G-cde-g-|d-----..', lyric: 'Laughed, and kept driv-ing on' },
    { chords: ['Fmaj7', 'C'], melody: 'a-aga-g-|g-ec---.', lyric: 'Give me an-oth-er mile of sky' },
    { chords: ['Am7', 'G'], melody: 'e-e-a-e-|d-----..', lyric: 'One more hill to climb' },
    {
      chords: ['Fmaj7', 'C'],
      melody: 'cegga-a-|g-ec---.',
      lyric: 'Wher-ev-er this road is tak-ing us',
    },
    {
      chords: ['Dm7', 'G', 'C'],
      melody: '.Adef-e-|d-------|c-----..',
      lyric: 'We’ll get there in our own time',
    },
  ],
};
