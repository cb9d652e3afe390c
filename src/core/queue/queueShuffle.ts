import { getCurrentEntry, moveToEntry, type Queue, type QueueEntry } from './queue';

/** Returns a number from 0 up to but excluding 1, like `Math.random`. */
export type RandomSource = () => number;

/** Fisher-Yates: every permutation is equally likely. */
function shuffleEntries(entries: readonly QueueEntry[], getRandom: RandomSource): QueueEntry[] {
  const shuffledEntries: QueueEntry[] = [];
  entries.forEach((entry, index) => {
    const swapIndex = Math.floor(getRandom() * (index + 1));
    shuffledEntries[index] = shuffledEntries[swapIndex] ?? entry;
    shuffledEntries[swapIndex] = entry;
  });
  return shuffledEntries;
}

/** Draws a new play order that starts with the current entry. */
export function enableShuffle(queue: Queue, getRandom: RandomSource): Queue {
  const currentEntry = getCurrentEntry(queue);
  if (!currentEntry) return { ...queue, shuffledEntries: [] };

  const otherEntries = queue.entries.filter((entry) => entry !== currentEntry);
  const shuffledEntries = [currentEntry, ...shuffleEntries(otherEntries, getRandom)];
  return { ...queue, shuffledEntries, currentIndex: 0 };
}

export function disableShuffle(queue: Queue): Queue {
  const orderedQueue = { ...queue, shuffledEntries: undefined };
  return moveToEntry(orderedQueue, getCurrentEntry(queue)?.id) ?? orderedQueue;
}
