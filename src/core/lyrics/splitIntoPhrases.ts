const HIRAGANA_PATTERN = /[ぁ-ゟ]/;
/** Kana, ideographs, and their punctuation and full-width forms. A row may break beside each. */
const CJK_PATTERN = /[\u3001-\u30ff\u3400-\u9fff\uf900-\ufaff\uff01-\uff9f\u{20000}-\u{3134f}]/u;
const OPENING_PATTERN = /[([{“‘（［｛〈《「『【〔〝｢]/;
/** Closing punctuation, small kana, and iteration and prolonged sound marks never start a row. */
const NON_STARTER_PATTERN =
  /[)\]}”’"',.!?:;%…‥~、。，．・：；？！）］｝〉》」』】〕〟〜～ー々ゝゞヽヾ゛゜ぁぃぅぇぉっゃゅょゎゕゖァィゥェォッャュョヮヵヶ｡｣､･ｧ-ｰﾞﾟ]/;
const COMBINING_MARK_PATTERN = /\p{M}/u;
const CLAUSE_END_PATTERN = /[、。！？」』）]/;

/** Stays on one row if it fits. Otherwise a row may break between its segments. */
export interface Phrase<Segment = string> {
  segments: Segment[];
  hasTrailingSpace: boolean;
}

function mustStayTogether(previousCharacter: string, character: string): boolean {
  return (
    character === ' ' ||
    OPENING_PATTERN.test(previousCharacter) ||
    NON_STARTER_PATTERN.test(character) ||
    COMBINING_MARK_PATTERN.test(character)
  );
}

function isSegmentBoundary(previousCharacter: string, character: string): boolean {
  return (
    CJK_PATTERN.test(previousCharacter + character) &&
    !mustStayTogether(previousCharacter, character)
  );
}

/** A Japanese phrase ends with its particles and inflections, which are written in hiragana. */
function isPhraseBoundary(previousCharacter: string, character: string): boolean {
  if (previousCharacter === ' ') {
    return !(CJK_PATTERN.test(character) && NON_STARTER_PATTERN.test(character));
  }
  const endsHiragana =
    HIRAGANA_PATTERN.test(previousCharacter) && !HIRAGANA_PATTERN.test(character);
  return (
    isSegmentBoundary(previousCharacter, character) &&
    (endsHiragana || CLAUSE_END_PATTERN.test(previousCharacter))
  );
}

function splitAtBoundaries(text: string, isBoundary: typeof isSegmentBoundary): string[] {
  const parts: string[] = [];
  let previousCharacter = '';
  for (const character of text) {
    const startsPart = parts.length === 0 || isBoundary(previousCharacter, character);
    parts.push(startsPart ? character : parts.pop() + character);
    previousCharacter = character;
  }
  return parts;
}

/**
 * Applies the line-breaking rules, for text that is laid out one view per segment. A segment is a
 * word, or one Japanese character with the marks that must stay beside it.
 */
export function splitIntoPhrases(text: string): Phrase[] {
  return splitAtBoundaries(text.trim().replace(/\s+/g, ' '), isPhraseBoundary).map((phrase) => ({
    segments: splitAtBoundaries(phrase.trimEnd(), isSegmentBoundary),
    hasTrailingSpace: phrase.endsWith(' '),
  }));
}
