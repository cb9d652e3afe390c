import { splitAtTimeTags, type TaggedText } from './splitAtTimeTags';

const SINGER_MARK_PATTERN = /^\s*(?:v\d+|[MFD]):/;

/** Without `endMs`, the word lasts until the next line. */
export interface LrcWord {
  startMs: number;
  endMs: number | undefined;
  text: string;
}

export interface LrcLine {
  /** Ascending, and empty for an untimed line. `words` are timed for the first one. */
  startTimesMs: number[];
  text: string;
  /** Empty for a line without word tags. */
  words: LrcWord[];
}

type TimedText = Pick<TaggedText, 'timeMs' | 'text'>;

function isBlank(text: string): boolean {
  return text.trim() === '';
}

/** Line tags are the square tags before any text. Every later tag times a word. */
function countLineTags(tags: TaggedText[]): number {
  const firstWordTagIndex = tags.findIndex(
    (tag, index) => !tag.hasSquareBrackets || !isBlank(tags[index - 1]?.text ?? ''),
  );
  return firstWordTagIndex === -1 ? tags.length : firstWordTagIndex;
}

/** Moves all spacing to the end of the word before it. A tag without text only ends a word. */
function buildWords(parts: TimedText[]): LrcWord[] {
  const words: LrcWord[] = [];
  parts.forEach((part, index) => {
    const text = part.text.trimStart();
    const previousWord = words.at(-1);
    if (previousWord) previousWord.text += part.text.slice(0, part.text.length - text.length);
    if (text) words.push({ startMs: part.timeMs, endMs: parts[index + 1]?.timeMs, text });
  });

  const lastWord = words.at(-1);
  if (lastWord) lastWord.text = lastWord.text.trimEnd();
  return words;
}

export function parseLrcLine(sourceLine: string): LrcLine {
  const { leadingText, tags } = splitAtTimeTags(sourceLine);
  const [firstTag] = tags;
  if (!firstTag || !isBlank(leadingText.replace(SINGER_MARK_PATTERN, ''))) {
    return { startTimesMs: [], text: sourceLine, words: [] };
  }

  const lineTags = tags.slice(0, countLineTags(tags));
  const wordTags = tags.slice(lineTags.length);
  const lineTimesMs = [...new Set(lineTags.map((tag) => tag.timeMs))];
  const [startMs = firstTag.timeMs, ...repeatTimesMs] = lineTimesMs.sort(
    (first, second) => first - second,
  );
  const untaggedText = lineTags.at(-1)?.text.replace(SINGER_MARK_PATTERN, '') ?? '';
  const words = buildWords([{ timeMs: startMs, text: untaggedText }, ...wordTags]);

  return {
    startTimesMs: [startMs, ...repeatTimesMs],
    text: words.map((word) => word.text).join(''),
    words: wordTags.length > 0 ? words : [],
  };
}
