import type { TimeRange } from '@/core/playback/timeRange';

import type { LyricWord } from './lyrics';
import type { TimelineLine } from './lyricsTimeline';
import { splitIntoPhrases, type Phrase } from './splitIntoPhrases';

/** Every segment is a native view, so a longer line is shown as one text without a fill. */
const MAX_FILLED_LINE_LENGTH = 200;
/** Hebrew and Arabic, whose words a left-to-right row of views would reverse. */
const RIGHT_TO_LEFT_PATTERN = /[\u05d0-\u06d3]/;

export interface FillSegment {
  text: string;
  /** When each character of `text` is sung. */
  characterRanges: TimeRange[];
}

function countCharacters(text: string): number {
  return [...text.replace(/\s/g, '')].length;
}

function divideByCharacter({ startMs, endMs, text }: LyricWord): TimeRange[] {
  const characterCount = countCharacters(text);
  const characterDurationMs = (endMs - startMs) / characterCount;
  return Array.from({ length: characterCount }, (_, index) => ({
    startMs: startMs + index * characterDurationMs,
    endMs: startMs + (index + 1) * characterDurationMs,
  }));
}

function listCharacterRanges(line: TimelineLine): TimeRange[] {
  const wordRanges = line.words?.flatMap(divideByCharacter) ?? [];
  const doWordsCoverText = wordRanges.length === countCharacters(line.text);
  return doWordsCoverText ? wordRanges : divideByCharacter(line);
}

export function canFillText(text: string): boolean {
  return text.length <= MAX_FILLED_LINE_LENGTH && !RIGHT_TO_LEFT_PATTERN.test(text);
}

export function buildFillPhrases(line: TimelineLine): Phrase<FillSegment>[] {
  const remainingRanges = listCharacterRanges(line);
  return splitIntoPhrases(line.text).map(({ segments, hasTrailingSpace }) => ({
    hasTrailingSpace,
    segments: segments.map((text) => ({
      text,
      characterRanges: remainingRanges.splice(0, countCharacters(text)),
    })),
  }));
}

/** Returns the sung part of a segment, from 0 to 1. */
export function getFillRatio(characterRanges: readonly TimeRange[], positionMs: number): number {
  'worklet';
  let sungCharacterCount = 0;
  for (const { startMs, endMs } of characterRanges) {
    if (positionMs >= endMs) sungCharacterCount += 1;
    else if (positionMs > startMs) sungCharacterCount += (positionMs - startMs) / (endMs - startMs);
  }
  return sungCharacterCount / characterRanges.length;
}
