import type { LyricLine, Lyrics } from './lyrics';

const MIN_COUNT_IN_BREAK_MS = 5_000;
/** For a line without an end time: the rest of a longer interval is an instrumental break. */
const MAX_ESTIMATED_DURATION_MS = 10_000;

export interface TimelineLine extends LyricLine {
  endMs: number;
  hasCountIn: boolean;
}

/** From `startMs` until the next cue, the line at `lineIndex` is in focus. */
export interface LyricCue {
  startMs: number;
  lineIndex: number;
  /** `upcoming` during the intro and a break, `ended` after the last line. */
  phase: 'upcoming' | 'active' | 'ended';
}

export interface LyricsTimeline {
  isSynced: boolean;
  /** Only unsynced lyrics have empty lines, between their stanzas. */
  lines: TimelineLine[];
  /** Ascending, and empty for unsynced lyrics. */
  cues: LyricCue[];
}

export const EMPTY_TIMELINE: LyricsTimeline = { isSynced: false, lines: [], cues: [] };

function hasText(line: LyricLine): boolean {
  return line.text.trim() !== '';
}

function resolveEndMs(line: LyricLine, next?: LyricLine, previous?: TimelineLine): number {
  // Nothing bounds the last line, so it is assumed to be as long as the one before it.
  const estimatedDurationMs =
    !next && previous ? previous.endMs - previous.startMs : MAX_ESTIMATED_DURATION_MS;
  const endMs = line.endMs ?? line.words?.at(-1)?.endMs ?? line.startMs + estimatedDurationMs;
  return Math.max(line.startMs, Math.min(endMs, next?.startMs ?? Infinity));
}

function buildSyncedTimeline(sortedLines: LyricLine[]): LyricsTimeline {
  const lines: TimelineLine[] = [];
  const cues: LyricCue[] = [];

  sortedLines.forEach((line, index) => {
    if (!hasText(line)) return;
    const previous = lines.at(-1);
    const breakStartMs = previous?.endMs ?? -Infinity;
    const hasCountIn = line.startMs - breakStartMs >= MIN_COUNT_IN_BREAK_MS;
    const followsEmptyLine = !hasText(sortedLines[index - 1] ?? line);

    if (hasCountIn || followsEmptyLine) {
      cues.push({ startMs: breakStartMs, lineIndex: lines.length, phase: 'upcoming' });
    }
    cues.push({ startMs: line.startMs, lineIndex: lines.length, phase: 'active' });
    const endMs = resolveEndMs(line, sortedLines[index + 1], previous);
    lines.push({ ...line, endMs, hasCountIn });
  });

  // Without an empty line that ends it, the last line stays active for a held note.
  const holdMs = sortedLines.slice(-1).every(hasText) ? MIN_COUNT_IN_BREAK_MS : 0;
  const outroStartMs = (lines.at(-1)?.endMs ?? 0) + holdMs;
  cues.push({ startMs: outroStartMs, lineIndex: lines.length - 1, phase: 'ended' });
  return { isSynced: true, lines, cues };
}

export function buildLyricsTimeline({ isSynced, lines }: Lyrics): LyricsTimeline {
  if (!lines.some(hasText)) return EMPTY_TIMELINE;
  if (isSynced) {
    return buildSyncedTimeline([...lines].sort((first, second) => first.startMs - second.startMs));
  }
  const untimedLines = lines.map((line) => ({ ...line, endMs: 0, hasCountIn: false }));
  return { isSynced, lines: untimedLines, cues: [] };
}

/** Returns the index of the last cue that starts at or before `positionMs`, or -1. */
export function findCueIndex(cues: readonly LyricCue[], positionMs: number): number {
  let lowIndex = 0;
  let highIndex = cues.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if ((cues[middleIndex]?.startMs ?? Infinity) <= positionMs) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex - 1;
}
