import {
  appendTracks,
  getNewTrackIds,
  getTrackIds,
  hasSameTrackOrder,
  insertTrack,
  moveEntry,
  removeEntries,
} from './entryEdits';

const entries = appendTracks([], ['A', 'B', 'A']);
const [firstA, entryB, secondA] = entries;

test('removing the second A of A, B, A leaves the first', () => {
  expect(removeEntries(entries, [secondA])).toEqual([firstA, entryB]);
});

test('moving the second A of A, B, A leaves the first', () => {
  expect(moveEntry(entries, 2, 1)).toEqual([firstA, secondA, entryB]);
});

test('moves the first entry to the end', () => {
  expect(moveEntry(entries, 0, 2)).toEqual([entryB, secondA, firstA]);
});

test('gives an appended entry an unused id after a removal and a move', () => {
  const editedEntries = moveEntry(removeEntries(entries, [firstA]), 1, 0);

  const ids = appendTracks(editedEntries, ['C']).map((entry) => entry.id);

  expect(new Set(ids).size).toBe(3);
});

test('does not remove a later entry that reuses the id of a removed one', () => {
  const editedEntries = appendTracks(removeEntries(entries, [secondA]), ['C']);

  expect(getTrackIds(removeEntries(editedEntries, [secondA]))).toEqual(['A', 'B', 'C']);
});

test.each([
  [0, ['C', 'A', 'B', 'A']],
  [2, ['A', 'B', 'C', 'A']],
  [9, ['A', 'B', 'A', 'C']],
])('inserts a track at index %i', (index, expectedTrackIds) => {
  expect(getTrackIds(insertTrack(entries, 'C', index))).toEqual(expectedTrackIds);
});

test('lists the tracks that no entry holds', () => {
  expect(getNewTrackIds(entries, ['D', 'A', 'C'])).toEqual(['D', 'C']);
});

test.each([
  [['A', 'B', 'A'], true],
  [['A', 'A', 'B'], false],
  [['A', 'B'], false],
])('compares the track order %j with A, B, A', (trackIds, expected) => {
  expect(hasSameTrackOrder(appendTracks([], trackIds), entries)).toBe(expected);
});
