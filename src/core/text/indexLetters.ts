const LATIN_LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const OTHER_LETTER = '#';

/** A sort key holds hiragana without voicing marks. */
const KANA_BY_ROW = {
  あ: 'あいうえおぁぃぅぇぉ',
  か: 'かきくけこゕゖ',
  さ: 'さしすせそ',
  た: 'たちつてとっ',
  な: 'なにぬねの',
  は: 'はひふへほ',
  ま: 'まみむめも',
  や: 'やゆよゃゅょ',
  ら: 'らりるれろ',
  わ: 'わゐゑをんゎ',
};

const LETTERS_BY_CHARACTER = new Map([
  ...LATIN_LETTERS.map((letter) => [letter.toLowerCase(), letter] as const),
  ...Object.entries(KANA_BY_ROW).flatMap(([row, characters]) =>
    [...characters].map((character) => [character, row] as const),
  ),
]);

export const INDEX_LETTERS = [...LATIN_LETTERS, ...Object.keys(KANA_BY_ROW), OTHER_LETTER];

export function getIndexLetter(sortKey: string): string {
  return LETTERS_BY_CHARACTER.get(sortKey.charAt(0)) ?? OTHER_LETTER;
}

/** The kana rows are offered only when one of `usedLetters` is a kana row. */
export function getOfferedLetters(usedLetters: string[]): string[] {
  const hasKana = usedLetters.some((letter) => letter in KANA_BY_ROW);
  return hasKana ? INDEX_LETTERS : [...LATIN_LETTERS, OTHER_LETTER];
}

/** Splits `letters` into at most `maxSlotCount` equal runs, for an index too short to show all. */
export function distributeLetters(letters: string[], maxSlotCount: number): string[][] {
  const runLength = Math.ceil(letters.length / maxSlotCount);
  return Array.from({ length: Math.ceil(letters.length / runLength) }, (_, slotIndex) =>
    letters.slice(slotIndex * runLength, (slotIndex + 1) * runLength),
  );
}
