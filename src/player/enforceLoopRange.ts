import type { ServiceContext } from '@/services/serviceContext';
import { selectIsAdvancing } from '@/stores/playbackStore';

import type { QueuePlayer } from './createQueuePlayer';
import type { TrackPlayer } from './createTrackPlayer';

/** Longer than the interval between two progress events. */
const LOOKAHEAD_MS = 500;

/**
 * Jumps from the end of the loop range to its start. A timeout makes the jump between two progress
 * events; with the screen off, the first progress event past the end makes it.
 */
export function enforceLoopRange(
  { playbackStore, progressStore }: ServiceContext,
  trackPlayer: TrackPlayer,
  queuePlayer: QueuePlayer,
): void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  const cancelJump = () => clearTimeout(timeoutId);

  function scheduleJump(positionMs: number): void {
    const state = playbackStore.getState();
    if (!state.loopRange || !selectIsAdvancing(state)) return;

    const { startMs, endMs } = state.loopRange;
    const jumpToStart = () => queuePlayer.seekTo(startMs);
    const delayMs = (endMs - positionMs) / state.rate;
    if (delayMs <= 0) jumpToStart();
    else if (delayMs <= LOOKAHEAD_MS) timeoutId = setTimeout(jumpToStart, delayMs);
  }

  playbackStore.subscribe(cancelJump);
  progressStore.subscribe(cancelJump);
  trackPlayer.subscribe((event) => {
    if (event.type === 'progress') scheduleJump(event.positionMs);
  });
}
