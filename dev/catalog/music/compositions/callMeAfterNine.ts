import type { Composition } from '../composition';

export const CALL_ME_AFTER_NINE: Composition = {
  id: 'call-me-after-nine',
  style: 'pop',
  beatsPerMinute: 120,
  transposeSemitones: 3,
  hiResSampleRateHz: 96_000,
  phrases: [
    { chords: ['C', 'G'] },
    {
      chords: ['C', 'Am7'],
      melody: 'g-eeg-e-|eedc---.',
      lyric: 'Two bars of sig-nal out on the stairs',
    },
    { chords: ['Fmaj7', 'G'], melody: '.Acce-dc|d-----..', lyric: 'A plas-tic star on a string' },
    {
      chords: ['C', 'Am7'],
      melody: '.Gceg-ed|e-dc---.',
      lyric: 'I read your mes-sage a hun-dred times',
    },
    { chords: ['Dm7', 'G'], melody: '.Addf-ec|d-----..', lyric: 'Just wait-ing for it to ring' },
    { chords: ['Fmaj7', 'G'], melody: 'a-a-a-e-|g-ed---.', lyric: 'Call me af-ter nine to-night' },
    {
      chords: ['Em7', 'Am7'],
      melody: '.deeg-ed|e-----..',
      lyric: 'When all the min-utes are free',
    },
    { chords: ['Dm7', 'G'] },
    {
      chords: ['Fmaj7', 'Em7'],
      melody: 'a-a-a-e-|g-de---.',
      lyric: 'Tell me noth-ing, take your time',
    },
    {
      chords: ['Dm7', 'G', 'C'],
      melody: '.Adef---|d---B---|c-----..',
      lyric: 'And fall a-sleep here with me',
    },
  ],
};
