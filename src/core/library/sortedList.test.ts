import { createNameSorter, findSectionByItemIndex, findSectionByLetter } from './sortedList';

const SECTIONS = [
  { letter: 'B', startIndex: 0 },
  { letter: 'M', startIndex: 10 },
  { letter: 'さ', startIndex: 25 },
];

const sortByName = createNameSorter((item) => item.name);

function buildItems(name, itemCount) {
  return Array.from({ length: itemCount }, () => ({ name }));
}

test('divides 30 items into letter sections', () => {
  const items = [...buildItems('そら', 5), ...buildItems('motel', 15), ...buildItems('brass', 10)];

  expect(sortByName(items).sections).toEqual(SECTIONS);
});

test('has no sections for 29 items', () => {
  expect(sortByName(buildItems('brass', 29)).sections).toEqual([]);
});

test('derives a sort key only for the item that was added', () => {
  const getSortKey = jest.fn((item) => item.name);
  const sortCountedItems = createNameSorter(getSortKey);
  const items = buildItems('brass', 3);
  sortCountedItems(items);
  getSortKey.mockClear();

  sortCountedItems([...items, { name: 'motel' }]);

  expect(getSortKey.mock.calls).toEqual([[{ name: 'motel' }]]);
});

test.each([
  ['M', 'M'],
  ['C', 'M'],
  ['Z', 'さ'],
  ['#', 'さ'],
])('the index letter %s leads to section %s', (letter, expectedLetter) => {
  expect(findSectionByLetter(SECTIONS, letter).letter).toBe(expectedLetter);
});

test.each([
  [9, 'B'],
  [10, 'M'],
])('item %i is in section %s', (itemIndex, expectedLetter) => {
  expect(findSectionByItemIndex(SECTIONS, itemIndex).letter).toBe(expectedLetter);
});
