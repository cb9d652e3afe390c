import type { ChordName } from './chords';

/** A few bars in 4/4, written in C major, that carry at most one lyric line. */
export interface Phrase {
  /** One chord per bar. */
  chords: ChordName[];
  /**
   * One character per eighth note: a pitch (`G` to `B` in octave 4, `c` to `a` in octave 5), `-` to
   * hold it or `.` to rest. `|` separates bars.
   */
  melody?: string;
  /** Words separated by spaces. A word takes one melody note, plus one for each `-` in it. */
  lyric?: string;
  phoneticText?: string;
  translation?: string;
}

export interface Composition {
  id: string;
  style: 'ballad' | 'pop' | 'swing';
  beatsPerMinute: number;
  transposeSemitones: number;
  hiResSampleRateHz: 96_000 | 192_000;
  /** Joins the words of a lyric line; a space by default. */
  wordSeparator?: string;
  phrases: Phrase[];
}
