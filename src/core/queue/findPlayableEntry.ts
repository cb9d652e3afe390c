import { getPlayOrder, type Queue } from './queue';
import type { RepeatMode } from './repeatMode';

/** `current` searches forward like `next`, but begins with the current entry. */
export type SearchStart = 'current' | 'next' | 'previous';

interface SearchOptions {
  start: SearchStart;
  repeatMode: RepeatMode;
  isPlayable(trackId: string): boolean;
}

interface PlayableEntryMatch {
  index: number;
  trackId: string;
  /** The number of unplayable entries that the search passed. */
  skippedCount: number;
}

/** Visits each entry at most once, and wraps around unless `repeatMode` is `off`. */
export function findPlayableEntry(
  queue: Queue,
  { start, repeatMode, isPlayable }: SearchOptions,
): PlayableEntryMatch | undefined {
  const playOrder = getPlayOrder(queue);
  const entryCount = playOrder.length;
  const step = start === 'previous' ? -1 : 1;
  const startIndex = queue.currentIndex + (start === 'current' ? 0 : step);

  for (let skippedCount = 0; skippedCount < entryCount; skippedCount++) {
    const unwrappedIndex = startIndex + skippedCount * step;
    const index =
      repeatMode === 'off' ? unwrappedIndex : (unwrappedIndex + entryCount) % entryCount;
    const entry = playOrder[index];
    if (!entry) return undefined;
    if (isPlayable(entry.trackId)) return { index, trackId: entry.trackId, skippedCount };
  }
  return undefined;
}
