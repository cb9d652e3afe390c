/** Equals `[...items].sort(compare).slice(0, count)`, with one comparison for most items. */
export function takeFirstSorted<Item extends object>(
  items: readonly Item[],
  count: number,
  compare: (first: Item, second: Item) => number,
): Item[] {
  const firstItems: Item[] = [];
  for (const item of items) {
    const lastItem = firstItems[count - 1];
    if (lastItem && compare(item, lastItem) >= 0) continue;
    const index = firstItems.findIndex((other) => compare(item, other) < 0);
    firstItems.splice(index === -1 ? firstItems.length : index, 0, item);
    if (firstItems.length > count) firstItems.pop();
  }
  return firstItems;
}
