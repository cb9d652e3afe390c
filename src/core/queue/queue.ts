import { memoizeByReference } from '@/core/collections/memoizeByReference';
import type { TrackEntry } from '@/core/library/trackEntry';

export type QueueEntry = TrackEntry;

export interface Queue {
  /** The play order while shuffle is off. */
  entries: readonly QueueEntry[];
  /** A permutation of `entries`: the play order while shuffle is on. */
  shuffledEntries: readonly QueueEntry[] | undefined;
  /** An index into the play order; 0 in an empty queue. */
  currentIndex: number;
}

export const EMPTY_QUEUE: Queue = { entries: [], shuffledEntries: undefined, currentIndex: 0 };

export function isShuffled(queue: Queue): boolean {
  return queue.shuffledEntries !== undefined;
}

export function getPlayOrder(queue: Queue): readonly QueueEntry[] {
  return queue.shuffledEntries ?? queue.entries;
}

export function getCurrentEntry(queue: Queue): QueueEntry | undefined {
  return getPlayOrder(queue)[queue.currentIndex];
}

/** Returns the same array for the same queue, so it is safe in a store selector. */
export const getUpcomingEntries = memoizeByReference((queue: Queue): QueueEntry[] =>
  getPlayOrder(queue).slice(queue.currentIndex + 1),
);

/** Returns undefined when no entry has `entryId`. */
export function moveToEntry(queue: Queue, entryId: number | undefined): Queue | undefined {
  const currentIndex = getPlayOrder(queue).findIndex((entry) => entry.id === entryId);
  return currentIndex === -1 ? undefined : { ...queue, currentIndex };
}
