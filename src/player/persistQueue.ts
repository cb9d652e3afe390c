import { createStore } from 'zustand/vanilla';

import { EMPTY_QUEUE } from '@/core/queue/queue';
import type { ServiceContext } from '@/services/serviceContext';
import { selectCurrentTrackId } from '@/stores/queueStore';

import {
  convertToSavedQueue,
  persistedQueueContents,
  persistedQueueCursor,
  restoreQueueState,
  type SavedQueue,
} from './savedQueue';

const POSITION_SAVE_INTERVAL_MS = 3_000;

/** Restores the queue and the position, paused and without a loaded source, then saves changes. */
export async function persistQueue(context: ServiceContext): Promise<void> {
  const { persistence, queueStore, playbackStore, progressStore } = context;
  const captureQueue = () => convertToSavedQueue(queueStore.getState(), progressStore.getState());
  const savedQueueStore = createStore(captureQueue);
  const saveQueue = () => savedQueueStore.setState(captureQueue());

  function restoreQueue(savedQueue: SavedQueue): void {
    const queueState = restoreQueueState(savedQueue);
    const { currentEntry, positionMs, durationMs, listenedMs } = savedQueue;
    // The process may have ended between the writes of the contents and the cursor.
    if (currentEntry?.trackId === selectCurrentTrackId(queueState)) {
      progressStore.setState({ positionMs, durationMs, listenedMs });
    }
    queueStore.setState(queueState);
  }

  await Promise.all([
    persistence.persistFields(savedQueueStore, persistedQueueContents),
    persistence.persistFields(savedQueueStore, persistedQueueCursor),
  ]);
  // A queue that the user started meanwhile replaces the saved one.
  if (queueStore.getState().queue === EMPTY_QUEUE) restoreQueue(savedQueueStore.getState());
  else saveQueue();

  queueStore.subscribe(saveQueue);
  playbackStore.subscribe(saveQueue);
  progressStore.subscribe(({ positionMs }) => {
    const unsavedMs = Math.abs(positionMs - savedQueueStore.getState().positionMs);
    if (unsavedMs >= POSITION_SAVE_INTERVAL_MS || !playbackStore.getState().isPlaying) saveQueue();
  });
}
