import { buildSyncedLines } from './buildSyncedLines';
import type { LyricLine, Lyrics } from './lyrics';
import { parseLrcLine, type LrcLine } from './parseLrcLine';

const LINE_BREAK_PATTERN = /\r\n|\r|\n/;
/** Common in text copied from a web page, where it would keep a line from wrapping at words. */
const NO_BREAK_SPACE_PATTERN = /\u00a0/g;
const OFFSET_TAG_PATTERN = /\[offset: *([+-]?\d{1,9}) *\]/i;
/** Sticky, so it matches only the `[key:value]` tags that start a line. A value may hold brackets. */
const LEADING_TAG_PATTERN = /\[([A-Za-z#]+):[^[\]]*(?:\[[^[\]]*\][^[\]]*)*\]\s*/gy;
const CAPITALIZED_WORD_PATTERN = /^[A-Z][a-z]{2}/;
/** The two-letter keys, such as `ti` and `ar`, are too short to be taken for a section label. */
const LONG_METADATA_KEY_PATTERN =
  /^(?:album|artist|author|encoding|language|length|offset|title|tool|version)$/i;

/** True for the key of a tag such as `[Chorus: Mika]`. */
function isSectionLabel(key: string): boolean {
  return CAPITALIZED_WORD_PATTERN.test(key) && !LONG_METADATA_KEY_PATTERN.test(key);
}

function removeMetadataTags(line: string): string {
  let metadataLength = 0;
  for (const [tag, key = ''] of line.matchAll(LEADING_TAG_PATTERN)) {
    if (isSectionLabel(key)) break;
    metadataLength += tag.length;
  }
  return line.slice(metadataLength);
}

function splitIntoLyricLines(text: string): string[] {
  return text.split(LINE_BREAK_PATTERN).flatMap((sourceLine) => {
    // Trimming also removes a byte order mark.
    const trimmedLine = sourceLine.trim().replace(NO_BREAK_SPACE_PATTERN, ' ');
    const lyricLine = removeMetadataTags(trimmedLine);
    const isOnlyMetadata = lyricLine === '' && trimmedLine !== '';
    return isOnlyMetadata ? [] : lyricLine;
  });
}

function hasNonZeroTime({ startTimesMs, words }: LrcLine): boolean {
  return startTimesMs.some((startMs) => startMs > 0) || words.some((word) => word.startMs > 0);
}

/** Keeps one empty line between stanzas. */
function buildUnsyncedLines(lrcLines: LrcLine[]): LyricLine[] {
  const lines = lrcLines
    .filter(({ text }, index) => text || lrcLines[index - 1]?.text)
    .map(({ text }) => ({ startMs: 0, text }));
  return lines.at(-1)?.text === '' ? lines.slice(0, -1) : lines;
}

/** Reads LRC or plain text, in the forms that docs/lyrics.md lists. It never throws. */
export function parseLrcDocument(text: string): Lyrics {
  const lrcLines = splitIntoLyricLines(text).map(parseLrcLine);
  if (!lrcLines.some(hasNonZeroTime)) {
    return { isSynced: false, lines: buildUnsyncedLines(lrcLines) };
  }
  const offsetMs = Number(OFFSET_TAG_PATTERN.exec(text)?.[1] ?? 0);
  return { isSynced: true, lines: buildSyncedLines(lrcLines, offsetMs) };
}
