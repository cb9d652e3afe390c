import { groupByKey } from '@/core/collections/groupByKey';
import { memoizeByReference } from '@/core/collections/memoizeByReference';
import { getIndexLetter, INDEX_LETTERS } from '@/core/text/indexLetters';

const MIN_INDEXED_ITEM_COUNT = 30;

export interface LetterSection {
  letter: string;
  /** The index in `items` of the section's first item. */
  startIndex: number;
}

export interface SortedList<Item> {
  items: Item[];
  /** Empty when the list is short, or not sorted by name. */
  sections: LetterSection[];
}

function compareKeys(first: { key: string }, second: { key: string }): number {
  if (first.key < second.key) return -1;
  return first.key === second.key ? 0 : 1;
}

/** The returned function computes each item's key once and each array's order once. */
export function createNameSorter<Item extends object>(getSortKey: (item: Item) => string) {
  const getEntry = memoizeByReference((item: Item) => {
    const key = getSortKey(item);
    return { item, key, letter: getIndexLetter(key) };
  });

  return memoizeByReference((unsortedItems: readonly Item[]): SortedList<Item> => {
    const entriesByLetter = groupByKey(unsortedItems.map(getEntry), (entry) => entry.letter);
    const items: Item[] = [];
    const sections: LetterSection[] = [];
    for (const letter of INDEX_LETTERS) {
      const entries = entriesByLetter.get(letter);
      if (!entries) continue;
      sections.push({ letter, startIndex: items.length });
      entries.sort(compareKeys).forEach((entry) => items.push(entry.item));
    }
    return { items, sections: items.length >= MIN_INDEXED_ITEM_COUNT ? sections : [] };
  });
}

/** The returned function puts the newest item first. */
export function createDateSorter<Item extends { addedAt: number }>() {
  return memoizeByReference((items: readonly Item[]): SortedList<Item> => ({
    items: [...items].sort((first, second) => second.addedAt - first.addedAt),
    sections: [],
  }));
}

/** Returns the section of `letter`, or the next one when the list has no such section. */
export function findSectionByLetter(sections: LetterSection[], letter: string) {
  const letterIndex = INDEX_LETTERS.indexOf(letter);
  return (
    sections.find((section) => INDEX_LETTERS.indexOf(section.letter) >= letterIndex) ??
    sections.at(-1)
  );
}

export function findSectionByItemIndex(sections: LetterSection[], itemIndex: number) {
  return sections.filter((section) => section.startIndex <= itemIndex).at(-1);
}
