export interface LyricWord {
  startMs: number;
  endMs: number;
  /** Includes the spacing that follows the word, so the words of a line join to its text. */
  text: string;
}

export interface LyricLine {
  startMs: number;
  endMs?: number;
  text: string;
  words?: LyricWord[];
  phoneticText?: string;
  translation?: string;
}

export interface Lyrics {
  /** False for plain text, whose lines all start at 0. */
  isSynced: boolean;
  lines: LyricLine[];
}
