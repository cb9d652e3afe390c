/** Matches `[mm:ss]`, `[mm:ss.xx]`, `[mm:ss:xx]` and `[hh:mm:ss.xx]`, also in angle brackets. */
const TIME_TAG_PATTERN =
  /[[<](?:(\d{1,2}):(?=\d+:\d+\.))?(\d{1,4}):(\d{1,2})(?:[.:](\d{1,3}))?[\]>]/g;

export interface TaggedText {
  timeMs: number;
  hasSquareBrackets: boolean;
  /** Everything between this tag and the next. */
  text: string;
}

function convertToMs([, hours = '0', minutes, seconds, fraction = '']: RegExpExecArray): number {
  const totalSeconds = (Number(hours) * 60 + Number(minutes)) * 60 + Number(seconds);
  return totalSeconds * 1000 + Number(fraction.padEnd(3, '0'));
}

export function splitAtTimeTags(line: string): { leadingText: string; tags: TaggedText[] } {
  const matches = [...line.matchAll(TIME_TAG_PATTERN)];
  return {
    leadingText: line.slice(0, matches[0]?.index),
    tags: matches.map((match, index) => ({
      timeMs: convertToMs(match),
      hasSquareBrackets: match[0].startsWith('['),
      text: line.slice(match.index + match[0].length, matches[index + 1]?.index),
    })),
  };
}
