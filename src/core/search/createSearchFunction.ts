import { memoizeByReference } from '@/core/collections/memoizeByReference';
import { memoizeByText } from '@/core/collections/memoizeByText';
import { normalizeText } from '@/core/text/normalizeText';

import { parseQuery } from './parseQuery';

// Japanese names are written both with and without a space.
const SPACE_BEFORE_JAPANESE_PATTERN = / (?=[ぁ-鿿])/g;

interface SearchFields {
  /** A match here ranks above one in `details`. */
  name: string;
  details?: (string | undefined)[];
}

interface SearchEntry<Item> {
  item: Item;
  name: string;
  /** The name and the details, one per line, so that no word matches across two fields. */
  text: string;
}

const normalizeDetail = memoizeByText(normalizeText);

function createEntry<Item>(item: Item, fields: SearchFields): SearchEntry<Item> {
  const name = normalizeText(fields.name);
  const details = (fields.details ?? []).map((detail) => detail && normalizeDetail(detail));
  const text = [name, ...details].join('\n').replace(SPACE_BEFORE_JAPANESE_PATTERN, '');
  return { item, name, text };
}

/** Names that start with the query come first, then names that contain it, then the rest. */
function rankMatches<Item>(matches: SearchEntry<Item>[], phrase: string): Item[] {
  const prefixMatches: Item[] = [];
  const nameMatches: Item[] = [];
  const otherMatches: Item[] = [];
  matches.forEach(({ item, name }) => {
    const offset = name.indexOf(phrase);
    if (offset === 0) prefixMatches.push(item);
    else if (offset > 0) nameMatches.push(item);
    else otherMatches.push(item);
  });
  return prefixMatches.concat(nameMatches, otherMatches);
}

function createIndex<Item>(entries: SearchEntry<Item>[]) {
  let previous = { phrase: '', matches: entries };

  return function searchIndex(words: string[]): Item[] {
    const phrase = words.join(' ');
    // Typing more can only remove matches, so only the previous ones need a test.
    let matches = phrase.startsWith(previous.phrase) ? previous.matches : entries;
    for (const word of words) matches = matches.filter((entry) => entry.text.includes(word));
    previous = { phrase, matches };
    return rankMatches(matches, phrase);
  };
}

/**
 * The returned function finds the items that contain every word of a query, in any order; a blank
 * query matches all. It normalizes each item once and indexes each array once.
 */
export function createSearchFunction<Item extends object>(getFields: (item: Item) => SearchFields) {
  const getEntry = memoizeByReference((item: Item) => createEntry(item, getFields(item)));
  const getIndex = memoizeByReference((items: readonly Item[]) => createIndex(items.map(getEntry)));

  return (items: readonly Item[], query: string): readonly Item[] => {
    const words = parseQuery(query);
    return words.length === 0 ? items : getIndex(items)(words);
  };
}
