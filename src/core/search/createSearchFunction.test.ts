import fc from 'fast-check';

import { createSearchFunction } from './createSearchFunction';

const searchItems = createSearchFunction((item) => item);

function searchNames(names, query) {
  const items = names.map((name) => ({ name }));
  return searchItems(items, query).map((item) => item.name);
}

test('requires every word', () => {
  expect(searchNames(['Last Train', 'Last Ferry'], 'ferry last')).toEqual(['Last Ferry']);
});

test('returns every item for a blank query', () => {
  expect(searchNames(['Last Train', 'Room 504'], '  ')).toEqual(['Last Train', 'Room 504']);
});

test('treats regular expression syntax as text', () => {
  expect(searchNames(['Intro (Live)', 'Intro'], '(live')).toEqual(['Intro (Live)']);
});

test('does not match a word across two fields', () => {
  expect(searchItems([{ name: 'Sea', details: ['Son'] }], 'season')).toEqual([]);
});

test('ranks a name prefix, then a name match, then a match in the details', () => {
  const detailMatch = { name: 'Nocturne', details: ['Last Orders'] };
  const nameMatch = { name: 'After the Last Train' };
  const prefixMatch = { name: 'Last Ferry Home' };

  const results = searchItems([detailMatch, nameMatch, prefixMatch], 'last');

  expect(results).toEqual([prefixMatch, nameMatch, detailMatch]);
});

test('returns the same results whatever was searched before', () => {
  const anyText = fc.string({ unit: fc.constantFrom('a', 'b', 'は', 'ば', ' '), maxLength: 4 });
  fc.assert(
    fc.property(fc.array(anyText), anyText, anyText, (names, previousQuery, query) => {
      const items = names.map((name) => ({ name }));
      searchItems(items, previousQuery);

      expect(searchItems(items, query)).toEqual(searchItems([...items], query));
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('derives search keys only for the item that was added', () => {
  const getFields = jest.fn((item) => item);
  const searchCountedItems = createSearchFunction(getFields);
  const items = [{ name: 'Pier Nine' }, { name: 'Breakwater' }];
  searchCountedItems(items, 'pier');
  getFields.mockClear();

  searchCountedItems([...items, { name: 'Room 504' }], 'pier');

  expect(getFields.mock.calls).toEqual([[{ name: 'Room 504' }]]);
});
