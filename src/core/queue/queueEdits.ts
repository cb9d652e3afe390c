import { createEntries } from '@/core/library/trackEntry';

import {
  EMPTY_QUEUE,
  getCurrentEntry,
  getPlayOrder,
  getUpcomingEntries,
  isShuffled,
  type Queue,
  type QueueEntry,
} from './queue';
import { enableShuffle, type RandomSource } from './queueShuffle';

interface QueueOptions {
  trackIds: readonly string[];
  /** Defaults to the first track, or to a random one with `shuffle`. */
  startIndex?: number;
  shuffle: boolean;
}

function editBothOrders(
  queue: Queue,
  editOrder: (entries: readonly QueueEntry[]) => QueueEntry[],
): Queue {
  return {
    ...queue,
    entries: editOrder(queue.entries),
    shuffledEntries: queue.shuffledEntries && editOrder(queue.shuffledEntries),
  };
}

export function createQueue(
  { trackIds, startIndex, shuffle }: QueueOptions,
  getRandom: RandomSource,
): Queue {
  const currentIndex = startIndex ?? (shuffle ? Math.floor(getRandom() * trackIds.length) : 0);
  if (trackIds[currentIndex] === undefined) {
    throw new RangeError(`startIndex ${currentIndex} is outside ${trackIds.length} trackIds`);
  }
  const queue = { ...appendTracks(EMPTY_QUEUE, trackIds), currentIndex };
  return shuffle ? enableShuffle(queue, getRandom) : queue;
}

export function appendTracks(queue: Queue, trackIds: readonly string[]): Queue {
  const newEntries = createEntries(queue.entries, trackIds);
  return editBothOrders(queue, (entries) => entries.concat(newEntries));
}

export function insertTracksAfterCurrent(queue: Queue, trackIds: readonly string[]): Queue {
  const newEntries = createEntries(queue.entries, trackIds);
  const currentEntry = getCurrentEntry(queue);
  return editBothOrders(queue, (entries) => {
    const insertionIndex = currentEntry ? entries.indexOf(currentEntry) + 1 : 0;
    return entries.slice(0, insertionIndex).concat(newEntries, entries.slice(insertionIndex));
  });
}

/** Both indexes count from the first upcoming entry. Only the active play order changes. */
export function moveUpcomingEntry(queue: Queue, fromIndex: number, toIndex: number): Queue {
  const movedEntry = getUpcomingEntries(queue)[fromIndex];
  if (!movedEntry || toIndex < 0) return queue;

  const playOrder = getPlayOrder(queue).filter((entry) => entry !== movedEntry);
  playOrder.splice(queue.currentIndex + 1 + toIndex, 0, movedEntry);
  return isShuffled(queue)
    ? { ...queue, shuffledEntries: playOrder }
    : { ...queue, entries: playOrder };
}

/** A removed current entry is succeeded by the next one, or by the previous one at the end. */
export function removeEntry(queue: Queue, entryId: number): Queue {
  const removedIndex = getPlayOrder(queue).findIndex((entry) => entry.id === entryId);
  if (removedIndex === -1) return queue;

  const editedQueue = editBothOrders(queue, (entries) =>
    entries.filter((entry) => entry.id !== entryId),
  );
  const movesBack = removedIndex < queue.currentIndex || !getCurrentEntry(editedQueue);
  return { ...editedQueue, currentIndex: Math.max(0, queue.currentIndex - (movesBack ? 1 : 0)) };
}

export function removeUpcomingEntries(queue: Queue): Queue {
  const upcomingEntries = new Set(getUpcomingEntries(queue));
  return editBothOrders(queue, (entries) => entries.filter((entry) => !upcomingEntries.has(entry)));
}
