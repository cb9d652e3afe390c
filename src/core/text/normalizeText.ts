const PLAIN_ASCII_PATTERN = /^[ -&(-~]*$/;
const ACCENT_OR_APOSTROPHE_PATTERN = /[\u0300-\u036f'‘’]/g;
const KATAKANA_PATTERN = /[ァ-ヶヽ]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 'あ'.charCodeAt(0) - 'ア'.charCodeAt(0);

/** Variants that Unicode does not decompose. */
const BASE_LETTERS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ς: 'σ',
};
const LETTER_VARIANT_PATTERN = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

function convertToHiragana(katakana: string): string {
  return String.fromCharCode(katakana.charCodeAt(0) + KATAKANA_TO_HIRAGANA_OFFSET);
}

/**
 * Removes the differences that search, sorting and grouping ignore: case, accents, apostrophes,
 * character width, and katakana against hiragana. The result is decomposed, so normalizing a text
 * character by character gives the same result as normalizing it whole.
 */
export function normalizeText(text: string): string {
  if (PLAIN_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_OR_APOSTROPHE_PATTERN, '')
    .replace(KATAKANA_PATTERN, convertToHiragana)
    .replace(LETTER_VARIANT_PATTERN, (letter) => BASE_LETTERS[letter] ?? letter);
}
