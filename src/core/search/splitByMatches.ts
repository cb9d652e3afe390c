import { normalizeText } from '@/core/text/normalizeText';

import { parseQuery } from './parseQuery';

/** A code point with the accents and kana voicing marks that follow it. */
const CHARACTER_PATTERN = /[^](?:[\u0300-\u036f]|[\u3099-\u309a]|[ﾞﾟ])*/gu;

interface TextSegment {
  text: string;
  isMatch: boolean;
}

function findMatchRanges(normalizedText: string, word: string) {
  const ranges: { start: number; end: number }[] = [];
  let start = normalizedText.indexOf(word);
  while (start !== -1) {
    ranges.push({ start, end: start + word.length });
    start = normalizedText.indexOf(word, start + word.length);
  }
  return ranges;
}

/** Splits `text` into the parts that match a word of `query` and the parts between them. */
export function splitByMatches(text: string, query: string): TextSegment[] {
  const normalizedText = normalizeText(text);
  const ranges = parseQuery(query).flatMap((word) => findMatchRanges(normalizedText, word));
  if (ranges.length === 0) return [{ text, isMatch: false }];

  const segments: TextSegment[] = [];
  let start = 0;
  for (const character of text.match(CHARACTER_PATTERN) ?? []) {
    // The ranges are offsets in `normalizedText`, where a character can be longer or absent.
    const end = start + normalizeText(character).length;
    const isMatch = ranges.some((range) => range.start < end && start < range.end);
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += character;
    else segments.push({ text: character, isMatch });
    start = end;
  }
  return segments;
}
