import { z } from 'zod';

import { memoizeByReference } from '@/core/collections/memoizeByReference';
import { trackEntrySchema } from '@/core/library/trackEntry';
import { getCurrentEntry, moveToEntry, type QueueEntry } from '@/core/queue/queue';
import { REPEAT_MODES } from '@/core/queue/repeatMode';
import type { PersistedFields } from '@/stores/persistence/createPersistence';
import type { ProgressState } from '@/stores/progressStore';
import { QUEUE_SOURCE_KINDS, type QueueState } from '@/stores/queueStore';

const contentsSchema = z.object({
  entries: z.array(trackEntrySchema).readonly(),
  shuffledEntryIds: z.array(z.int()).optional(),
  source: z.object({ kind: z.enum(QUEUE_SOURCE_KINDS), title: z.string() }).optional(),
});

const cursorSchema = z.object({
  currentEntry: trackEntrySchema.optional(),
  repeatMode: z.enum(REPEAT_MODES),
  positionMs: z.number(),
  durationMs: z.number(),
  listenedMs: z.number(),
});

type QueueContents = z.infer<typeof contentsSchema>;
type QueueCursor = z.infer<typeof cursorSchema>;

/** Saved under two keys, so that a track change or a new position rewrites only the small cursor. */
export type SavedQueue = QueueContents & QueueCursor;

export const persistedQueueContents: PersistedFields<SavedQueue, QueueContents> = {
  key: 'queueContents',
  version: 1,
  schema: contentsSchema,
  selectFields: ({ entries, shuffledEntryIds, source }) => ({ entries, shuffledEntryIds, source }),
};

export const persistedQueueCursor: PersistedFields<SavedQueue, QueueCursor> = {
  key: 'queueCursor',
  version: 1,
  schema: cursorSchema,
  selectFields: ({ entries, shuffledEntryIds, source, ...cursor }) => cursor,
};

const listEntryIds = memoizeByReference((entries: readonly QueueEntry[]) =>
  entries.map((entry) => entry.id),
);

export function convertToSavedQueue(
  { queue, repeatMode, source }: QueueState,
  { positionMs, durationMs, listenedMs }: ProgressState,
): SavedQueue {
  return {
    entries: queue.entries,
    shuffledEntryIds: queue.shuffledEntries && listEntryIds(queue.shuffledEntries),
    source,
    currentEntry: getCurrentEntry(queue),
    repeatMode,
    positionMs,
    durationMs,
    listenedMs,
  };
}

function orderEntries(entries: readonly QueueEntry[], entryIds: number[]): QueueEntry[] {
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  return entryIds.flatMap((entryId) => entriesById.get(entryId) ?? []);
}

export function restoreQueueState(savedQueue: SavedQueue): QueueState {
  const { entries, shuffledEntryIds, currentEntry, repeatMode, source } = savedQueue;
  const shuffledEntries = shuffledEntryIds && orderEntries(entries, shuffledEntryIds);
  const queue = { entries, shuffledEntries, currentIndex: 0 };
  return { queue: moveToEntry(queue, currentEntry?.id) ?? queue, repeatMode, source };
}
