import type { Composition } from '../composition';

export const STILL_WATER: Composition = {
  id: 'still-water',
  style: 'ballad',
  beatsPerMinute: 104,
  transposeSemitones: -1,
  hiResSampleRateHz: 96_000,
  phrases: [
    { chords: ['Fmaj7', 'C'] },
    { chords: ['Am7', 'Fmaj7'], melody: 'A-c-e-d-|c---A-..', lyric: 'Rain has left the gar-den' },
    { chords: ['C', 'G'], melody: 'G-c-e-c-|d-----..', lyric: 'Stones are shin-ing blue' },
    { chords: ['Am7', 'Em7'], melody: 'A-c-e-a-|g---e-..', lyric: 'Two bright fish are turn-ing' },
    { chords: ['Fmaj7', 'G'], melody: 'e-d-c-A-|G-----..', lyric: 'Like we used to do' },
    { chords: ['Fmaj7', 'C'], melody: 'a-g-a-e-|g-e-c-..', lyric: 'Lay it down on still wa-ter' },
    { chords: ['Dm7', 'Am7'], melody: 'd-e-f-d-|e-----..', lyric: 'Watch the rings grow wide' },
    { chords: ['Fmaj7', 'Em7'], melody: 'a-g-a-e-|g---e-..', lyric: 'Ev-ery-thing we car-ried' },
    {
      chords: ['Dm7', 'G', 'C'],
      melody: 'f---e-d-|d---B---|c-----..',
      lyric: 'Drifts to the oth-er side',
    },
  ],
};
