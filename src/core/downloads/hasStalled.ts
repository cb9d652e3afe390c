import type { ProgressByTaskId, Transfer } from './transfer';

export const STALL_TIMEOUT_MS = 20_000;
export const FIRST_BYTE_TIMEOUT_MS = 60_000;

interface DownloaderActivity {
  progressByTaskId: ProgressByTaskId;
  /** The time of the latest event of any task. */
  lastEventAt: number;
  /** Events are not delivered to a suspended app, so earlier silence proves nothing. */
  foregroundedAt: number;
}

export function hasStalled(
  { state }: Transfer,
  activity: DownloaderActivity,
  now: number,
): boolean {
  if (state.status !== 'running') return false;
  const { progressByTaskId, lastEventAt, foregroundedAt } = activity;
  const progress = progressByTaskId.get(state.task.id);

  if (progress && progress.updatedAt >= state.startedAt) {
    return now - Math.max(progress.updatedAt, foregroundedAt) >= STALL_TIMEOUT_MS;
  }
  // iOS holds a task while others run, so one without data has stalled only if all are silent.
  return now - Math.max(state.startedAt, lastEventAt, foregroundedAt) >= FIRST_BYTE_TIMEOUT_MS;
}
