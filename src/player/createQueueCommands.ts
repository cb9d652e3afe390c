import { getCurrentEntry, isShuffled, moveToEntry, type Queue } from '@/core/queue/queue';
import {
  appendTracks,
  createQueue,
  insertTracksAfterCurrent,
  moveUpcomingEntry,
  removeEntry,
  removeUpcomingEntries,
} from '@/core/queue/queueEdits';
import { disableShuffle, enableShuffle } from '@/core/queue/queueShuffle';
import { NEXT_REPEAT_MODE } from '@/core/queue/repeatMode';
import type { ServiceContext } from '@/services/serviceContext';
import type { QueueSource } from '@/stores/queueStore';

import type { QueuePlayer } from './createQueuePlayer';
import { getCurrentTrack } from './trackLookup';

export interface PlayTracksRequest {
  /** Unplayable tracks stay in the queue and are skipped. An empty list changes nothing. */
  trackIds: readonly string[];
  /** Defaults to the first track, or to a random one while shuffling. */
  startIndex?: number;
  /** Defaults to the shuffle mode of the queue that is replaced. */
  shuffle?: boolean;
  source: QueueSource;
}

/** The user's actions on the queue. Nothing else changes its entries or their order. */
export function createQueueCommands(context: ServiceContext, queuePlayer: QueuePlayer) {
  const { queueStore, playbackStore, libraryStore } = context;
  const getQueue = () => queueStore.getState().queue;

  function applyEdit(queue: Queue): void {
    const isSameEntry = getCurrentEntry(queue) === getCurrentEntry(getQueue());
    const isTrackMissing = libraryStore.getState().isLoaded && !getCurrentTrack(context);
    if (isSameEntry && !isTrackMissing) queueStore.setState({ queue });
    else queuePlayer.startQueue(queue, playbackStore.getState().isPlaying);
    if (queue.entries.length === 0) queueStore.setState({ source: undefined });
  }

  return {
    playTracks({ shuffle = isShuffled(getQueue()), source, ...list }: PlayTracksRequest): void {
      if (list.trackIds.length === 0) return;
      queuePlayer.startQueue(createQueue({ ...list, shuffle }, Math.random), true);
      queueStore.setState({ source });
    },

    skipToEntry(entryId: number): void {
      const queue = moveToEntry(getQueue(), entryId);
      if (queue) queuePlayer.startQueue(queue, true);
    },

    playNext: (trackIds: readonly string[]) =>
      applyEdit(insertTracksAfterCurrent(getQueue(), trackIds)),
    addToQueue: (trackIds: readonly string[]) => applyEdit(appendTracks(getQueue(), trackIds)),
    removeEntry: (entryId: number) => applyEdit(removeEntry(getQueue(), entryId)),
    clearUpcoming: () => applyEdit(removeUpcomingEntries(getQueue())),

    /** Both indexes count from the first upcoming entry. */
    moveUpcomingEntry: (fromIndex: number, toIndex: number) =>
      applyEdit(moveUpcomingEntry(getQueue(), fromIndex, toIndex)),

    toggleShuffle(): void {
      const queue = getQueue();
      applyEdit(isShuffled(queue) ? disableShuffle(queue) : enableShuffle(queue, Math.random));
    },

    cycleRepeatMode(): void {
      queueStore.setState((state) => ({ repeatMode: NEXT_REPEAT_MODE[state.repeatMode] }));
    },
  };
}
