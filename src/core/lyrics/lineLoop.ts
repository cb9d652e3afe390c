import type { TimeRange } from '@/core/playback/timeRange';

import type { TimelineLine } from './lyricsTimeline';

/** Lets the last note ring out, without repeating a whole instrumental break. */
const LOOP_TAIL_MS = 2_000;

export interface LineRange {
  firstIndex: number;
  lastIndex: number;
}

export type LineLoop =
  | { phase: 'off' | 'selectingFirst'; range?: undefined }
  /** While `selectingLast`, the range is the first line alone. */
  | { phase: 'selectingLast' | 'active'; range: LineRange };

export const NO_LOOP: LineLoop = { phase: 'off' };

export function isSelectingLines({ phase }: LineLoop): boolean {
  return phase === 'selectingFirst' || phase === 'selectingLast';
}

export function includesLine(range: LineRange | undefined, lineIndex: number): boolean {
  return range !== undefined && lineIndex >= range.firstIndex && lineIndex <= range.lastIndex;
}

/** The two lines may be chosen in either order, and the same line twice loops that line. */
export function addLineToSelection({ range }: LineLoop, lineIndex: number): LineLoop {
  const otherIndex = range?.firstIndex ?? lineIndex;
  return {
    phase: range ? 'active' : 'selectingLast',
    range: {
      firstIndex: Math.min(otherIndex, lineIndex),
      lastIndex: Math.max(otherIndex, lineIndex),
    },
  };
}

/** Returns the media time that an active loop repeats. */
export function getLoopTimeRange(
  loop: LineLoop,
  lines: readonly TimelineLine[],
  offsetMs: number,
): TimeRange | undefined {
  if (loop.phase !== 'active') return undefined;
  const firstLine = lines[loop.range.firstIndex];
  const lastLine = lines[loop.range.lastIndex];
  if (!firstLine || !lastLine) return undefined;

  const nextStartMs = lines[loop.range.lastIndex + 1]?.startMs ?? Infinity;
  const startMs = Math.max(0, firstLine.startMs - offsetMs);
  const endMs = Math.min(lastLine.endMs + LOOP_TAIL_MS, nextStartMs) - offsetMs;
  // An empty range would make the player seek on every progress event.
  return endMs > startMs ? { startMs, endMs } : undefined;
}
