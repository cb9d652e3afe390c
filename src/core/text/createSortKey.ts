import { normalizeText } from './normalizeText';

const LEADING_PUNCTUATION_OR_ARTICLE_PATTERN = /^[\s"(.[¡¿“「『【〈《]*(the )?/;
const VOICING_MARK_PATTERN = /[\u3099-\u309a]/g;
const NUMBER_PATTERN = /\d+/g;
const NUMBER_WIDTH = 6;

/** Pads a number, so that 2 sorts before 10 as text. */
export function padNumber(number: number | string): string {
  return String(number).padStart(NUMBER_WIDTH, '0');
}

/** Keys are compared with `<`, because `localeCompare` is too slow on Hermes. */
export function createSortKey(name: string): string {
  return normalizeText(name)
    .replace(LEADING_PUNCTUATION_OR_ARTICLE_PATTERN, '')
    .replace(VOICING_MARK_PATTERN, '')
    .replace(NUMBER_PATTERN, padNumber);
}
