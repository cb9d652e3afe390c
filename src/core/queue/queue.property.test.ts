import fc from 'fast-check';

import { getCurrentEntry, getPlayOrder, isShuffled, moveToEntry } from './queue';
import {
  appendTracks,
  createQueue,
  insertTracksAfterCurrent,
  moveUpcomingEntry,
  removeEntry,
  removeUpcomingEntries,
} from './queueEdits';
import { disableShuffle, enableShuffle } from './queueShuffle';

const RUN_OPTIONS = { seed: 20270108, numRuns: 500 };

// Few distinct ids, so that a track often appears twice.
const trackIds = fc.array(fc.constantFrom('a', 'b', 'c', 'd'), { minLength: 1, maxLength: 6 });
const smallInteger = fc.nat(12);
const randomSource = fc.array(fc.nat(999), { minLength: 20, maxLength: 20 }).map((values) => {
  let callCount = 0;
  return () => values[callCount++ % values.length] / 1000;
});

/** Edits that must not change the current entry. */
const nonSelectingEdit = fc.oneof(
  trackIds.map((ids) => (queue) => appendTracks(queue, ids)),
  trackIds.map((ids) => (queue) => insertTracksAfterCurrent(queue, ids)),
  fc
    .tuple(smallInteger, smallInteger)
    .map((indexes) => (queue) => moveUpcomingEntry(queue, ...indexes)),
  randomSource.map((getRandom) => (queue) => enableShuffle(queue, getRandom)),
  fc.constantFrom(disableShuffle, removeUpcomingEntries),
);
const anyEdit = fc.oneof(
  nonSelectingEdit,
  smallInteger.map((entryId) => (queue) => removeEntry(queue, entryId)),
  smallInteger.map((entryId) => (queue) => moveToEntry(queue, entryId) ?? queue),
);
const editedQueue = fc
  .tuple(
    fc.record({ trackIds, shuffle: fc.boolean() }),
    randomSource,
    fc.array(anyEdit, { maxLength: 30, size: 'max' }),
  )
  .map(([options, getRandom, edits]) =>
    edits.reduce((queue, applyEdit) => applyEdit(queue), createQueue(options, getRandom)),
  );

function assertProperty(...parameters) {
  fc.assert(fc.property(...parameters), RUN_OPTIONS);
}

function sortById(entries) {
  return [...entries].sort((first, second) => first.id - second.id);
}

test('entry ids are unique', () => {
  assertProperty(editedQueue, ({ entries }) => {
    expect(new Set(entries.map((entry) => entry.id)).size).toBe(entries.length);
  });
});

test('the play order is a permutation of the entries', () => {
  assertProperty(editedQueue, (queue) => {
    expect(sortById(getPlayOrder(queue))).toEqual(sortById(queue.entries));
  });
});

test('a queue has a current entry unless it is empty', () => {
  assertProperty(editedQueue, (queue) => {
    expect(getCurrentEntry(queue) !== undefined).toBe(queue.entries.length > 0);
  });
});

test('adding, moving, clearing and shuffling keep the current entry', () => {
  assertProperty(editedQueue, nonSelectingEdit, (queue, applyEdit) => {
    fc.pre(queue.entries.length > 0);
    expect(getCurrentEntry(applyEdit(queue))).toBe(getCurrentEntry(queue));
  });
});

test('removing another entry keeps the current entry', () => {
  assertProperty(editedQueue, smallInteger, (queue, entryId) => {
    fc.pre(entryId !== getCurrentEntry(queue)?.id);
    expect(getCurrentEntry(removeEntry(queue, entryId))).toBe(getCurrentEntry(queue));
  });
});

test('removing an entry keeps the order of the others', () => {
  assertProperty(editedQueue, smallInteger, (queue, entryId) => {
    const expectedOrder = getPlayOrder(queue).filter((entry) => entry.id !== entryId);
    expect(getPlayOrder(removeEntry(queue, entryId))).toEqual(expectedOrder);
  });
});

test('turning shuffle on and off restores the queue', () => {
  assertProperty(editedQueue, randomSource, (queue, getRandom) => {
    fc.pre(!isShuffled(queue));
    expect(disableShuffle(enableShuffle(queue, getRandom))).toEqual(queue);
  });
});
