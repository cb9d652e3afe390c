import type { Composition } from '../composition';

export const AFTER_THE_LAST_TRAIN: Composition = {
  id: 'after-the-last-train',
  style: 'swing',
  beatsPerMinute: 108,
  transposeSemitones: -4,
  hiResSampleRateHz: 192_000,
  phrases: [
    { chords: ['Dm7', 'G7'] },
    { chords: ['Cmaj7', 'Am7'], melody: 'e--dB-G-|A-ce---.' },
    { chords: ['Dm7', 'G7'], melody: 'f--ec-A-|B-df---.' },
    { chords: ['Em7', 'A7'], melody: 'g--ed-B-|A-eg---.' },
    { chords: ['Dm7', 'G7'], melody: 'f-edA-c-|d-----..' },
    { chords: ['Fmaj7', 'Em7'], melody: '.cega-ge|g--ed-B.' },
    { chords: ['Dm7', 'Cmaj7'], melody: '.Acef-ed|e--dB-G.' },
    { chords: ['Fmaj7', 'Am7'], melody: 'A-ceg-a-|e--dc-A.' },
    { chords: ['Dm7', 'G7', 'C'], melody: 'f-edA-c-|d---B---|c-----..' },
  ],
};
