import { createStore } from 'zustand/vanilla';

import { EMPTY_QUEUE, getCurrentEntry, type Queue } from '@/core/queue/queue';
import type { RepeatMode } from '@/core/queue/repeatMode';

export const QUEUE_SOURCE_KINDS = [
  'album',
  'artist',
  'playlist',
  'library',
  'search',
  'purchases',
] as const;

/** The list from which the queue was started. */
export interface QueueSource {
  kind: (typeof QUEUE_SOURCE_KINDS)[number];
  title: string;
}

/** Only the playback controller changes it, so that the sound follows every change. */
export interface QueueState {
  queue: Queue;
  repeatMode: RepeatMode;
  /** Undefined for a queue that was only added to. */
  source: QueueSource | undefined;
}

export function createQueueStore() {
  return createStore<QueueState>(() => ({
    queue: EMPTY_QUEUE,
    repeatMode: 'off',
    source: undefined,
  }));
}

export function selectCurrentTrackId(state: QueueState): string | undefined {
  return getCurrentEntry(state.queue)?.trackId;
}
