import type { Composition } from '../composition';

export const ROOM_504: Composition = {
  id: 'room-504',
  style: 'pop',
  beatsPerMinute: 110,
  transposeSemitones: 0,
  hiResSampleRateHz: 96_000,
  phrases: [
    { chords: ['Am7', 'G'] },
    {
      chords: ['Fmaj7', 'G'],
      melody: 'e-e-c-Ac|d-Bd---.',
      lyric: 'Five floors up and the lift is slow',
    },
    {
      chords: ['Em7', 'Am7'],
      melody: 'd-d-BG-B|c-BA---.',
      lyric: 'Some-one’s ket-tle be-gins to sing',
    },
    {
      chords: ['Dm7', 'G'],
      melody: '.Adef-ec|d-Bd---.',
      lyric: 'I count the win-dows a-cross the way',
    },
    {
      chords: ['C', 'Em7'],
      melody: 'e-e-ge-c|d-Be---.',
      lyric: 'Each one keep-ing a lit-tle moon',
    },
    {
      chords: ['Fmaj7', 'G'],
      melody: 'a-g-a-ge|g-ed---.',
      lyric: 'Leave the lamp on in five oh four',
    },
    {
      chords: ['Em7', 'Am7'],
      melody: '.degg-d-|e-dc---.',
      lyric: 'I’m on-ly one more street a-way',
    },
    {
      chords: ['Fmaj7', 'Am7'],
      melody: 'c-cdee-g|a-ge---.',
      lyric: 'All of the cit-y can fall a-sleep',
    },
    {
      chords: ['Dm7', 'G', 'C'],
      melody: '.Adef-a-|g---d---|c-----..',
      lyric: 'As long as your light stays a-wake',
    },
  ],
};
