import { countGraphemes } from 'unicode-segmenter/grapheme';

export const MAX_NAME_LENGTH = 50;

/** Counts the grapheme clusters of the trimmed text, so that any emoji counts as one. */
export function getNameLength(text: string): number {
  return countGraphemes(text.trim());
}

export function isValidName(text: string): boolean {
  const length = getNameLength(text);
  return length >= 1 && length <= MAX_NAME_LENGTH;
}

export function parseName(text: string): string {
  if (isValidName(text)) return text.trim();
  throw new RangeError(`name length ${getNameLength(text)} is outside 1 to ${MAX_NAME_LENGTH}`);
}
