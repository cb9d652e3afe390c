import { getCurrentEntry, getPlayOrder } from './queue';
import {
  appendTracks,
  createQueue,
  insertTracksAfterCurrent,
  moveUpcomingEntry,
  removeEntry,
  removeUpcomingEntries,
} from './queueEdits';
import { disableShuffle } from './queueShuffle';

/** The tracks a to d, with the entry ids 1 to 4. Shuffled from b, the play order is b d a c. */
function buildQueue({ startIndex = 1, shuffle = false } = {}) {
  return createQueue({ trackIds: [...'abcd'], startIndex, shuffle }, () => 0);
}

function formatOrder(queue) {
  return getPlayOrder(queue)
    .map((entry) => entry.trackId)
    .join('');
}

test('a shuffled queue starts with the chosen track', () => {
  expect(formatOrder(buildQueue({ shuffle: true }))).toBe('bdac');
});

test('a shuffled queue without startIndex starts with a random track', () => {
  const queue = createQueue({ trackIds: [...'abcd'], shuffle: true }, () => 0.6);

  expect(getCurrentEntry(queue)?.trackId).toBe('c');
});

test('refuses a startIndex outside the list', () => {
  expect(() => buildQueue({ startIndex: 4 })).toThrow('startIndex 4 is outside 4 trackIds');
});

test.each([
  { shuffle: false, expectedOrder: 'abxycd' },
  { shuffle: true, expectedOrder: 'bxydac' },
])('inserts after the current entry when shuffle is $shuffle', ({ shuffle, expectedOrder }) => {
  const queue = insertTracksAfterCurrent(buildQueue({ shuffle }), ['x', 'y']);

  expect(formatOrder(queue)).toBe(expectedOrder);
});

test('a track inserted while shuffling still plays next when shuffle is turned off', () => {
  const queue = insertTracksAfterCurrent(buildQueue({ shuffle: true }), ['x']);

  expect(formatOrder(disableShuffle(queue))).toBe('abxcd');
});

test('appends to the end of a shuffled order', () => {
  expect(formatOrder(appendTracks(buildQueue({ shuffle: true }), ['x']))).toBe('bdacx');
});

test.each([
  { fromIndex: 0, toIndex: 2, expectedOrder: 'acdb' },
  { fromIndex: 2, toIndex: 0, expectedOrder: 'adbc' },
  { fromIndex: 0, toIndex: -1, expectedOrder: 'abcd' },
  { fromIndex: 3, toIndex: 0, expectedOrder: 'abcd' },
])(
  'moving upcoming entry $fromIndex to $toIndex gives $expectedOrder',
  ({ fromIndex, toIndex, expectedOrder }) => {
    const queue = moveUpcomingEntry(buildQueue({ startIndex: 0 }), fromIndex, toIndex);

    expect(formatOrder(queue)).toBe(expectedOrder);
  },
);

test.each([
  { startIndex: 1, expectedTrackId: 'c' },
  { startIndex: 3, expectedTrackId: 'c' },
])(
  'removing the current entry at $startIndex selects $expectedTrackId',
  ({ startIndex, expectedTrackId }) => {
    const queue = removeEntry(buildQueue({ startIndex }), startIndex + 1);

    expect(getCurrentEntry(queue)?.trackId).toBe(expectedTrackId);
  },
);

test('clearing keeps the played entries and the current one', () => {
  expect(formatOrder(removeUpcomingEntries(buildQueue()))).toBe('ab');
});
