import { createSearchStore } from './searchStore';

function getRecentQueriesAfter(queries) {
  const searchStore = createSearchStore();
  queries.forEach(searchStore.getState().addRecentQuery);
  return searchStore.getState().recentQueries;
}

test('moves a repeated query to the front', () => {
  expect(getRecentQueriesAfter(['ferry', 'tide', ' Ferry '])).toEqual(['Ferry', 'tide']);
});

test('ignores a blank query', () => {
  expect(getRecentQueriesAfter(['  '])).toEqual([]);
});

test('keeps the ten newest queries', () => {
  expect(getRecentQueriesAfter([...'abcdefghijk'])).toEqual([...'kjihgfedcb']);
});
