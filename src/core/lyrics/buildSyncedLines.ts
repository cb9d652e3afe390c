import type { LyricLine, LyricWord } from './lyrics';
import type { LrcLine, LrcWord } from './parseLrcLine';

/** For the last word of the document, when no tag closes it. */
const FINAL_WORD_DURATION_MS = 1_000;
/** Per source line, repetitions included. Their product would make the output quadratic. */
const MAX_TIMED_WORD_COUNT = 2_000;

/** One of the times at which a source line is sung. */
interface Occurrence {
  startMs: number;
  text: string;
  translation?: string;
  words: LrcWord[];
  /** The distance from the source line's first occurrence, for which `words` are timed. */
  wordShiftMs: number;
}

function appendUntimedLines(lrcLines: LrcLine[]): LrcLine[] {
  const timedLines: LrcLine[] = [];
  for (const line of lrcLines) {
    const timedLine = timedLines.at(-1);
    if (line.startTimesMs.length > 0) {
      timedLines.push({ ...line, words: [...line.words] });
    } else if (timedLine && line.text) {
      const suffix = timedLine.text ? `\n${line.text}` : line.text;
      const lastWord = timedLine.words.pop();
      if (lastWord) timedLine.words.push({ ...lastWord, text: lastWord.text + suffix });
      timedLine.text += suffix;
    }
  }
  return timedLines;
}

function listOccurrences({ startTimesMs, text, words }: LrcLine): Occurrence[] {
  const [firstStartMs = 0] = startTimesMs;
  const keepsWords = words.length * startTimesMs.length <= MAX_TIMED_WORD_COUNT;
  return startTimesMs.map((startMs) => ({
    startMs,
    text,
    words: keepsWords ? words : [],
    wordShiftMs: startMs - firstStartMs,
  }));
}

function mergeTranslations(occurrences: Occurrence[]): Occurrence[] {
  const originalsByStartMs = new Map<number, Occurrence>();
  for (const occurrence of occurrences) {
    const { startMs, text } = occurrence;
    const original = originalsByStartMs.get(startMs);
    if (!original?.text) {
      originalsByStartMs.set(startMs, occurrence);
    } else if (text && text !== original.text) {
      const translation = original.translation ? `${original.translation}\n${text}` : text;
      originalsByStartMs.set(startMs, { ...original, translation });
    }
  }
  return [...originalsByStartMs.values()];
}

function resolveWords({ words, wordShiftMs }: Occurrence, nextStartMs?: number): LyricWord[] {
  return words.map((word) => {
    const startMs = word.startMs + wordShiftMs;
    const defaultEndMs = nextStartMs ?? startMs + FINAL_WORD_DURATION_MS;
    const endMs = word.endMs === undefined ? defaultEndMs : word.endMs + wordShiftMs;
    return { startMs, endMs: Math.max(startMs, endMs), text: word.text };
  });
}

function buildLine(occurrence: Occurrence, next: Occurrence | undefined, offsetMs: number) {
  const applyOffset = (timeMs: number) => Math.max(0, timeMs - offsetMs);
  const words = resolveWords(occurrence, next?.startMs).map(({ startMs, endMs, text }) => ({
    startMs: applyOffset(startMs),
    endMs: applyOffset(endMs),
    text,
  }));
  const hasClosingTag = occurrence.words.at(-1)?.endMs !== undefined;

  const line: LyricLine = { startMs: applyOffset(occurrence.startMs), text: occurrence.text };
  if (hasClosingTag) line.endMs = words.at(-1)?.endMs;
  else if (line.text && next?.text === '') line.endMs = applyOffset(next.startMs);
  if (words.length > 0) line.words = words;
  if (occurrence.translation) line.translation = occurrence.translation;
  return line;
}

/** A positive `offsetMs` makes the lyrics come earlier. */
export function buildSyncedLines(lrcLines: LrcLine[], offsetMs: number): LyricLine[] {
  return mergeTranslations(appendUntimedLines(lrcLines).flatMap(listOccurrences))
    .sort((first, second) => first.startMs - second.startMs)
    .map((occurrence, index, sorted) => buildLine(occurrence, sorted[index + 1], offsetMs));
}
