import type { Composition } from './composition';
import { scheduleMelody, type TimeRange } from './timeline';

interface TimedWord extends TimeRange {
  text: string;
}

export interface TimedLine extends TimedWord {
  words: TimedWord[];
  phoneticText?: string;
  translation?: string;
}

function mergeRanges(ranges: TimeRange[]): TimeRange {
  return {
    startMs: Math.min(...ranges.map((range) => range.startMs)),
    endMs: Math.max(...ranges.map((range) => range.endMs)),
  };
}

function alignWords(lyric: string, notes: TimeRange[], wordSeparator: string): TimedWord[] {
  const syllableCount = lyric.split(/[ -]/).length;
  if (syllableCount !== notes.length) {
    throw new Error(`lyric "${lyric}" has ${syllableCount} syllables for ${notes.length} notes`);
  }
  const remainingNotes = [...notes];
  return lyric.split(' ').map((word) => {
    const wordNotes = remainingNotes.splice(0, word.split('-').length);
    const suffix = remainingNotes.length > 0 ? wordSeparator : '';
    return { ...mergeRanges(wordNotes), text: word.replaceAll('-', '') + suffix };
  });
}

/** Takes each word's time from its melody notes, so lyrics and audio cannot drift apart. */
export function buildLyricLines(composition: Composition): TimedLine[] {
  return scheduleMelody(composition).flatMap(({ phrase, events }) => {
    const { lyric, phoneticText, translation } = phrase;
    if (!lyric) return [];
    const words = alignWords(lyric, events, composition.wordSeparator ?? ' ');
    const text = words.map((word) => word.text).join('');
    return { ...mergeRanges(words), text, words, phoneticText, translation };
  });
}
